import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components/base"
import { useRootStore } from "@/models/helpers/useRootStore"
import { getKeyCategory } from "@/models/persistence/storageKeys"

export const StorageBanners = observer(function StorageBanners() {
  const { t } = useTranslation()
  const { storageStatusStore } = useRootStore()
  const { failedFlushCount, protectedKeys, unacknowledgedKeys } = storageStatusStore

  function formatCategories(keys: string[]): string {
    const categories = new Set(keys.flatMap((key) => getKeyCategory(key) ?? []))
    return [...categories].map((category) => t(`storage.category.${category}`)).join(", ")
  }

  return (
    <>
      {failedFlushCount > 0 && (
        <Banner
          tone="error"
          title={t("storage.writeFailedTitle")}
          message={t("storage.writeFailedMessage")}
          actions={[
            { label: t("common.tryAgain"), onPress: () => storageStatusStore.flushWrites() },
          ]}
        />
      )}
      {protectedKeys.length > 0 && (
        <Banner
          tone="error"
          title={t("storage.unreadableTitle")}
          message={t("storage.protected", { names: formatCategories(protectedKeys) })}
        />
      )}
      {unacknowledgedKeys.length > 0 && (
        <Banner
          tone="error"
          title={t("storage.unreadableTitle")}
          message={t("storage.quarantined", { names: formatCategories(unacknowledgedKeys) })}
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
