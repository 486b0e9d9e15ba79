import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components/base"
import { useRootStore } from "@/models/useRootStore"
import { useStackNavigation } from "@/navigators/useStackNavigation"

export const FileErrorBanners = observer(function FileErrorBanners() {
  const { t } = useTranslation()
  const { soundStore, wallpaperStore } = useRootStore().appearance
  const navigation = useStackNavigation()
  const event = soundStore.unplayableEvent
  const label = t("appearance.change")

  return (
    <>
      {wallpaperStore.isImageUnreadable && (
        <Banner
          tone="warning"
          title={t("wallpaper.unreadableTitle")}
          message={t("wallpaper.unreadableMessage")}
          actions={[{ label, onPress: () => navigation.navigate("WallpaperPicker") }]}
        />
      )}
      {event && (
        <Banner
          tone="warning"
          title={t("sounds.unplayableTitle")}
          message={t("sounds.unplayableMessage")}
          actions={[{ label, onPress: () => navigation.navigate("SoundPicker", { event }) }]}
        />
      )}
    </>
  )
})
