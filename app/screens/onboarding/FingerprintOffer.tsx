import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { FingerprintRow } from "@/components/fingerprint/FingerprintRow"
import { useFingerprintAvailability } from "@/components/fingerprint/useFingerprintAvailability"
import { Section } from "@/components/settings"
import { useRootStore } from "@/models/useRootStore"

/** An owner with Android's own lock would otherwise unlock twice. */
export const FingerprintOffer = observer(function FingerprintOffer() {
  const { t } = useTranslation()
  const { lockOptionsStore, protectionStore } = useRootStore().lock
  const { hasWorkingSensor } = useFingerprintAvailability()

  if (!protectionStore.status?.isDeviceSecure || !hasWorkingSensor || !lockOptionsStore.options) {
    return null
  }
  return (
    <Section note={t("lockOptions.fingerprint.benefit")}>
      <FingerprintRow isWarningInline />
    </Section>
  )
})
