import { useState } from "react"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { MAX_CAPTURE_THRESHOLD, MIN_CAPTURE_THRESHOLD } from "@core/intruder/intruderEvent"
import { PermissionBanner } from "@/components/permissions/PermissionBanner"
import { LinkRow, Section, StepperRow, SwitchRow } from "@/components/settings"
import { useRootStore } from "@/models/useRootStore"
import { useStackNavigation } from "@/navigators/useStackNavigation"

import { TestPhotoSheet } from "./TestPhotoSheet"

export const CaptureSection = observer(function CaptureSection() {
  const { t } = useTranslation()
  const { intruderSettings } = useRootStore().intruder
  const settings = intruderSettings.value
  const { permissionStore } = useRootStore().lock
  const navigation = useStackNavigation()
  const [isTestPhotoOpen, setIsTestPhotoOpen] = useState(false)
  const isLocationGranted = permissionStore.isGranted("location")

  function openLocationStep(): void {
    navigation.navigate("Permission", { permission: "location" })
  }

  function handleLocationChange(locationEnabled: boolean): void {
    intruderSettings.updateValue({ locationEnabled })
    if (locationEnabled && !isLocationGranted) openLocationStep()
  }

  function handleTestPhoto(): void {
    if (permissionStore.isGranted("camera")) setIsTestPhotoOpen(true)
    else navigation.navigate("Permission", { permission: "camera" })
  }

  return (
    <>
      <Section
        title={t("intruder.capture")}
        note={
          settings.enabled
            ? t("intruder.captureNote", { count: settings.threshold })
            : t("intruder.captureOffNote")
        }
      >
        <SwitchRow
          icon="camera"
          label={t("intruder.takePhoto")}
          value={settings.enabled}
          onChange={(enabled) => intruderSettings.updateValue({ enabled })}
        />
        <SwitchRow
          icon="mapPin"
          label={t("intruder.addLocation")}
          value={settings.locationEnabled}
          onChange={handleLocationChange}
        />
        <StepperRow
          icon="xCircle"
          label={t("intruder.threshold")}
          value={settings.threshold}
          min={MIN_CAPTURE_THRESHOLD}
          max={MAX_CAPTURE_THRESHOLD}
          onChange={(threshold) => intruderSettings.updateValue({ threshold })}
        />
        <SwitchRow
          icon="bell"
          label={t("intruder.notifyOnUnlock")}
          value={settings.notifyOnUnlock}
          onChange={(notifyOnUnlock) => intruderSettings.updateValue({ notifyOnUnlock })}
        />
        <LinkRow icon="userFocus" label={t("intruder.testPhoto")} onPress={handleTestPhoto} />
      </Section>
      {settings.enabled && settings.locationEnabled && !isLocationGranted && (
        <PermissionBanner permission="location" onTurnOn={openLocationStep} />
      )}
      {isTestPhotoOpen && <TestPhotoSheet onClose={() => setIsTestPhotoOpen(false)} />}
    </>
  )
})
