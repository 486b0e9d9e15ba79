import { useEffect, useState } from "react"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { Row, SwitchRow } from "@/components/settings"
import { useSaveLockOptions } from "@/components/storage/useSaveLockOptions"
import { useRootStore } from "@/models/useRootStore"
import { useServices } from "@/services/useServices"

import { FingerprintSheet } from "./FingerprintSheet"

export const FingerprintRow = observer(function FingerprintRow() {
  const { t } = useTranslation()
  const { lockOptionsStore } = useRootStore().lock
  const { protection } = useServices()
  const [saveLockOptions] = useSaveLockOptions()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const { fingerprintAvailability: availability, isFingerprintEnabled } = lockOptionsStore

  // The owner adds and removes fingerprints in Android's Settings.
  useEffect(() => {
    void lockOptionsStore.refreshFingerprintAvailability()
    return protection.addChangeListener(lockOptionsStore.refreshFingerprintAvailability)
  }, [lockOptionsStore, protection])

  function getDescription(): string | undefined {
    if (availability !== null && availability !== "available") {
      return t(`lockOptions.fingerprint.availability.${availability}`)
    }
    return isFingerprintEnabled ? t("lockOptions.fingerprint.enabledHint") : undefined
  }

  function handleChange(isEnabled: boolean): void {
    if (isEnabled) setIsSheetOpen(true)
    else void saveLockOptions({ isFingerprintEnabled: false })
  }

  const label = t("lockOptions.fingerprint.label")
  const hasNoWorkingSensor = availability === "noSensor" || availability === "unavailable"
  if (hasNoWorkingSensor && !isFingerprintEnabled) {
    return (
      <Row icon="fingerprint" color="textSecondary" label={label} description={getDescription()} />
    )
  }
  return (
    <>
      <SwitchRow
        icon="fingerprint"
        label={label}
        description={getDescription()}
        value={isFingerprintEnabled}
        onChange={handleChange}
      />
      {isSheetOpen && (
        <FingerprintSheet
          isEnrolled={availability !== "notEnrolled"}
          onConfirm={() => saveLockOptions({ isFingerprintEnabled: true })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  )
})
