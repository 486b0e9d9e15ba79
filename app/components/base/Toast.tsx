import { AccessibilityInfo, Keyboard, StyleSheet, View } from "react-native"
import { reaction } from "mobx"
import type { ReactNode } from "react"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import ToastMessage, { type ToastConfig } from "react-native-toast-message"

import { ColorsContext, darkColors, lightColors, radius, sizes, spacing, useColors } from "@/theme"
import { useContentSize } from "@/utils/useContentSize"

import { Icon } from "./Icon"
import { Text } from "./Text"

const TOAST_STYLES = {
  success: { icon: "checkCircle", color: "primary", visibilityMs: 2_500 },
  error: { icon: "warningCircle", color: "error", visibilityMs: 6_000 },
} as const

type ToastType = keyof typeof TOAST_STYLES

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <Toast type="success" message={text1} />,
  error: ({ text1, isVisible }) => isVisible && <Toast type="error" message={text1} />,
}

let latestToast: { type: ToastType; disposeReaction?: () => void } | null = null

/** `isResolved` reads observables, and hides the toast early when its result changes to true. */
export function showToast(type: ToastType, message: string, isResolved?: () => boolean): void {
  latestToast?.disposeReaction?.()
  latestToast = { type, disposeReaction: isResolved && reaction(isResolved, hideIfResolved) }
  // The keyboard would cover the toast.
  Keyboard.dismiss()
  ToastMessage.show({ type, text1: message, visibilityTime: TOAST_STYLES[type].visibilityMs })
  AccessibilityInfo.announceForAccessibility(message)
}

function hideIfResolved(isResolved: boolean): void {
  if (isResolved) ToastMessage.hide()
}

/** Call it when a failed action is repeated or its screen is left. A success message stays. */
export function hideErrorToast(): void {
  if (latestToast?.type === "error") ToastMessage.hide()
}

/** Shows the messages passed to showToast, above the tab bar. Touches pass through it. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets()
  const tabBarHeight = sizes.row * (useContentSize().isLandscape ? 1 : 2)
  return (
    <View style={[styles.host, { marginLeft: insets.left, marginRight: insets.right }]}>
      <ToastMessage
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={insets.bottom + tabBarHeight + spacing.md}
      />
    </View>
  )
}

function Toast({ type, message }: { type: ToastType; message?: string }): ReactNode {
  const { icon, color } = TOAST_STYLES[type]
  const width = Math.min(useContentSize().width, sizes.maxSheetWidth) - 2 * spacing.md
  // The opposite theme sets the toast apart from the cards under it.
  const colors = useColors() === lightColors ? darkColors : lightColors
  return (
    <ColorsContext value={colors}>
      <View style={[styles.toast, { width, backgroundColor: colors.card }]}>
        <Icon name={icon} color={color} weight="fill" />
        <Text variant="secondary" weight="medium" style={styles.message}>
          {message}
        </Text>
      </View>
    </ColorsContext>
  )
}

const styles = StyleSheet.create({
  host: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "none" },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
    boxShadow: "0 4px 16px rgba(0, 0, 0, 0.3)",
  },
  message: { flex: 1, minWidth: 0 },
})
