import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import type { MakerStep } from "@core/protection/makers"
import { Button, showToast } from "@/components/base"
import { useRootStore } from "@/models/useRootStore"
import { logError } from "@/utils/logger"
import { useAsyncAction } from "@/utils/useAsyncAction"

type ConfirmationButtonProps = { step: MakerStep; onSettled: () => void }

/** Records or withdraws the owner's confirmation that `step` is done. */
export const ConfirmationButton = observer(function ConfirmationButton({
  step,
  onSettled,
}: ConfirmationButtonProps) {
  const { t } = useTranslation()
  const { protectionStore } = useRootStore().lock
  const isConfirmed = protectionStore.confirmedSteps.includes(step)

  const [toggleConfirmation, isSaving] = useAsyncAction(async () => {
    try {
      await protectionStore.saveConfirmation(step, !isConfirmed)
    } catch (error) {
      logError("Saving a maker step's confirmation", error)
      showToast("error", t("storage.writeFailedToast"))
    }
    onSettled()
  })

  return (
    <Button
      variant="outlined"
      label={t(isConfirmed ? "protection.unconfirm" : "protection.confirm")}
      isBusy={isSaving}
      onPress={toggleConfirmation}
    />
  )
})
