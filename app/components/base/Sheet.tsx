import { type ReactNode, useEffect } from "react"
import { Modal, ScrollView, View } from "react-native"
import { useTranslation } from "react-i18next"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { KeyboardAvoidingView, KeyboardController } from "react-native-keyboard-controller"
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { createThemedStyles, durationsMs, radius, sizes, spacing } from "@/theme"

import { IconButton } from "./IconButton"
import { Text } from "./Text"
import { Touchable } from "./Touchable"

const SLIDE_IN_OFFSET = 96

type SheetProps = {
  title: string
  /** Called for the close button, the backdrop and hardware Back. */
  onClose: () => void
  children: ReactNode
  /** Stays visible while `children` scroll. */
  footer?: ReactNode
  /** False for rows, which span the sheet's width. */
  isPadded?: boolean
}

/**
 * A bottom sheet that is open for as long as it is mounted. Mount it in response to a press, not
 * after slow work: a Modal opens in the Activity that is in front, which could by then be the lock.
 */
export function Sheet({
  title,
  onClose,
  children,
  footer,
  isPadded = true,
}: SheetProps): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const offset = useSharedValue(SLIDE_IN_OFFSET)
  const slideInStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }))

  useEffect(() => offset.set(withTiming(0, { duration: durationsMs.transition })), [offset])

  function handleBackdropPress(): void {
    if (KeyboardController.isVisible()) void KeyboardController.dismiss()
    else onClose()
  }

  return (
    <Modal
      aria-label={title}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={[styles.backdrop, { paddingTop: insets.top }]}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Touchable aria-hidden tabIndex={-1} onPress={handleBackdropPress} style={styles.fill} />
          <Animated.View style={[styles.sheet, { paddingBottom: insets.bottom }, slideInStyle]}>
            <View style={styles.header}>
              <Text role="heading" variant="header" style={styles.title}>
                {title}
              </Text>
              <IconButton
                icon="x"
                label={t("common.close")}
                color="textSecondary"
                onPress={onClose}
              />
            </View>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, isPadded && styles.paddedContent]}
            >
              {children}
            </ScrollView>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  )
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  fill: { flex: 1 },
  sheet: {
    flexShrink: 1,
    alignSelf: "center",
    width: "100%",
    maxWidth: sizes.maxSheetWidth,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: "row",
    alignItems: "flex-start",
    paddingVertical: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.xxs,
  },
  title: { flex: 1, paddingTop: spacing.sm },
  content: { paddingBottom: spacing.sm },
  paddedContent: { gap: spacing.md, paddingHorizontal: spacing.md },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
}))
