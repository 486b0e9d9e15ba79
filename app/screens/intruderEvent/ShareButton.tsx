import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import type { IntruderEvent } from "@core/intruder/intruderEvent"
import { IconButton, runWithErrorToast } from "@/components/base"
import { useRootStore } from "@/models/useRootStore"
import { useAsyncAction } from "@/utils/useAsyncAction"

export function ShareButton({ event }: { event: IntruderEvent }): ReactNode {
  const { t } = useTranslation()
  const { sharingStore } = useRootStore().intruder
  const [shareEvent] = useAsyncAction(async () => {
    await runWithErrorToast("Sharing an intruder event", t("intruderRecord.shareFailed"), () =>
      sharingStore.shareEvent(event)
    )
  })

  return <IconButton icon="shareNetwork" label={t("intruderRecord.share")} onPress={shareEvent} />
}
