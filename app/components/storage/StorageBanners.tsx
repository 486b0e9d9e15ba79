import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components/base"
import { getKeyKind } from "@/models/persistence/storageKeys"
import { useRootStore } from "@/models/useRootStore"
import { formatList } from "@/utils/formatList"

export const StorageBanners = observer(function StorageBanners() {
  const { t } = useTranslation()
  const { storageStatusStore } = useRootStore()
  const { hasUnsavedChanges, unacknowledgedKeys } = storageStatusStore
  const unreadKeys = storageStatusStore.getProtectedKeys("readFailed")
  const newerKeys = storageStatusStore.getProtectedKeys("newerFormat")

  function formatKinds(keys: string[]): string {
    const kinds = keys.flatMap((key) => getKeyKind(key) ?? [])
    return formatList([...new Set(kinds.map((kind) => t(`storage.kind.${kind}`)))])
  }

  return (
    <>
      {hasUnsavedChanges && (
        <Banner
          tone="error"
          title={t("storage.writeFailedTitle")}
          message={t("storage.writeFailedMessage")}
          actions={[
            { label: t("common.tryAgain"), onPress: () => storageStatusStore.flushWrites() },
          ]}
        />
      )}
      {newerKeys.length > 0 && (
        <Banner
          tone="error"
          title={t("storage.newerFormatTitle")}
          message={t("storage.newerFormat", { names: formatKinds(newerKeys) })}
        />
      )}
      {unreadKeys.length > 0 && (
        <Banner
          tone="error"
          title={t("storage.unreadableTitle")}
          message={t("storage.protected", { names: formatKinds(unreadKeys) })}
        />
      )}
      {unacknowledgedKeys.length > 0 && (
        <Banner
          tone="error"
          title={t("storage.unreadableTitle")}
          message={t("storage.quarantined", { names: formatKinds(unacknowledgedKeys) })}
          actions={[
            {
              label: t("common.dismiss"),
              onPress: () => storageStatusStore.acknowledgeQuarantinedKeys(),
            },
          ]}
        />
      )}
    </>
  )
})
