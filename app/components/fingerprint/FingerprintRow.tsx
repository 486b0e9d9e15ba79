import { useState } from "react"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { Row, SwitchRow } from "@/components/settings"
import { useSaveLockOptions } from "@/components/storage/useSaveLockOptions"
import { useRootStore } from "@/models/useRootStore"

import { FingerprintSheet } from "./FingerprintSheet"
import { useFingerprintAvailability } from "./useFingerprintAvailability"

type FingerprintRowProps = {
  /** The screen shows the warning with the row, so no sheet has to ask for consent. */
  hasAdjacentWarning?: boolean
}

export const FingerprintRow = observer(function FingerprintRow({
  hasAdjacentWarning,
}: FingerprintRowProps) {
  const { t } = useTranslation()
  const { lockOptionsStore } = useRootStore().lock
  const { availability, hasWorkingSensor } = useFingerprintAvailability()
  const [saveLockOptions] = useSaveLockOptions()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const { isFingerprintEnabled } = lockOptionsStore

  function getDescription(): string | undefined {
    if (availability !== null && availability !== "available") {
      return t(`lockOptions.fingerprint.availability.${availability}`)
    }
    if (hasAdjacentWarning) return t("onboarding.enableLock.fingerprintHint")
    return isFingerprintEnabled ? t("lockOptions.fingerprint.enabledHint") : undefined
  }

  function handleChange(isEnabled: boolean): void {
    const isSheetNeeded = !hasAdjacentWarning || availability === "notEnrolled"
    if (isEnabled && isSheetNeeded) setIsSheetOpen(true)
    else void saveLockOptions({ isFingerprintEnabled: isEnabled })
  }

  const label = t("lockOptions.fingerprint.label")
  if (availability !== null && !hasWorkingSensor && !isFingerprintEnabled) {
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
