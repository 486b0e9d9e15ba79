import { useState } from "react"
import { StatusBar } from "react-native"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { LockFooter } from "@/components/lock/LockFooter"
import { LockPreview } from "@/components/lock/LockPreview"
import { UnlockTransition } from "@/components/lock/UnlockTransition"
import { useRootStore } from "@/models/useRootStore"
import type { ScreenProps } from "@/navigators/routes"

/** Closing the preview plays the unlock sound and animation. */
export const LockPreviewScreen = observer(function LockPreviewScreen({
  navigation,
}: ScreenProps<"LockPreview">) {
  const { t } = useTranslation()
  const { appearanceSettings, soundStore } = useRootStore().appearance
  const [isExiting, setIsExiting] = useState(false)

  function closePreview(): void {
    void soundStore.playEventSound("unlock")
    setIsExiting(true)
  }

  return (
    <UnlockTransition
      animation={appearanceSettings.value.animation}
      isExiting={isExiting}
      onExited={navigation.goBack}
    >
      <StatusBar barStyle="light-content" />
      <LockPreview
        footer={
          <LockFooter
            link={{ label: t("appearance.closePreview"), onPress: closePreview }}
            onOpenShortcut={closePreview}
          />
        }
      />
    </UnlockTransition>
  )
})
