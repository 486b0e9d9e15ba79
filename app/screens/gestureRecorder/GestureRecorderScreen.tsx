import { useState } from "react"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { createRecording, getGestureKind } from "@core/gesture/enrollment"
import {
  addSample,
  findDrawingProblem,
  isRecordingComplete,
  type RecorderState,
} from "@core/gesture/recorder"
import { Button, ButtonRow, Header, Screen } from "@/components/base"
import { DrawingLayout } from "@/components/gesture/DrawingLayout"
import { GestureNameSheet } from "@/components/gesture/GestureNameSheet"
import { useSaveAction } from "@/components/storage/useSaveAction"
import { useRootStore } from "@/models/useRootStore"
import type { ScreenProps } from "@/navigators/routes"
import { useDiscardGuard } from "@/navigators/useDiscardGuard"
import { useUnlockModeSetup } from "@/navigators/useUnlockModeSetup"

import { DrawingFeedback } from "./DrawingFeedback"
import { KindSelector } from "./KindSelector"
import { RecorderPad } from "./RecorderPad"
import { SampleProgress } from "./SampleProgress"
import { UndoButton } from "./UndoButton"
import { useRecorder } from "./useRecorder"

export const GestureRecorderScreen = observer(function GestureRecorderScreen({
  navigation,
  route,
}: ScreenProps<"GestureRecorder">) {
  const { t } = useTranslation()
  const { gestureStore } = useRootStore().lock
  const { gestureId, targetMode, kind = "single" } = route.params
  const existingGesture = gestureStore.findGesture(gestureId)
  const recorder = useRecorder(existingGesture ? getGestureKind(existingGesture) : kind)
  const { state } = recorder
  const hasDrawing = state.drawing !== null
  const { discardSheet, allowExit } = useDiscardGuard(hasDrawing || state.samples.length > 0)
  const setUpUnlockMode = useUnlockModeSetup()
  const [isNameSheetOpen, setIsNameSheetOpen] = useState(false)
  const [submittedName, setSubmittedName] = useState<string | null>(null)

  function exitRecorder(): void {
    allowExit()
    if (targetMode) setUpUnlockMode(targetMode)
    else navigation.goBack()
  }

  const [saveGesture, isSaving] = useSaveAction({
    save(name: string, completeState: RecorderState) {
      const recording = createRecording(completeState.kind, completeState.samples)
      if (existingGesture) return gestureStore.updateGesture(existingGesture.id, recording)
      return gestureStore.addGesture(name, recording)
    },
    successMessage: t("recorder.saved"),
    onSaved: exitRecorder,
  })

  function startSave(completeState: RecorderState): void {
    if (existingGesture) void saveGesture(existingGesture.name, completeState)
    else setIsNameSheetOpen(true)
  }

  /** Keeps `name` for another try, because the save can fail. */
  function submitName(name: string): void {
    setSubmittedName(name)
    void saveGesture(name, state)
  }

  function handleDone(): void {
    const otherGestures = gestureStore.gestures.filter(({ id }) => id !== gestureId)
    const nextState = recorder.updateState((current) => addSample(current, otherGestures))
    if (isRecordingComplete(nextState)) startSave(nextState)
  }

  function createDefaultName(): string {
    for (let number = gestureStore.gestures.length + 1; ; number++) {
      const name = t("recorder.defaultName", { number })
      if (!gestureStore.isNameInUse(name)) return name
    }
  }

  const header = (
    <Header title={t(existingGesture ? "recorder.reRecordTitle" : "recorder.title")}>
      {gestureStore.gestures.length > 0 && (
        <Button
          variant="plain"
          label={t("gestureTest.shortTitle")}
          onPress={() => navigation.navigate("GestureTest")}
        />
      )}
    </Header>
  )

  const buttons = (
    <ButtonRow>
      <UndoButton recorder={recorder} />
      {isRecordingComplete(state) ? (
        <Button label={t("common.save")} isBusy={isSaving} onPress={() => startSave(state)} />
      ) : (
        <Button
          label={t("recorder.done")}
          isDisabled={!hasDrawing || findDrawingProblem(state) !== null}
          onPress={handleDone}
        />
      )}
    </ButtonRow>
  )

  return (
    <Screen header={header} isScrollable={false}>
      <DrawingLayout
        top={
          <>
            <KindSelector recorder={recorder} />
            <SampleProgress state={state} />
          </>
        }
        pad={<RecorderPad recorder={recorder} />}
        bottom={<DrawingFeedback recorder={recorder} />}
        footer={buttons}
      />
      {isNameSheetOpen && (
        <GestureNameSheet
          title={t("recorder.nameTitle")}
          initialValue={submittedName ?? createDefaultName()}
          onSave={submitName}
          onClose={() => setIsNameSheetOpen(false)}
        />
      )}
      {discardSheet}
    </Screen>
  )
})
