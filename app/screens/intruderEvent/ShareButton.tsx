import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import type { IntruderEvent } from "@core/intruder/intruderEvent"
import { IconButton, showToast } from "@/components/base"
import { useRootStore } from "@/models/useRootStore"
import { logError } from "@/utils/logger"
import { useAsyncAction } from "@/utils/useAsyncAction"

export function ShareButton({ event }: { event: IntruderEvent }): ReactNode {
  const { t } = useTranslation()
  const { sharingStore } = useRootStore().intruder
  const [shareEvent] = useAsyncAction(async () => {
    try {
      await sharingStore.shareEvent(event)
    } catch (error) {
      logError("Sharing an intruder event", error)
      showToast("error", t("intruderRecord.shareFailed"))
    }
  })

  return <IconButton icon="shareNetwork" label={t("intruderRecord.share")} onPress={shareEvent} />
}
