import { Image, View } from "react-native"
import type { ReactNode } from "react"

import { computeContrast } from "@core/color/color"
import type { NotificationSender } from "@/services/notifications/Notifications"
import { type ColorName, type Colors, createThemedStyles, radius, useColors } from "@/theme"

import { Icon } from "../base"

const CIRCLE_SIZE = 36
const GLYPH_SIZE = 20
const MIN_GLYPH_CONTRAST = 3

type SenderIconProps = { sender: NotificationSender | null; isSelected: boolean }

/** An app's status bar icon on its accent colour. A selected one has a ring. */
export function SenderIcon({ sender, isSelected }: SenderIconProps): ReactNode {
  const colors = useColors()
  const styles = useStyles()
  const backgroundColor = sender?.color ?? colors.controlBackground
  const glyphColor = sender?.color ? selectGlyphColor(sender.color, colors) : "text"
  return (
    <View aria-hidden style={[styles.ring, isSelected && styles.selectedRing]}>
      <View style={[styles.circle, { backgroundColor }]}>
        {sender?.iconUri ? (
          <Image
            source={{ uri: sender.iconUri }}
            tintColor={colors[glyphColor]}
            style={styles.glyph}
          />
        ) : (
          <Icon name="bell" size={GLYPH_SIZE} color={glyphColor} weight="fill" />
        )}
      </View>
    </View>
  )
}

function selectGlyphColor(accentColor: string, colors: Colors): ColorName {
  const hasContrast = computeContrast(accentColor, colors.onFill) >= MIN_GLYPH_CONTRAST
  return hasContrast ? "onFill" : "onLightFill"
}

const useStyles = createThemedStyles((colors) => ({
  ring: { padding: 2, borderWidth: 2, borderColor: "transparent", borderRadius: radius.round },
  selectedRing: { borderColor: colors.text },
  circle: {
    alignItems: "center",
    justifyContent: "center",
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: radius.round,
  },
  glyph: { width: GLYPH_SIZE, height: GLYPH_SIZE },
}))
