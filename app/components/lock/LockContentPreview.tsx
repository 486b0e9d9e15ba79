import { StyleSheet, View } from "react-native"
import { observer } from "mobx-react-lite"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { useRootStore } from "@/models/useRootStore"

import { InertContext } from "../base/InertContext"
import type { PinEntry } from "../keypad/Keypad"
import { KeypadPanel } from "./KeypadPanel"
import { LockLayout } from "./LockLayout"
import { LockPrompt } from "./LockPrompt"

const EMPTY_ENTRY: PinEntry = {
  digitCount: 0,
  appendDigit: () => undefined,
  deleteDigit: () => undefined,
  submitPin: () => undefined,
}

/** The lock's own layout in the current unlock mode, without input. `drawing` fills the free area. */
export const LockContentPreview = observer(function LockContentPreview({
  drawing,
}: {
  drawing?: ReactNode
}) {
  const { t } = useTranslation()
  const { lockStore } = useRootStore().lock
  return (
    <View style={styles.preview}>
      <InertContext value>
        {lockStore.activeMethods.at(0) === "timePin" ? (
          <LockLayout content="timePin">
            <KeypadPanel prompt={t("lock.enterPin")} entry={EMPTY_ENTRY} />
          </LockLayout>
        ) : (
          <LockLayout content="gesture" prompt={<LockPrompt text={t("lock.drawPrompt")} />}>
            {drawing}
          </LockLayout>
        )}
      </InertContext>
    </View>
  )
})

const styles = StyleSheet.create({
  preview: { position: "absolute", inset: 0, pointerEvents: "none" },
})
