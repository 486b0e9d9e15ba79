import { useState } from "react"
import { View } from "react-native"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { type Drawing, MAX_STROKE_COUNT, STROKE_MODES } from "@core/gesture/drawing"
import { Button, ButtonRow, Header, Screen, SegmentedControl } from "@/components/base"
import { DrawingLayout } from "@/components/gesture/DrawingLayout"
import { DrawingPad } from "@/components/gesture/DrawingPad"
import { GestureNameSheet } from "@/components/gesture/GestureNameSheet"
import { useSaveAction } from "@/components/storage/useSaveAction"
import { useRootStore } from "@/models/useRootStore"
import type { ScreenProps } from "@/navigators/routes"
import { useDiscardGuard } from "@/navigators/useDiscardGuard"
import { useUnlockModeSetup } from "@/navigators/useUnlockModeSetup"

import { SampleProgress } from "./SampleProgress"
import { StrengthMeter } from "./StrengthMeter"
import { useRecorder } from "./useRecorder"

export const GestureRecorderScreen = observer(function GestureRecorderScreen({
  navigation,
  route,
}: ScreenProps<"GestureRecorder">) {
  const { t } = useTranslation()
  const { gestureStore } = useRootStore().lock
  const { gestureId, targetMode } = route.params
  const existingGesture = gestureStore.findGesture(gestureId)
  const recorder = useRecorder(existingGesture?.strokeMode ?? "single")
  const { strokeMode, samples, drawing, error, isComplete } = recorder
  const { discardSheet, allowExit } = useDiscardGuard(samples.length > 0)
  const setUpUnlockMode = useUnlockModeSetup()
  const [isNameSheetOpen, setIsNameSheetOpen] = useState(false)

  function exitRecorder(): void {
    allowExit()
    if (targetMode) setUpUnlockMode(targetMode)
    else navigation.goBack()
  }

  const [saveGesture, isSaving] = useSaveAction({
    save(name: string, completeSamples: Drawing[]) {
      const recording = { strokeMode, samples: completeSamples }
      if (existingGesture) return gestureStore.updateGesture(existingGesture.id, recording)
      return gestureStore.addGesture(name, recording)
    },
    successMessage: t("recorder.saved"),
    onSaved: exitRecorder,
  })

  function startSave(completeSamples: Drawing[]): void {
    if (existingGesture) void saveGesture(existingGesture.name, completeSamples)
    else setIsNameSheetOpen(true)
  }

  function handleDone(): void {
    const completeSamples = recorder.addSample()
    if (completeSamples) startSave(completeSamples)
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
      {drawing === null && samples.length > 0 ? (
        <Button variant="outlined" label={t("recorder.undo")} onPress={recorder.removeLastSample} />
      ) : (
        <Button
          variant="outlined"
          label={t("common.clear")}
          isDisabled={!drawing}
          onPress={recorder.clearCanvas}
        />
      )}
      {isComplete ? (
        <Button label={t("common.save")} isBusy={isSaving} onPress={() => startSave(samples)} />
      ) : (
        <Button label={t("recorder.done")} isDisabled={!drawing} onPress={handleDone} />
      )}
    </ButtonRow>
  )

  return (
    <Screen header={header} isScrollable={false}>
      <DrawingLayout
        top={
          <>
            <SegmentedControl
              label={t("recorder.strokeMode")}
              options={STROKE_MODES}
              value={strokeMode}
              getOptionLabel={(mode) => t(`gestures.strokeMode.${mode}`)}
              onSelect={recorder.selectStrokeMode}
            />
            <SampleProgress samples={samples} />
          </>
        }
        pad={
          <DrawingPad
            testID="recorder-canvas"
            canvasInput={recorder.canvasInput}
            placeholder={t(`recorder.placeholder.${isComplete ? "complete" : strokeMode}`)}
            error={error && t(`recorder.error.${error}`, { maxStrokeCount: MAX_STROKE_COUNT })}
          />
        }
        bottom={
          <View>
            <StrengthMeter drawing={drawing ?? samples.at(-1)} />
            {buttons}
          </View>
        }
      />
      {isNameSheetOpen && (
        <GestureNameSheet
          title={t("recorder.nameTitle")}
          initialValue={t("recorder.defaultName", { number: gestureStore.gestures.length + 1 })}
          onSave={(name) => saveGesture(name, samples)}
          onClose={() => setIsNameSheetOpen(false)}
        />
      )}
      {discardSheet}
    </Screen>
  )
})
