import { StyleSheet } from "react-native"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { Text } from "@/components/base"
import { FingerprintRow } from "@/components/fingerprint/FingerprintRow"
import { useFingerprintAvailability } from "@/components/fingerprint/useFingerprintAvailability"
import { Section } from "@/components/settings"
import { useRootStore } from "@/models/useRootStore"
import { spacing } from "@/theme"

/** An owner with Android's own lock would otherwise unlock twice. */
export const FingerprintOffer = observer(function FingerprintOffer() {
  const { t } = useTranslation()
  const { lockOptionsStore, protectionStore } = useRootStore().lock
  const { hasWorkingSensor } = useFingerprintAvailability()

  if (!protectionStore.status?.isDeviceSecure || !hasWorkingSensor || !lockOptionsStore.options) {
    return null
  }
  return (
    <Section>
      <FingerprintRow hasAdjacentWarning />
      <Text variant="secondary" color="textSecondary" style={styles.warning}>
        {t("lockOptions.fingerprint.warning")}
      </Text>
    </Section>
  )
})

const styles = StyleSheet.create({
  warning: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
})
