import { type ReactNode, useEffect, useState } from "react"
import { useTranslation } from "react-i18next"

import type { IntruderEvent } from "@core/intruder/intruderEvent"
import { computeRemainingMs, type Deadline } from "@core/time/deadline"
import { Button, Text } from "@/components/base"
import { useRootStore } from "@/models/useRootStore"
import { useServices } from "@/services/useServices"
import { maxFontScales } from "@/theme"
import { logError } from "@/utils/logger"
import { useAsyncAction } from "@/utils/useAsyncAction"

type ThatWasMeButtonProps = { event: IntruderEvent; deadline: Deadline; onDeleted: () => void }

/** Deletes an event that the owner's own failures caused. It renders nothing after `deadline`. */
export function ThatWasMeButton({ event, deadline, onDeleted }: ThatWasMeButtonProps): ReactNode {
  const { t } = useTranslation()
  const { intruderLogStore } = useRootStore().intruder
  const { clock } = useServices()
  const [hasExpired, setHasExpired] = useState(false)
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

  useEffect(() => {
    const remainingMs = computeRemainingMs(deadline, clock.getInstant())
    const timer = setTimeout(() => setHasExpired(true), remainingMs)
    return () => clearTimeout(timer)
  }, [clock, deadline])

  if (hasExpired) return null
  return (
    <>
      {hasFailed && (
        <Text
          role="alert"
          variant="secondary"
          color="error"
          isCentered
          maxFontSizeMultiplier={maxFontScales.medium}
        >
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
