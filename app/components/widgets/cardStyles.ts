import { createThemedStyles, radius, spacing } from "@/theme"

export const useCardStyles = createThemedStyles((colors) => ({
  card: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    maxWidth: "100%",
    paddingHorizontal: spacing.xxs,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
}))
