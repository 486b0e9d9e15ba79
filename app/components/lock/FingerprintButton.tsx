import { useEffect } from "react"
import { reaction } from "mobx"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { useRootStore } from "@/models/useRootStore"

import { useLockHint } from "./LockHint"
import { ShortcutButton } from "./ShortcutButton"

export const FingerprintButton = observer(function FingerprintButton() {
  const { t } = useTranslation()
  const { lockOptionsStore, unlockStore } = useRootStore().lock
  const { setHintKey } = useLockHint()
  // "unavailable" can end at any moment, so it keeps the button.
  const isEnrolled = lockOptionsStore.fingerprintAvailability !== "notEnrolled"
  const { isFingerprintEnabled, refreshFingerprintAvailability } = lockOptionsStore

  useEffect(() => {
    if (isFingerprintEnabled) void refreshFingerprintAvailability()
  }, [isFingerprintEnabled, refreshFingerprintAvailability])

  useEffect(
    () =>
      reaction(
        () => unlockStore.fingerprintFailure,
        (failure) => setHintKey(failure && `lockOptions.fingerprint.failure.${failure}`)
      ),
    [setHintKey, unlockStore]
  )

  if (!isFingerprintEnabled || !isEnrolled || unlockStore.lockout) return null
  return (
    <ShortcutButton
      icon="fingerprint"
      iconWeight="regular"
      label={t("lockOptions.fingerprint.button")}
      onPress={() => unlockStore.sendEvent({ type: "fingerprintPressed" })}
    />
  )
})
