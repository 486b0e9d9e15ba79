import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { Button, Header } from "@/components/base"
import { useRootStore } from "@/models/useRootStore"
import type { ScreenProps } from "@/navigators/routes"
import { useUnlockModeSetup } from "@/navigators/useUnlockModeSetup"

import { GestureRecorder } from "./GestureRecorder"

export const GestureRecorderScreen = observer(function GestureRecorderScreen({
  navigation,
  route,
}: ScreenProps<"GestureRecorder">) {
  const { t } = useTranslation()
  const { gestureStore } = useRootStore().lock
  const setUpUnlockMode = useUnlockModeSetup()
  const { gestureId, targetMode, kind } = route.params
  const isReplacing = gestureStore.findGesture(gestureId) !== undefined

  function exitRecorder(): void {
    if (targetMode) setUpUnlockMode(targetMode)
    else navigation.goBack()
  }

  const header = (
    <Header title={t(isReplacing ? "recorder.reRecordTitle" : "recorder.title")}>
      {gestureStore.gestures.length > 0 && (
        <Button
          variant="plain"
          label={t("gestureTest.shortTitle")}
          onPress={() => navigation.navigate("GestureTest")}
        />
      )}
    </Header>
  )

  return (
    <GestureRecorder
      header={header}
      gestureId={gestureId}
      initialKind={kind}
      successMessage={t("recorder.saved")}
      onSaved={exitRecorder}
    />
  )
})
