import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"

import type { IntruderEvent } from "@core/intruder/intruderEvent"
import { Button, Text } from "@/components/base"
import { useRootStore } from "@/models/useRootStore"
import { logError } from "@/utils/logger"
import { useAsyncAction } from "@/utils/useAsyncAction"

type ThatWasMeButtonProps = { event: IntruderEvent; onDeleted: () => void }

/** Deletes an event that the owner's own failures caused. */
export function ThatWasMeButton({ event, onDeleted }: ThatWasMeButtonProps): ReactNode {
  const { t } = useTranslation()
  const { intruderLogStore } = useRootStore().intruder
  const [hasFailed, setHasFailed] = useState(false)
  const [deleteEvent, isDeleting] = useAsyncAction(async () => {
    try {
      await intruderLogStore.deleteEvents([event])
      onDeleted()
    } catch (error) {
      logError("Deleting the owner's own event", error)
      setHasFailed(true)
    }
  })

  return (
    <>
      {hasFailed && (
        <Text role="alert" variant="secondary" color="error" isCentered>
          {t("intruderRecord.deleteFailed")}
        </Text>
      )}
      <Button
        variant="plain"
        icon="trash"
        label={t("intruder.thatWasMe")}
        isBusy={isDeleting}
        onPress={deleteEvent}
      />
    </>
  )
}
