import type { TFunction } from "i18next"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { MAX_STROKE_COUNT } from "@core/gesture/drawing"
import { isRecordingComplete, type RecorderState } from "@core/gesture/recorder"
import { DrawingPad, type PadError } from "@/components/gesture/DrawingPad"

import type { Recorder } from "./useRecorder"

export function RecorderPad({ recorder }: { recorder: Recorder }): ReactNode {
  const { t } = useTranslation()
  const { state, canvasInput } = recorder
  return (
    <DrawingPad
      testID="recorder-canvas"
      canvasInput={canvasInput}
      placeholder={formatPlaceholder(state, t)}
      error={formatError(state, t)}
    />
  )
}

function formatPlaceholder(state: RecorderState, t: TFunction): string {
  if (isRecordingComplete(state)) return t("recorder.placeholder.complete")
  const isRepeatedSignature = state.kind === "signature" && state.samples.length > 0
  return t(`recorder.placeholder.${isRepeatedSignature ? "repeatedSignature" : state.kind}`)
}

function formatError({ error, differingSample }: RecorderState, t: TFunction): PadError | null {
  if (error?.type === "conflict") {
    const { relation, gesture } = error.conflict
    return {
      title: t("recorder.conflict.title", { name: gesture.name }),
      message: t(`recorder.conflict.${relation}`),
    }
  }
  if (error) {
    return { title: t(`recorder.error.${error.type}`, { maxStrokeCount: MAX_STROKE_COUNT }) }
  }
  return (
    differingSample && {
      title: t("recorder.differing.title", { number: differingSample.index + 1 }),
      message: t(`recorder.differing.${differingSample.failedCheck}`),
    }
  )
}
