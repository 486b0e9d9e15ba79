import { View } from "react-native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { useSafeAreaFrame } from "react-native-safe-area-context"

import { clampValue } from "@core/math/math"
import { rotateToPortrait } from "@core/wallpaper/geometry"
import { createThemedStyles, radius } from "@/theme"
import { useLayoutSize } from "@/utils/useLayoutSize"

import { ScaledScreen } from "./ScaledScreen"

type LockCropProps = {
  height: number
  /** The point of the lock screen that lies at the card's centre. By default, its own centre. */
  centerY?: number
  /** The card shows at least this much of the lock screen's height. */
  minBandHeight: number
  children: ReactNode
}

/** A card that shows a horizontal band of the lock screen in `children`. */
export function LockCrop({ height, centerY, minBandHeight, children }: LockCropProps): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const screen = rotateToPortrait(useSafeAreaFrame())
  const [size, handleLayout] = useLayoutSize()
  const width = size?.width || screen.width
  const scale = Math.min(width / screen.width, height / minBandHeight)
  const bandHeight = height / scale
  const bandTop = (centerY ?? screen.height / 2) - bandHeight / 2

  return (
    <View
      accessible
      role="img"
      aria-label={t("appearance.thumbnail")}
      onLayout={handleLayout}
      style={[styles.card, { height }]}
    >
      {/* A tall band is scaled further, and the screen is widened so that it still fills the card. */}
      <ScaledScreen
        width={Math.ceil(width / scale)}
        height={screen.height}
        scale={scale}
        offsetY={clampValue(bandTop, 0, screen.height - bandHeight)}
      >
        {children}
      </ScaledScreen>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  card: { overflow: "hidden", borderRadius: radius.hero, backgroundColor: colors.card },
}))
