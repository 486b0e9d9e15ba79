import { useState } from "react"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { findConflict } from "@core/gesture/conflicts"
import { ConfirmSheet, Sheet, showToast } from "@/components/base"
import { GestureNameSheet } from "@/components/gesture/GestureNameSheet"
import { Row } from "@/components/settings"
import type { Gesture } from "@/models/lock/GestureStore"
import { useRootStore } from "@/models/useRootStore"
import { useStackNavigation } from "@/navigators/useStackNavigation"
import { logError, logRejection } from "@/utils/logger"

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

  async function deleteGesture(): Promise<void> {
    try {
      await lockStore.deleteGesture(gesture.id)
      if (deletionEffect === "disableLock") onLockDisabled()
    } catch (error) {
      logError("Deleting a gesture", error)
      showToast("error", t("gestures.deleteFailed"))
    }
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
          onSave={(name) =>
            logRejection("Renaming a gesture", gestureStore.updateGesture(gesture.id, { name }))
          }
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
