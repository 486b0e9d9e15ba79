import { useState } from "react"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { findConflict } from "@core/gesture/conflicts"
import { ConfirmSheet, runWithErrorToast, Sheet } from "@/components/base"
import { GestureNameSheet } from "@/components/gesture/GestureNameSheet"
import { Row } from "@/components/settings"
import type { Gesture } from "@/models/lock/GestureStore"
import { useRootStore } from "@/models/useRootStore"
import { useStackNavigation } from "@/navigators/useStackNavigation"

type GestureActionsProps = { gesture: Gesture; onLockDisabled: () => void; onClose: () => void }

/** The menu of one gesture, and the sheets that it leads to. */
export const GestureActions = observer(function GestureActions({
  gesture,
  onLockDisabled,
  onClose,
}: GestureActionsProps) {
  const { t } = useTranslation()
  const { gestureStore, lockStore } = useRootStore().lock
  const navigation = useStackNavigation()
  const [sheet, setSheet] = useState<"menu" | "rename" | "delete">("menu")
  const deletionEffect = lockStore.gestureDeletionEffect

  function openRecorder(): void {
    onClose()
    navigation.navigate("GestureRecorder", { gestureId: gesture.id })
  }

  async function renameGesture(name: string): Promise<void> {
    await runWithErrorToast("Renaming a gesture", t("storage.writeFailedToast"), () =>
      gestureStore.updateGesture(gesture.id, { name })
    )
  }

  async function deleteGesture(): Promise<void> {
    const isDeleted = await runWithErrorToast(
      "Deleting a gesture",
      t("gestures.deleteFailed"),
      () => lockStore.deleteGesture(gesture.id)
    )
    if (isDeleted && deletionEffect === "disableLock") onLockDisabled()
  }

  /** Release 1.0.0 allowed several gestures with one shape. */
  function formatDeletionEffect(): string {
    const otherGestures = gestureStore.gestures.filter(({ id }) => id !== gesture.id)
    const conflict = findConflict(gesture.samples[0], otherGestures)
    return conflict && conflict.relation !== "containedIn"
      ? t("gestures.deleteEffect.duplicate", { name: conflict.gesture.name })
      : t(`gestures.deleteEffect.${deletionEffect}`)
  }

  switch (sheet) {
    case "menu":
      return (
        <Sheet title={gesture.name} isPadded={false} onClose={onClose}>
          <Row
            icon="pencilSimple"
            label={t("gestures.rename")}
            onPress={() => setSheet("rename")}
          />
          <Row icon="arrowClockwise" label={t("gestures.reRecord")} onPress={openRecorder} />
          <Row
            icon="trash"
            color="error"
            label={t("common.delete")}
            onPress={() => setSheet("delete")}
          />
        </Sheet>
      )
    case "rename":
      return (
        <GestureNameSheet
          title={t("gestures.renameTitle")}
          initialValue={gesture.name}
          onSave={renameGesture}
          onClose={onClose}
        />
      )
    case "delete":
      return (
        <ConfirmSheet
          title={t("gestures.deleteTitle", { name: gesture.name })}
          message={formatDeletionEffect()}
          confirmLabel={t("common.delete")}
          onConfirm={deleteGesture}
          onClose={onClose}
        />
      )
  }
})
