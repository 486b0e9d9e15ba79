import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { clearDrawing, createRecorderState, removeLastSample } from "@core/gesture/recorder"
import { Button } from "@/components/base"

import type { Recorder } from "./useRecorder"

/** Removes the drawing on the canvas or, when there is none, recorded samples. */
export function UndoButton({ recorder }: { recorder: Recorder }): ReactNode {
  const { t } = useTranslation()
  const { state, updateState } = recorder
  if (state.drawing || state.samples.length === 0) {
    return (
      <Button
        variant="outlined"
        label={t("common.clear")}
        isDisabled={!state.drawing}
        onPress={() => updateState(clearDrawing)}
      />
    )
  }
  if (state.differingSample) {
    return (
      <Button
        variant="outlined"
        label={t("recorder.restart")}
        onPress={() => updateState(({ kind }) => createRecorderState(kind))}
      />
    )
  }
  return (
    <Button
      variant="outlined"
      label={t("recorder.undo")}
      onPress={() => updateState(removeLastSample)}
    />
  )
}
