import { useLayoutEffect, useState } from "react"
import { StyleSheet } from "react-native"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { Touchable } from "@/components/base"
import { CloseButton } from "@/components/lock/CloseButton"
import { LockPreview } from "@/components/lock/LockPreview"
import { UnlockTransition } from "@/components/lock/UnlockTransition"
import { useRootStore } from "@/models/useRootStore"
import type { ScreenProps } from "@/navigators/routes"

/** A tap anywhere closes the preview, with the unlock sound and animation. */
export const LockPreviewScreen = observer(function LockPreviewScreen({
  navigation,
}: ScreenProps<"LockPreview">) {
  const { t } = useTranslation()
  const { appearanceSettings, soundStore } = useRootStore().appearance
  const { orientationLock } = useRootStore().lock.lockSettings.value
  const [isExiting, setIsExiting] = useState(false)

  useLayoutEffect(() => {
    if (orientationLock) navigation.setOptions({ orientation: "portrait_up" })
  }, [navigation, orientationLock])

  function closePreview(): void {
    if (isExiting) return
    void soundStore.playEventSound("unlock")
    setIsExiting(true)
  }

  return (
    <UnlockTransition
      animation={appearanceSettings.value.animation}
      isExiting={isExiting}
      onExited={navigation.goBack}
    >
      <LockPreview>
        <Touchable
          testID="preview-surface"
          aria-hidden
          tabIndex={-1}
          onPress={closePreview}
          style={StyleSheet.absoluteFill}
        />
        <CloseButton label={t("appearance.closePreview")} onPress={closePreview} />
      </LockPreview>
    </UnlockTransition>
  )
})
