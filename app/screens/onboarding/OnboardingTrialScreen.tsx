import { useEffect } from "react"
import { StyleSheet, View } from "react-native"
import { usePreventRemove } from "@react-navigation/native"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { Banner, Button, Screen, Text } from "@/components/base"
import { ProblemBanner } from "@/components/protection/ProblemBanner"
import { Section } from "@/components/settings"
import { NumberedSteps } from "@/components/settings/NumberedSteps"
import { StepIntroduction } from "@/components/steps/StepIntroduction"
import { TimePinPreview } from "@/components/timePin/TimePinPreview"
import { useRootStore } from "@/models/useRootStore"
import type { ScreenProps } from "@/navigators/routes"
import { spacing } from "@/theme"
import { useContentSize } from "@/utils/useContentSize"
import { useIsTextLarge } from "@/utils/useIsTextLarge"

import { OnboardingHeader } from "./OnboardingHeader"
import { PowerKeyIllustration } from "./PowerKeyIllustration"

/** Asks for the protection check's lock test. OnboardingStore opens Home once that has passed. */
export const OnboardingTrialScreen = observer(function OnboardingTrialScreen({
  navigation,
}: ScreenProps<"OnboardingTrial">) {
  const { t } = useTranslation()
  const { onboardingStore } = useRootStore()
  const { lockStore, protectionStore, timePinSettings, unlockStore } = useRootStore().lock
  const { isTall } = useContentSize()
  const [method = "gesture"] = lockStore.activeMethods
  const { config } = timePinSettings.value
  const hasFailed = onboardingStore.trialResult === "failed"
  const isCompact = useIsTextLarge() || method === "timePin" || hasFailed
  const { isEnabled } = lockStore
  const instructions = [
    t("onboarding.trial.pressPower"),
    t(`onboarding.trial.unlock.${method}`),
    ...(protectionStore.status?.isDeviceSecure ? [t("onboarding.trial.unlockAndroid")] : []),
  ]

  // The earlier steps would offer another method than the one that the enabled lock asks for.
  usePreventRemove(isEnabled, () => onboardingStore.completeOnboarding())

  // A revoked permission disables the lock, and the previous step asks for it.
  useEffect(() => {
    if (!isEnabled) navigation.goBack()
  }, [isEnabled, navigation])

  function openProtectionCheck(): void {
    unlockStore.setRequestedRoute({ name: "ProtectionCheck" })
  }

  const introduction = (
    <StepIntroduction
      illustration={
        (isTall || !isCompact) && <PowerKeyIllustration height={isTall && !isCompact ? 280 : 120} />
      }
      headline={t("onboarding.trial.headline")}
    >
      <Text color="textSecondary">{t("onboarding.trial.message")}</Text>
    </StepIntroduction>
  )

  return (
    <Screen
      header={<OnboardingHeader step="trial" />}
      leading={introduction}
      footer={
        <Button
          variant={hasFailed ? "filled" : "plain"}
          label={t(hasFailed ? "onboarding.trial.review" : "onboarding.trial.skip")}
          onPress={hasFailed ? openProtectionCheck : onboardingStore.completeOnboarding}
        />
      }
    >
      {protectionStore.loadStatus === "failed" && <ProblemBanner />}
      {hasFailed && (
        <Banner
          tone="warning"
          title={t("onboarding.trial.failedTitle")}
          message={t("onboarding.trial.failedMessage")}
        />
      )}
      {method === "timePin" && config && <TimePinPreview config={config} />}
      <Section note={t("onboarding.trial.note")}>
        <View style={styles.steps}>
          <NumberedSteps steps={instructions} />
        </View>
      </Section>
    </Screen>
  )
})

const styles = StyleSheet.create({
  steps: { gap: spacing.sm, padding: spacing.md },
})
