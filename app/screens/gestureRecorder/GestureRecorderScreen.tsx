import { observer } from "mobx-react-lite"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Button, Header, IconButton } from "@/components/base"
import { useRootStore } from "@/models/useRootStore"
import type { ScreenProps } from "@/navigators/routes"
import { useUnlockModeSetup } from "@/navigators/useUnlockModeSetup"
import { useIsTextLarge } from "@/utils/useIsTextLarge"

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
        <TestButton onPress={() => navigation.navigate("GestureTest")} />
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

/** At large text sizes it is an icon, which leaves the header's width to the title. */
function TestButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation()
  const label = t("gestureTest.shortTitle")
  if (useIsTextLarge()) return <IconButton icon="handTap" label={label} onPress={onPress} />
  return <Button variant="plain" label={label} onPress={onPress} />
}
