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
  const { gestureStore } = useRootStore().lock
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
        bottom={<ResultBanner result={result} />}
      />
    </Screen>
  )
})

function ResultBanner({ result }: { result: GestureResult }): ReactNode {
  const { t } = useTranslation()
  switch (result.kind) {
    case "ignored":
      return (
        <Banner
          tone="primary"
          title={t("gestureTest.idleTitle")}
          message={t("gestureTest.idleMessage")}
        />
      )
    case "mismatch":
      return (
        <Banner
          tone="error"
          title={t("gestureTest.mismatchTitle")}
          message={t("gestureTest.mismatchMessage")}
        />
      )
    case "match":
      return (
        <Banner
          tone="primary"
          icon="checkCircle"
          title={t("gestureTest.matchTitle", { name: result.gesture.name })}
          message={t("gestureTest.matchMessage")}
        />
      )
  }
}
