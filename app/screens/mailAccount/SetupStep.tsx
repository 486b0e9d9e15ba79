import { View } from "react-native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Text } from "@/components/base"
import { createThemedStyles, maxFontScales, radius, spacing } from "@/theme"
import { useIsTextLarge } from "@/utils/useIsTextLarge"

const NUMBER_SIZE = 24

type SetupStepProps = { number: number; title: string; description?: string; children?: ReactNode }

export function SetupStep({ number, title, description, children }: SetupStepProps): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const indent = !useIsTextLarge() && styles.indent
  return (
    <View style={styles.step}>
      <View
        accessible
        role="heading"
        aria-label={t("mailAccount.stepLabel", { number, title })}
        style={styles.heading}
      >
        <View style={styles.number}>
          <Text
            variant="caption"
            weight="bold"
            color="primary"
            maxFontSizeMultiplier={maxFontScales.medium}
          >
            {number}
          </Text>
        </View>
        <Text weight="medium" style={styles.title}>
          {title}
        </Text>
      </View>
      {description !== undefined && (
        <Text variant="secondary" color="textSecondary" style={indent}>
          {description}
        </Text>
      )}
      {children ? <View style={[styles.controls, indent]}>{children}</View> : null}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  step: { padding: spacing.md },
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  number: {
    alignItems: "center",
    justifyContent: "center",
    width: NUMBER_SIZE,
    height: NUMBER_SIZE,
    borderRadius: radius.round,
    backgroundColor: colors.primaryTint,
  },
  title: { flex: 1 },
  indent: { marginStart: NUMBER_SIZE + spacing.sm },
  controls: { gap: spacing.sm, marginTop: spacing.xs },
}))
