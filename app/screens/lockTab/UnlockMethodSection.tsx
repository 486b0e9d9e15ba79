import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { UNLOCK_MODES } from "@core/unlock/unlockMode"
import { FingerprintRow } from "@/components/fingerprint/FingerprintRow"
import { LinkRow, SegmentedSection } from "@/components/settings"
import { useRootStore } from "@/models/useRootStore"
import { useStackNavigation } from "@/navigators/useStackNavigation"
import { useUnlockModeSetup } from "@/navigators/useUnlockModeSetup"

export const UnlockMethodSection = observer(function UnlockMethodSection() {
  const { t } = useTranslation()
  const { gestureStore, lockOptionsStore, recoveryPinStore, lockSettings, timePinSettings } =
    useRootStore().lock
  const navigation = useStackNavigation()
  const setUpUnlockMode = useUnlockModeSetup()
  const { config } = timePinSettings.value

  return (
    <SegmentedSection
      label={t("home.unlockMethod")}
      options={UNLOCK_MODES}
      value={lockSettings.value.unlockMode}
      getOptionLabel={(mode) => t(`home.mode.${mode}`)}
      onSelect={setUpUnlockMode}
    >
      <LinkRow
        icon="scribbleLoop"
        label={t("gestures.title")}
        value={t("home.gestureCount", { count: gestureStore.gestures.length })}
        onPress={() => navigation.navigate("GestureManager")}
      />
      <LinkRow
        icon="clock"
        label={t("timePin.title")}
        value={t(config ? `timePin.preset.${config.preset}` : "common.notSet")}
        onPress={() => navigation.navigate("TimePin")}
      />
      <LinkRow
        icon="key"
        label={t("recoveryPin.title")}
        value={t(recoveryPinStore.isPinSet ? "home.pinSet" : "common.notSet")}
        onPress={() => navigation.navigate("RecoveryPin")}
      />
      {lockOptionsStore.options && <FingerprintRow />}
    </SegmentedSection>
  )
})
