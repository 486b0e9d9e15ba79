import { View } from "react-native"
import type { ReactNode } from "react"

import { Icon } from "@/components/base"
import { LockThumbnail } from "@/components/lock/LockThumbnail"
import { createThemedStyles, radius, spacing } from "@/theme"

const FRAME_WIDTH = 3

/** A phone that shows the lock screen, with its power key marked. */
export function PowerKeyIllustration({ height }: { height: number }): ReactNode {
  const styles = useStyles()
  return (
    <View aria-hidden style={styles.phone}>
      <View style={styles.frame}>
        <LockThumbnail height={height} />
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
  frame: {
    padding: FRAME_WIDTH,
    borderRadius: radius.sheet + FRAME_WIDTH,
    backgroundColor: colors.outline,
  },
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
