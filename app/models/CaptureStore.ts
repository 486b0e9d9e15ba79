import { getRoot, type Instance, types } from "mobx-state-tree"
import { nanoid } from "nanoid"

import { isWithinEvent } from "@core/intruder/intruderEvent"
import type { FailedAttempt } from "@core/unlock/attempt"

import type { CameraStore, PhotoResult } from "./CameraStore"
import { getEnvironment } from "./helpers/environment"
import { Count } from "./helpers/propertyTypes"
import type { IntruderLogStore } from "./IntruderLogStore"
import type { IntruderSettingsStore } from "./IntruderSettingsStore"
import type { MailQueueStore } from "./MailQueueStore"

type Dependencies = {
  cameraStore: CameraStore
  intruderLogStore: IntruderLogStore
  intruderSettingsStore: IntruderSettingsStore
  mailQueueStore: MailQueueStore
}

/** Turns consecutive failures into intruder events, photos and alerts. */
export const CaptureStoreModel = types
  .model("CaptureStore", {
    /** The event of the latest failure. Later ones may join it until the count restarts. */
    openEventId: types.maybeNull(types.string),
    /** How many of the consecutive failures already belong to an event. */
    recordedFailureCount: types.optional(Count, 0),
  })
  .actions((self) => {
    const { cameraStore, intruderLogStore, intruderSettingsStore, mailQueueStore } =
      getRoot<Dependencies>(self)
    const { fileStore, persistence } = getEnvironment(self)

    function recordFailure(attempt: FailedAttempt, failedCount: number): void {
      const hasCountRestarted = failedCount <= self.recordedFailureCount
      if (hasCountRestarted) {
        self.openEventId = null
        self.recordedFailureCount = 0
      }
      if (!intruderSettingsStore.enabled) return

      const isCaptureDue = failedCount % intruderSettingsStore.threshold === 0
      const eventId = findOpenEventId(attempt) ?? (isCaptureDue ? createEvent(attempt) : null)
      if (eventId === null) return

      const newFailureCount = failedCount - self.recordedFailureCount
      intruderLogStore.updateEvent(eventId, ({ attempts }) => ({
        attempts: attempts + newFailureCount,
        seen: false,
      }))
      self.openEventId = eventId
      self.recordedFailureCount = failedCount
      if (isCaptureDue) captureIntruder(eventId, attempt).catch(console.error)
    }

    function findOpenEventId({ occurredAt }: FailedAttempt): string | null {
      const event = intruderLogStore.findEvent(self.openEventId)
      return event && isWithinEvent(event, occurredAt) ? event.id : null
    }

    function createEvent({ method, occurredAt }: FailedAttempt): string {
      const id = nanoid()
      intruderLogStore.addEvent({
        id,
        occurredAt,
        method,
        attempts: 0,
        photoPaths: [],
        photoFailure: null,
        alerts: [],
        seen: false,
      })
      return id
    }

    async function captureIntruder(eventId: string, attempt: FailedAttempt): Promise<void> {
      const alertId = intruderSettingsStore.emailEnabled
        ? mailQueueStore.enqueueAlert(eventId)
        : null
      // The event and its alert reach storage first, in case the camera takes the process down.
      await persistence.writer.flushWrites()

      const photo: PhotoResult = attempt.isFromFallback
        ? { path: null, failure: "fallback" }
        : await cameraStore.captureStoredPhoto()

      intruderLogStore.updateEvent(eventId, ({ photoPaths }) =>
        photo.path === null
          ? { photoFailure: photo.failure }
          : { photoPaths: [...photoPaths, photo.path] }
      )
      if (alertId) mailQueueStore.releaseAlert(eventId, alertId, photo.path)

      const wasEventDeleted = !intruderLogStore.findEvent(eventId)
      if (wasEventDeleted && photo.path) await fileStore.removeFile(photo.path)
    }

    return { recordFailure }
  })

export type CaptureStore = Instance<typeof CaptureStoreModel>
