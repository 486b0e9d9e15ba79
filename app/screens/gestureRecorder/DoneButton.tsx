import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { changeKind, findDrawingProblem, isRecordingComplete } from "@core/gesture/recorder"
import { Button } from "@/components/base"

import type { Recorder } from "./useRecorder"

type DoneButtonProps = { recorder: Recorder; isSaving: boolean; onPress: () => void }

/** Accepts the drawing or, when it has too many strokes, switches to the kind that allows them. */
export function DoneButton({ recorder, isSaving, onPress }: DoneButtonProps): ReactNode {
  const { t } = useTranslation()
  const { state, updateState } = recorder
  const problem = findDrawingProblem(state)
  if (problem === "multipleStrokes") {
    return (
      <Button
        label={t("recorder.changeKind")}
        onPress={() => updateState((current) => changeKind(current, "multi"))}
      />
    )
  }
  if (isRecordingComplete(state)) {
    return <Button label={t("common.save")} isBusy={isSaving} onPress={onPress} />
  }
  return (
    <Button
      label={t("recorder.done")}
      isDisabled={state.drawing === null || problem !== null}
      onPress={onPress}
    />
  )
}
