import type { ViewStyle } from "react-native"

import { sizes, spacing } from "@/theme"

export const ROW_STYLE: ViewStyle = {
  flexDirection: "row",
  alignItems: "center",
  gap: spacing.sm,
  minHeight: sizes.row,
  paddingHorizontal: spacing.md,
}
