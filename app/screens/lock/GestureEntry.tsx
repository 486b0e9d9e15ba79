import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { GestureCanvas } from "@/components/gesture/GestureCanvas"
import { LockLayout } from "@/components/lock/LockLayout"
import { LockPrompt } from "@/components/lock/LockPrompt"
import { useRejectionFeedback } from "@/components/lock/useRejectionFeedback"
import { useTrailColor } from "@/components/lock/useTrailColor"
import { useRootStore } from "@/models/useRootStore"

import { LockoutWarningPill } from "./LockoutWarningPill"
import { useLockCanvas } from "./useLockCanvas"

export const GestureEntry = observer(function GestureEntry() {
  const { t } = useTranslation()
  const { appearanceSettings } = useRootStore().appearance
  const { rejection } = useRootStore().lock.unlockStore
  const shakeStyle = useRejectionFeedback("gesture", t("lock.wrongGesture"))
  const canvasInput = useLockCanvas()
  const { trailWidth } = appearanceSettings.value
  const trailColor = useTrailColor(rejection !== null)

  return (
    <GestureCanvas
      {...canvasInput}
      testID="lock-canvas"
      trailColor={trailColor}
      trailWidth={trailWidth}
      trailStyle={shakeStyle}
    >
      <LockLayout
        content="gesture"
        warning={<LockoutWarningPill />}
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
