import { View } from "react-native"
import type { ReactNode } from "react"

import { Icon } from "@/components/base"
import { LockPreview } from "@/components/lock/LockPreview"
import { ScaledScreen } from "@/components/lock/ScaledScreen"
import { createThemedStyles, radius, spacing } from "@/theme"

const SCREEN_SIZE = { width: 360, height: 780 }
const CORNER_RADIUS = 64
const FRAME_WIDTH = 3

/** A phone that shows the lock screen, with its power key marked. */
export function PowerKeyIllustration({ height }: { height: number }): ReactNode {
  const styles = useStyles()
  const scale = height / SCREEN_SIZE.height
  return (
    <View aria-hidden style={styles.phone}>
      <View style={[styles.frame, { borderRadius: CORNER_RADIUS * scale }]}>
        <View style={{ width: Math.floor(SCREEN_SIZE.width * scale), height }}>
          <ScaledScreen {...SCREEN_SIZE} scale={scale}>
            <LockPreview />
          </ScaledScreen>
        </View>
      </View>
      <View style={styles.marker}>
        <View style={styles.key} />
        <View style={styles.disc}>
          <Icon name="power" size={20} color="primary" weight="bold" />
        </View>
      </View>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  phone: { alignSelf: "center" },
  frame: { overflow: "hidden", borderWidth: FRAME_WIDTH, borderColor: colors.outline },
  marker: {
    position: "absolute",
    top: "22%",
    left: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
  },
  key: {
    width: 5,
    height: 32,
    borderTopRightRadius: FRAME_WIDTH,
    borderBottomRightRadius: FRAME_WIDTH,
    backgroundColor: colors.primary,
  },
  disc: { padding: 10, borderRadius: radius.round, backgroundColor: colors.primaryTint },
}))
