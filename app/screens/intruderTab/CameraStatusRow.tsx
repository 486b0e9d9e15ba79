import { useState } from "react"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/base"
import { useRootStore } from "@/models/useRootStore"
import { useStackNavigation } from "@/navigators/useStackNavigation"

import { type Status, StatusRow } from "./StatusRow"
import { TestPhotoSheet } from "./TestPhotoSheet"

export const CameraStatusRow = observer(function CameraStatusRow() {
  const { t } = useTranslation()
  const { cameraStore, intruderSettings } = useRootStore().intruder
  const { permissionStore } = useRootStore().lock
  const navigation = useStackNavigation()
  const [isTestPhotoOpen, setIsTestPhotoOpen] = useState(false)

  function getStatus(): Status {
    if (!intruderSettings.value.enabled) {
      return {
        badge: { label: t("intruderStatus.camera.off") },
        message: t("intruderStatus.camera.offMessage"),
      }
    }
    if (!permissionStore.isGranted("camera")) {
      return {
        badge: { tone: "warning", label: t("intruderStatus.camera.notAllowed") },
        message: t("intruderStatus.camera.notAllowedMessage"),
        action: (
          <Button
            label={t("intruderStatus.camera.allow")}
            onPress={() => navigation.navigate("Permission", { permission: "camera" })}
          />
        ),
      }
    }
    if (cameraStore.lastFailure) {
      return {
        badge: { tone: "error", label: t("intruderStatus.notWorking") },
        message: t("intruderStatus.camera.failedMessage", {
          reason: t(`intruder.photoFailure.${cameraStore.lastFailure}`),
        }),
        action: (
          <Button
            label={t("intruderStatus.camera.test")}
            onPress={() => setIsTestPhotoOpen(true)}
          />
        ),
      }
    }
    return { badge: { tone: "primary", icon: "check", label: t("intruderStatus.camera.ready") } }
  }

  return (
    <>
      <StatusRow icon="camera" label={t("intruderStatus.camera.label")} {...getStatus()} />
      {isTestPhotoOpen && <TestPhotoSheet onClose={() => setIsTestPhotoOpen(false)} />}
    </>
  )
})
