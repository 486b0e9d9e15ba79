import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { GestureCanvas } from "@/components/gesture/GestureCanvas"
import { LockLayout } from "@/components/lock/LockLayout"
import { LockPrompt } from "@/components/lock/LockPrompt"
import { useRejectionFeedback } from "@/components/lock/useRejectionFeedback"
import { useRootStore } from "@/models/useRootStore"
import { wallpaperColors } from "@/theme"

import { useLockCanvas } from "./useLockCanvas"

export const GestureEntry = observer(function GestureEntry() {
  const { t } = useTranslation()
  const { appearanceSettings } = useRootStore().appearance
  const { rejection } = useRootStore().lock.unlockStore
  const shakeStyle = useRejectionFeedback("gesture", t("lock.wrongGesture"))
  const canvasInput = useLockCanvas()
  const { trailWidth } = appearanceSettings.value
  // The stored trail may be invisible, so the default one is not shown before it has loaded.
  const trailColor = appearanceSettings.isLoaded ? appearanceSettings.value.trailColor : null

  return (
    <GestureCanvas
      {...canvasInput}
      testID="lock-canvas"
      trailColor={trailColor !== null && rejection ? wallpaperColors.error : trailColor}
      trailWidth={trailWidth}
      trailStyle={shakeStyle}
    >
      <LockLayout
        content="gesture"
        prompt={
          <LockPrompt
            text={t(rejection ? "lock.wrongGesture" : "lock.drawPrompt")}
            shakeStyle={shakeStyle}
          />
        }
      />
    </GestureCanvas>
  )
})
