import type { ReactNode } from "react"
import { AccessibilityInfo, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import ToastMessage, { type ToastConfig } from "react-native-toast-message"

import { createThemedStyles, radius, sizes, spacing } from "@/theme"

import { Icon } from "./Icon"
import { Text } from "./Text"

type ToastType = "success" | "error"

const VISIBILITY_MS: Record<ToastType, number> = { success: 2_500, error: 6_000 }

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <Toast type="success" message={text1} />,
  error: ({ text1, isVisible }) => isVisible && <Toast type="error" message={text1} />,
}

export function showToast(type: ToastType, message: string): void {
  ToastMessage.show({ type, text1: message, visibilityTime: VISIBILITY_MS[type] })
  AccessibilityInfo.announceForAccessibility(message)
}

/** Shows the messages passed to showToast. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets()
  return <ToastMessage config={TOAST_CONFIG} topOffset={insets.top + spacing.xxs} />
}

function Toast({ type, message }: { type: ToastType; message?: string }): ReactNode {
  const styles = useStyles()
  return (
    <View style={styles.toast}>
      {type === "success" ? (
        <Icon name="checkCircle" color="primary" weight="fill" />
      ) : (
        <Icon name="warningCircle" color="error" weight="fill" />
      )}
      <Text variant="secondary" weight="medium" style={styles.message}>
        {message}
      </Text>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    maxWidth: sizes.maxSheetWidth,
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: "0 4px 16px rgba(0, 0, 0, 0.2)",
    pointerEvents: "none",
  },
  message: { flexShrink: 1 },
}))
