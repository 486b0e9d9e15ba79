import { StyleSheet, View } from "react-native"
import { observer } from "mobx-react-lite"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import Animated from "react-native-reanimated"

import { useRootStore } from "@/models/helpers/useRootStore"
import { sizes, spacing } from "@/theme"
import { useContentSize } from "@/utils/useContentSize"

import { Illustration, Text } from "../base"
import { LockoutCountdown } from "../lock/LockoutCountdown"
import { useFailureFeedback } from "../lock/useFailureFeedback"
import { Keypad } from "./Keypad"
import { PIN_DOTS_HEIGHT, PinDots } from "./PinDots"
import { usePinEntry } from "./usePinEntry"
import { useRecoveryPinSteps } from "./useRecoveryPinSteps"

/** The screen's header and bottom margin. */
const LANDSCAPE_RESERVED_HEIGHT = sizes.row + spacing.md
/** The headline and the hint, with their gaps. */
const PROMPT_HEIGHT = 84
const PORTRAIT_RESERVED_HEIGHT =
  LANDSCAPE_RESERVED_HEIGHT + PROMPT_HEIGHT + PIN_DOTS_HEIGHT + sizes.touchTarget

type RecoveryPinFormProps = { onSaved: () => void; skipButton?: ReactNode }

export const RecoveryPinForm = observer(function RecoveryPinForm({
  onSaved,
  skipButton,
}: RecoveryPinFormProps) {
  const { t } = useTranslation()
  const { attemptStore } = useRootStore()
  const { height, isLandscape, isTall } = useContentSize()
  const { shakeStyle, signalFailure } = useFailureFeedback()
  const { step, error, submitPin } = useRecoveryPinSteps({ onSaved, onError: signalFailure })
  const entry = usePinEntry(submitPin)
  const visibleError = entry.digitCount === 0 ? error : null
  const reservedHeight = isLandscape ? LANDSCAPE_RESERVED_HEIGHT : PORTRAIT_RESERVED_HEIGHT

  if (step.name === "current" && attemptStore.isLockedOut) {
    return (
      <View style={styles.prompt}>
        <LockoutCountdown message={t("recoveryPin.lockoutMessage")} />
      </View>
    )
  }

  return (
    <View style={[styles.form, isLandscape && styles.landscapeForm]}>
      <Animated.View style={[styles.prompt, isLandscape && styles.landscapePrompt, shakeStyle]}>
        {isTall && <Illustration icon="key" size={96} />}
        <Text role="heading" variant="headline" isCentered style={isTall && styles.spacedHeadline}>
          {t(`recoveryPin.${step.name}.headline`)}
        </Text>
        <Text color={visibleError ? "error" : "textSecondary"} isCentered>
          {visibleError ?? t(`recoveryPin.${step.name}.hint`)}
        </Text>
        <PinDots digitCount={entry.digitCount} />
        {isLandscape && skipButton}
      </Animated.View>
      <Keypad entry={entry} availableHeight={height - reservedHeight} />
      {!isLandscape && <View style={styles.skip}>{skipButton}</View>}
    </View>
  )
})

const styles = StyleSheet.create({
  form: { flexGrow: 1 },
  landscapeForm: { flexDirection: "row", gap: spacing.md, paddingRight: spacing.xl },
  prompt: { flexGrow: 1, justifyContent: "center", gap: spacing.xs },
  landscapePrompt: { flexBasis: 0 },
  spacedHeadline: { marginTop: spacing.xs },
  skip: { minHeight: sizes.touchTarget },
})
