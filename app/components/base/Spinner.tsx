import { ActivityIndicator } from "react-native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { type ColorName, useColors } from "@/theme"

type SpinnerProps = { size?: "small" | "large"; color?: ColorName }

export function Spinner({ size = "small", color = "primary" }: SpinnerProps): ReactNode {
  const { t } = useTranslation()
  const colors = useColors()
  return (
    <ActivityIndicator size={size} color={colors[color]} accessibilityLabel={t("common.loading")} />
  )
}
