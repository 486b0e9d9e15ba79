import { View } from "react-native"
import type { ReactNode } from "react"

import { Icon } from "@/components/base"
import { createThemedStyles, radius, spacing } from "@/theme"

/** The proportions of a tile. */
export const TILE_SIZE = { width: 9, height: 16 }

type WallpaperTileProps = { isSelected?: boolean; color?: string | null; children?: ReactNode }

/** A frame in the shape of a phone's screen, with a tick when it is the current wallpaper. */
export function WallpaperTile({ isSelected, color, children }: WallpaperTileProps): ReactNode {
  const styles = useStyles()
  return (
    <View style={[styles.tile, color ? { backgroundColor: color } : null]}>
      {children}
      {isSelected && (
        <View style={styles.selection}>
          <View style={styles.checkmark}>
            <Icon name="check" size={16} color="onFill" weight="bold" />
          </View>
        </View>
      )}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    width: "100%",
    aspectRatio: TILE_SIZE.width / TILE_SIZE.height,
    borderRadius: radius.card,
    backgroundColor: colors.controlBackground,
  },
  selection: {
    position: "absolute",
    inset: 0,
    alignItems: "flex-end",
    padding: spacing.xxs,
    borderWidth: 3,
    borderColor: colors.primaryFill,
    borderRadius: radius.card,
  },
  checkmark: {
    padding: spacing.xxs,
    borderRadius: radius.round,
    backgroundColor: colors.primaryFill,
  },
}))
