import { useState } from "react"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { Banner, Button, Illustration, Screen, Text } from "@/components/base"
import { useLockToggle } from "@/components/protection/useLockToggle"
import { StepButtons } from "@/components/steps/StepButtons"
import { StepIntroduction } from "@/components/steps/StepIntroduction"
import { useSaveAction } from "@/components/storage/useSaveAction"
import { useRootStore } from "@/models/useRootStore"
import type { ScreenProps } from "@/navigators/routes"
import { LOCK_PERMISSIONS } from "@/services/permissions/PermissionService"
import { useContentSize } from "@/utils/useContentSize"

import { useInitialTimePinConfig } from "../timePin/useInitialTimePinConfig"
import { FingerprintOffer } from "./FingerprintOffer"
import { OnboardingHeader } from "./OnboardingHeader"
import { TimePinChoice } from "./TimePinChoice"
import { useNextStep } from "./useNextStep"

/** One tap saves the chosen method and enables the lock. */
export const OnboardingEnableLockScreen = observer(function OnboardingEnableLockScreen({
  navigation,
  route,
}: ScreenProps<"OnboardingEnableLock">) {
  const { t } = useTranslation()
  const { onboardingStore } = useRootStore()
  const { lockStore, permissionStore } = useRootStore().lock
  const openNextStep = useNextStep("enableLock")
  const toggleLock = useLockToggle()
  const { isTall } = useContentSize()
  const [timePinConfig, setTimePinConfig] = useState(useInitialTimePinConfig())
  const { method } = route.params
  const missingPermission = LOCK_PERMISSIONS.find((name) => !permissionStore.isGranted(name))

  const [enableLock, isEnabling] = useSaveAction({
    async save() {
      await onboardingStore.startTrial(method, timePinConfig)
      // The owner can leave this step during a slow save.
      if (navigation.isFocused() && !lockStore.isEnabled) await toggleLock()
    },
    onSaved() {
      if (lockStore.isEnabled) openNextStep()
    },
  })

  const introduction = (
    <StepIntroduction
      illustration={isTall && method === "gesture" && <Illustration icon="lockSimple" size={144} />}
      headline={t(
        missingPermission
          ? "onboarding.enableLock.missingPermissionHeadline"
          : `onboarding.enableLock.${method}.headline`
      )}
    >
      <Text color="textSecondary">{t(`onboarding.enableLock.${method}.message`)}</Text>
    </StepIntroduction>
  )

  const footer = (
    <StepButtons>
      {missingPermission ? (
        <Button
          label={t(`permissions.${missingPermission}.action`)}
          onPress={() => navigation.navigate("Permission", { permission: missingPermission })}
        />
      ) : (
        <Button label={t("home.setup.enable")} isBusy={isEnabling} onPress={enableLock} />
      )}
      <Button
        variant="plain"
        label={t("common.notNow")}
        onPress={onboardingStore.completeOnboarding}
      />
    </StepButtons>
  )

  return (
    <Screen header={<OnboardingHeader step="enableLock" />} leading={introduction} footer={footer}>
      {missingPermission && (
        <Banner
          tone="warning"
          title={t(`permissions.${missingPermission}.missingTitle`)}
          message={t(`permissions.${missingPermission}.missingMessage`)}
        />
      )}
      {method === "timePin" && <TimePinChoice config={timePinConfig} onChange={setTimePinConfig} />}
      {!missingPermission && <FingerprintOffer />}
    </Screen>
  )
})
