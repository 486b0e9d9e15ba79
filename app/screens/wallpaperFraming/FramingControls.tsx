import { View } from "react-native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { MAX_DIM } from "@core/wallpaper/framing"
import { Button } from "@/components/base"
import { SliderRow } from "@/components/settings"
import { UnsplashCreditLinks } from "@/components/wallpaper/UnsplashCreditLinks"
import type { UnsplashCredit } from "@/models/appearance/appearanceSettings"
import { createThemedStyles, radius, spacing } from "@/theme"

type FramingControlsProps = {
  dim: number
  credit: UnsplashCredit | null
  isSaving: boolean
  onDimChange: (dim: number) => void
  onSave: () => void
}

export function FramingControls({
  dim,
  credit,
  isSaving,
  onDimChange,
  onSave,
}: FramingControlsProps): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const percent = Math.round(dim * 100)
  return (
    <View style={[styles.card, !credit && styles.cardWithoutCredit]}>
      <SliderRow
        icon="sunDim"
        label={t("wallpaper.dim")}
        value={percent}
        valueLabel={t("wallpaper.percent", { percent })}
        min={0}
        max={Math.round(MAX_DIM * 100)}
        step={5}
        onChange={(nextPercent) => onDimChange(nextPercent / 100)}
      />
      <View style={styles.button}>
        <Button label={t("wallpaper.apply")} isBusy={isSaving} onPress={onSave} />
      </View>
      {credit && (
        <View style={styles.credit}>
          <UnsplashCreditLinks credit={credit} />
        </View>
      )}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    alignSelf: "stretch",
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: "0 2px 16px rgba(0, 0, 0, 0.16)",
  },
  cardWithoutCredit: { paddingBottom: spacing.md },
  credit: { alignItems: "center" },
  button: { paddingHorizontal: spacing.md },
}))
