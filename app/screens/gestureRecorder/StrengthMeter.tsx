import { type ReactNode, useMemo, useState } from "react"
import { StyleSheet, View } from "react-native"
import { useTranslation } from "react-i18next"

import { type Drawing, isTap } from "@core/gesture/drawing"
import { rateStrength, type Strength } from "@core/gesture/strength"
import { Icon, ProgressSteps, Sheet, Text, Touchable } from "@/components/base"
import { maxFontScales, sizes, spacing, type Tone } from "@/theme"

const LEVELS: Record<Strength, { filledCount: number; tone: Tone }> = {
  weak: { filledCount: 1, tone: "error" },
  fair: { filledCount: 2, tone: "warning" },
  strong: { filledCount: 3, tone: "primary" },
}

/** Advises on `drawing`. It never prevents saving. */
export function StrengthMeter({ drawing }: { drawing: Drawing | undefined }): ReactNode {
  const { t } = useTranslation()
  const [isHelpOpen, setIsHelpOpen] = useState(false)
  const strength = useMemo(
    () => (drawing && !isTap(drawing) ? rateStrength(drawing) : null),
    [drawing]
  )
  const { filledCount = 0, tone } = strength ? LEVELS[strength] : {}

  return (
    <>
      <Touchable onPress={() => setIsHelpOpen(true)} style={styles.meter}>
        <View style={styles.rating}>
          <Text
            variant="secondary"
            color="textSecondary"
            maxFontSizeMultiplier={maxFontScales.medium}
          >
            {t("recorder.strength.label")}
          </Text>
          <Icon name="info" size={18} color="textSecondary" />
          <ProgressSteps
            stepCount={LEVELS.strong.filledCount}
            filledCount={filledCount}
            tone={tone}
          />
          {strength && (
            <Text
              variant="secondary"
              weight="semiBold"
              color={tone}
              maxFontSizeMultiplier={maxFontScales.medium}
            >
              {t(`recorder.strength.level.${strength}`)}
            </Text>
          )}
        </View>
        {strength === "weak" && (
          <Text
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={maxFontScales.small}
            style={styles.advice}
          >
            {t("recorder.strength.weakAdvice")}
          </Text>
        )}
      </Touchable>
      {isHelpOpen && (
        <Sheet title={t("recorder.strength.about")} onClose={() => setIsHelpOpen(false)}>
          <Text weight="medium">{t("recorder.strength.secret")}</Text>
          <Text color="textSecondary">{t("recorder.strength.advice")}</Text>
          <Text color="textSecondary">{t("recorder.strength.trail")}</Text>
        </Sheet>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  meter: { justifyContent: "center", minHeight: sizes.touchTarget },
  rating: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  advice: { alignSelf: "flex-end" },
})
