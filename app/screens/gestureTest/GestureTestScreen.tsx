import { type ReactNode, useState } from "react"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import type { GestureResult } from "@core/gesture/gestureAttempt"
import { Banner, Header, Screen } from "@/components/base"
import { DrawingLayout } from "@/components/gesture/DrawingLayout"
import { DrawingPad } from "@/components/gesture/DrawingPad"
import { useRootStore } from "@/models/useRootStore"

import { useGestureTest } from "./useGestureTest"

export const GestureTestScreen = observer(function GestureTestScreen() {
  const { t } = useTranslation()
  const { gestureStore, lockStore } = useRootStore().lock
  const [result, setResult] = useState<GestureResult>({ kind: "ignored" })
  const { canvasInput, isMismatchShown } = useGestureTest(gestureStore.gestures, setResult)

  return (
    <Screen header={<Header title={t("gestureTest.title")} />} isScrollable={false}>
      <DrawingLayout
        pad={
          <DrawingPad
            testID="test-canvas"
            canvasInput={canvasInput}
            placeholder={t("gestureTest.placeholder")}
            tone={isMismatchShown ? "error" : "primary"}
          />
        }
        bottom={
          <ResultBanner
            result={result}
            areGesturesInUse={lockStore.activeMethods.includes("gesture")}
          />
        }
      />
    </Screen>
  )
})

type ResultBannerProps = { result: GestureResult; areGesturesInUse: boolean }

function ResultBanner({ result, areGesturesInUse }: ResultBannerProps): ReactNode {
  const { t } = useTranslation()
  const tone = areGesturesInUse ? "primary" : "warning"
  switch (result.kind) {
    case "ignored":
      return (
        <Banner
          tone={tone}
          title={t("gestureTest.idleTitle")}
          message={t(areGesturesInUse ? "gestureTest.idleMessage" : "gestureTest.notInUse")}
        />
      )
    case "mismatch":
      return (
        <Banner
          tone="error"
          title={t("gestureTest.mismatchTitle")}
          message={
            result.failedSignature
              ? t("gestureTest.motionMismatch", { name: result.failedSignature.name })
              : t("gestureTest.shapeMismatch")
          }
        />
      )
    case "match":
      return (
        <Banner
          tone={tone}
          icon="checkCircle"
          title={t("gestureTest.matchTitle", { name: result.gesture.name })}
          message={t(areGesturesInUse ? "gestureTest.matchMessage" : "gestureTest.notInUse")}
        />
      )
  }
}
