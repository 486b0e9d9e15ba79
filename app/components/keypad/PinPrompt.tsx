import { StyleSheet, View } from "react-native"
import type { ReactNode } from "react"
import Animated from "react-native-reanimated"

import { sizes, spacing } from "@/theme"
import { useContentSize } from "@/utils/useContentSize"

import { Illustration, Text } from "../base"
import type { FailureFeedback } from "../lock/useFailureFeedback"
import { Keypad } from "./Keypad"
import { PIN_DOTS_HEIGHT, PinDots } from "./PinDots"
import { usePinEntry } from "./usePinEntry"

/** The screen's header and bottom margin. */
const LANDSCAPE_RESERVED_HEIGHT = sizes.row + spacing.md
/** The headline and the hint, with their gaps. */
const PROMPT_HEIGHT = 84
const PORTRAIT_RESERVED_HEIGHT =
  LANDSCAPE_RESERVED_HEIGHT + PROMPT_HEIGHT + PIN_DOTS_HEIGHT + sizes.touchTarget

type PinPromptProps = {
  headline: string
  hint: string
  /** Replaces `hint` until a digit is typed. */
  error: string | null
  shakeStyle: FailureFeedback["shakeStyle"]
  skipButton?: ReactNode
  onSubmit: (pin: string) => void
}

/** One step of the recovery PIN form: a prompt and a keypad. */
export function PinPrompt({
  headline,
  hint,
  error,
  shakeStyle,
  skipButton,
  onSubmit,
}: PinPromptProps): ReactNode {
  const { height, isLandscape, isTall } = useContentSize()
  const entry = usePinEntry(onSubmit)
  const visibleError = entry.digitCount === 0 ? error : null
  const reservedHeight = isLandscape ? LANDSCAPE_RESERVED_HEIGHT : PORTRAIT_RESERVED_HEIGHT

  return (
    <View style={[styles.form, isLandscape && styles.landscapeForm]}>
      <Animated.View style={[styles.prompt, isLandscape && styles.landscapePrompt, shakeStyle]}>
        {isTall && <Illustration icon="key" size={96} />}
        <Text role="heading" variant="headline" isCentered style={isTall && styles.spacedHeadline}>
          {headline}
        </Text>
        <Text color={visibleError ? "error" : "textSecondary"} isCentered>
          {visibleError ?? hint}
        </Text>
        <PinDots digitCount={entry.digitCount} />
        {isLandscape && skipButton}
      </Animated.View>
      <Keypad entry={entry} maxHeight={height - reservedHeight} />
      {!isLandscape && <View style={styles.skip}>{skipButton}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  form: { flexGrow: 1 },
  landscapeForm: { flexDirection: "row", gap: spacing.md, paddingRight: spacing.xl },
  prompt: { flexGrow: 1, justifyContent: "center", gap: spacing.xs },
  landscapePrompt: { flexBasis: 0 },
  spacedHeadline: { marginTop: spacing.xs },
  skip: { minHeight: sizes.touchTarget },
})
