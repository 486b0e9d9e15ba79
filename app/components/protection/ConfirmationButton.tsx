import { useState } from "react"
import { StyleSheet, View } from "react-native"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import type { MakerStep } from "@core/protection/makers"
import { useRootStore } from "@/models/useRootStore"
import { spacing } from "@/theme"

import { Banner, Button } from "../base"
import { useSaveAction } from "../storage/useSaveAction"

type ConfirmationButtonProps = { step: MakerStep; onSaved: () => void }

/** Records or withdraws the owner's confirmation that `step` is done. */
export const ConfirmationButton = observer(function ConfirmationButton({
  step,
  onSaved,
}: ConfirmationButtonProps) {
  const { t } = useTranslation()
  const { protectionStore } = useRootStore().lock
  const [hasFailed, setHasFailed] = useState(false)
  const isConfirmed = protectionStore.confirmedSteps.includes(step)

  const [toggleConfirmation, isSaving] = useSaveAction({
    save() {
      setHasFailed(false)
      return protectionStore.saveConfirmation(step, !isConfirmed)
    },
    onSaved,
    // A sheet covers the toast.
    onFailed: () => setHasFailed(true),
  })

  return (
    <View style={styles.container}>
      <Button
        variant="outlined"
        label={t(isConfirmed ? "protection.unconfirm" : "protection.confirm")}
        isBusy={isSaving}
        onPress={toggleConfirmation}
      />
      {hasFailed && <Banner tone="error" message={t("protection.confirmFailed")} />}
    </View>
  )
})

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
})
