import { useRootStore } from "@/models/useRootStore"

type IntruderFeature = "camera" | "email"

/** Returns the enabled features that the Intruder tab reports as failing. Call it in an observer. */
export function useIntruderFailures(): IntruderFeature[] {
  const { cameraStore, intruderSettings, mailAccountStore } = useRootStore().intruder
  const { permissionStore } = useRootStore().lock
  // A missing camera permission has a check of its own.
  const isCameraUsed = intruderSettings.value.enabled && permissionStore.isGranted("camera")

  const features: IntruderFeature[] = []
  if (isCameraUsed && cameraStore.lastFailure) features.push("camera")
  if (mailAccountStore.isFailing) features.push("email")
  return features
}
