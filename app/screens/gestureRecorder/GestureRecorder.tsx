import { type ReactNode, useState } from "react"
import { StyleSheet, View } from "react-native"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { createRecording, type GestureKind, getGestureKind } from "@core/gesture/enrollment"
import { addSample, isRecordingComplete, type RecorderState } from "@core/gesture/recorder"
import { ButtonRow, Screen } from "@/components/base"
import { DrawingLayout } from "@/components/gesture/DrawingLayout"
import { GestureNameSheet } from "@/components/gesture/GestureNameSheet"
import { useSaveAction } from "@/components/storage/useSaveAction"
import { useRootStore } from "@/models/useRootStore"
import { useDiscardGuard } from "@/navigators/useDiscardGuard"
import { spacing } from "@/theme"
import { useContentSize } from "@/utils/useContentSize"
import { useIsTextLarge } from "@/utils/useIsTextLarge"

import { DoneButton } from "./DoneButton"
import { DrawingFeedback } from "./DrawingFeedback"
import { KindSelector } from "./KindSelector"
import { RecorderPad } from "./RecorderPad"
import { SampleProgress } from "./SampleProgress"
import { UndoButton } from "./UndoButton"
import { useRecorder } from "./useRecorder"

type GestureRecorderProps = {
  header: ReactNode
  /** The gesture whose samples the recording replaces. */
  gestureId?: string
  initialKind?: GestureKind
  /** It is left out when the pad needs the height. */
  headline?: ReactNode
  /** When the pad needs the height, they replace Clear and Done until something is drawn. */
  skipButtons?: ReactNode
  /** Replaces `header` while `skipButtons` are hidden. */
  headerWithSkip?: ReactNode
  successMessage?: string
  onSaved: () => void
}

/** A whole screen that records a gesture and saves it. */
export const GestureRecorder = observer(function GestureRecorder({
  header,
  gestureId,
  initialKind = "single",
  headline,
  skipButtons,
  headerWithSkip = header,
  successMessage,
  onSaved,
}: GestureRecorderProps) {
  const { t } = useTranslation()
  const { gestureStore } = useRootStore().lock
  const isTextLarge = useIsTextLarge()
  const hasSpareHeight = useContentSize().isTall && !isTextLarge
  const existingGesture = gestureStore.findGesture(gestureId)
  const recorder = useRecorder(existingGesture ? getGestureKind(existingGesture) : initialKind)
  const { state } = recorder
  const isEmpty = state.drawing === null && state.samples.length === 0
  // An error follows Done, and a second tap must not reach a skip button in its position.
  const isUntouched = isEmpty && state.error === null
  const { discardSheet, allowExit } = useDiscardGuard(!isEmpty)
  const [isNameSheetOpen, setIsNameSheetOpen] = useState(false)
  const [submittedName, setSubmittedName] = useState<string | null>(null)

  const [saveGesture, isSaving] = useSaveAction({
    save(name: string, completeState: RecorderState) {
      const recording = createRecording(completeState.kind, completeState.samples)
      if (existingGesture) return gestureStore.updateGesture(existingGesture.id, recording)
      return gestureStore.addGesture(name, recording)
    },
    successMessage,
    onSaved() {
      allowExit()
      onSaved()
    },
  })

  /** A name tells gestures apart, so the first one needs none. */
  function startSave(completeState: RecorderState): void {
    if (existingGesture) void saveGesture(existingGesture.name, completeState)
    else if (gestureStore.gestures.length > 0) setIsNameSheetOpen(true)
    else void saveGesture(createDefaultName(), completeState)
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

  function renderFooter(): ReactNode {
    if (skipButtons && isUntouched && !hasSpareHeight) return skipButtons
    return (
      <View style={styles.footer}>
        <ButtonRow>
          <UndoButton recorder={recorder} />
          <DoneButton recorder={recorder} isSaving={isSaving} onPress={handleDone} />
        </ButtonRow>
        {hasSpareHeight && skipButtons}
      </View>
    )
  }

  return (
    <Screen header={isUntouched || hasSpareHeight ? header : headerWithSkip} isScrollable={false}>
      <DrawingLayout
        top={
          <>
            {hasSpareHeight && headline}
            <KindSelector recorder={recorder} />
            <SampleProgress state={state} />
          </>
        }
        pad={<RecorderPad recorder={recorder} />}
        bottom={<DrawingFeedback state={state} />}
        footer={renderFooter()}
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

const styles = StyleSheet.create({
  footer: { gap: spacing.xxs },
})
