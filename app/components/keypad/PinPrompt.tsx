import { ScrollView, StyleSheet, View } from "react-native"
import type { ReactNode } from "react"
import Animated from "react-native-reanimated"

import { MIN_PIN_LENGTH } from "@core/pin/pin"
import { sizes, spacing } from "@/theme"
import { useContentSize } from "@/utils/useContentSize"
import { useIsTextLarge } from "@/utils/useIsTextLarge"

import { Illustration, Text } from "../base"
import type { FailureFeedback } from "../lock/useFailureFeedback"
import { WarningPill } from "../lock/WarningPill"
import { Keypad, type PinEntry } from "./Keypad"
import { PinDots } from "./PinDots"

type PinPromptProps = {
  headline: string
  hint: string
  /** Replaces `hint` until a digit is typed. */
  error: string | null
  warning: string | null
  entry: PinEntry
  shakeStyle: FailureFeedback["shakeStyle"]
  button?: ReactNode
}

/** One step of the recovery PIN form. Only its text scrolls, so that every key stays on screen. */
export function PinPrompt({
  headline,
  hint,
  error,
  warning,
  entry,
  shakeStyle,
  button,
}: PinPromptProps): ReactNode {
  const { hasNarrowPanes, isLandscape, isTall } = useContentSize()
  const hasIllustration = !useIsTextLarge() && isTall && warning === null
  const visibleError = entry.digitCount === 0 ? error : null

  const prompt = (
    <Animated.View style={[styles.prompt, shakeStyle]}>
      <ScrollView persistentScrollbar contentContainerStyle={styles.texts}>
        {hasIllustration && <Illustration icon="key" size={96} />}
        <Text role="heading" variant={hasNarrowPanes ? "header" : "headline"} isCentered>
          {headline}
        </Text>
        {warning !== null && <WarningPill text={warning} />}
        <Text
          variant={isTall ? "body" : "secondary"}
          color={visibleError ? "error" : "textSecondary"}
          isCentered
        >
          {visibleError ?? hint}
        </Text>
      </ScrollView>
      <View style={[styles.dots, isLandscape && styles.landscapeDots]}>
        <PinDots digitCount={entry.digitCount} />
      </View>
    </Animated.View>
  )
  const keypad = (
    <Keypad entry={entry} isSizedLast isSubmitPrimary={entry.digitCount >= MIN_PIN_LENGTH} />
  )

  if (isLandscape) {
    return (
      <View style={styles.panes}>
        <View style={styles.column}>
          {prompt}
          {button}
        </View>
        <View style={styles.keypadPane}>{keypad}</View>
      </View>
    )
  }

  return (
    <View style={styles.column}>
      {prompt}
      {keypad}
      <View style={styles.buttonRow}>{button}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row", gap: spacing.md },
  column: { flex: 1 },
  keypadPane: { justifyContent: "center", minWidth: "40%" },
  prompt: { flexShrink: 1, marginVertical: "auto" },
  texts: { gap: spacing.xs },
  dots: { flexShrink: 0 },
  landscapeDots: { height: spacing.lg },
  buttonRow: { minHeight: sizes.touchTarget },
})
