import { observable, when } from "mobx"
import { getEnv, type Instance, types } from "mobx-state-tree"
import { nanoid } from "nanoid"

import { applyFailure, EMPTY_FAILURE_RUN, type FailureRun } from "@core/intruder/failureRun"
import type { IntruderEvent } from "@core/intruder/intruderEvent"
import type { FailedAttempt } from "@core/unlock/attempt"

import type { Environment } from "../environment"
import { MAX_STORAGE_WAIT_MS } from "../persistence/Persistence"
import type { StoredValue } from "../persistence/StoredValue"
import type { CameraStore, PhotoResult } from "./CameraStore"
import type { IntruderLogStore } from "./IntruderLogStore"
import type { IntruderSettings } from "./intruderSettings"
import type { LocationStore } from "./LocationStore"
import type { MailQueueStore } from "./MailQueueStore"
import type { NoticeStore } from "./NoticeStore"
import type { WrongDrawingStore } from "./WrongDrawingStore"

type Dependencies = Environment & {
  cameraStore: CameraStore
  intruderLogStore: IntruderLogStore
  intruderSettings: StoredValue<IntruderSettings>
  locationStore: LocationStore
  mailQueueStore: MailQueueStore
  noticeStore: NoticeStore
  wrongDrawingStore: WrongDrawingStore
}

/** Turns consecutive failures into intruder events, photos and alerts. */
const CaptureModel = types
  .model("CaptureStore")
  .volatile(() => ({
    isLoaded: false,
    /** One entry for each photo in progress, whose file may be in photos/ before its event lists it. */
    pendingPhotoEventIds: observable.array<string>(),
  }))
  .views((self) => ({
    isPhotoPending(eventId: string): boolean {
      return self.pendingPhotoEventIds.includes(eventId)
    },
  }))
  .actions((self) => ({
    completeLoading(): void {
      self.isLoaded = true
    },
    addPendingPhoto(eventId: string): void {
      self.pendingPhotoEventIds.push(eventId)
    },
    removePendingPhoto(eventId: string): void {
      self.pendingPhotoEventIds.remove(eventId)
    },
  }))
  .actions((self) => {
    const dependencies = getEnv<Dependencies>(self)
    const { clock, intruderLogStore, intruderSettings, persistence } = dependencies
    const { cameraStore, locationStore, mailQueueStore, noticeStore, wrongDrawingStore } =
      dependencies
    const storedRun = persistence.openValue("capture", EMPTY_FAILURE_RUN)
    /** Set from the first change on, which can precede the loading of storedRun. */
    let currentRun: FailureRun | null = null

    async function loadCapture(): Promise<void> {
      await storedRun.loadValue()
      // The next failure may join this event, so it cannot wait for the rest of the log.
      const { openEvent } = storedRun.value
      if (openEvent) await intruderLogStore.loadEvent(openEvent.id)
      self.completeLoading()
    }

    /** The lock does not wait for this store, so an attempt can precede its loading. */
    async function waitForLoading(timeout: Promise<void>): Promise<void> {
      // No timeout applies here, because the defaults would take a photo that the owner turned off.
      await when(() => intruderSettings.isLoaded)
      await Promise.race([when(() => self.isLoaded), timeout])
    }

    function setRun(run: FailureRun): void {
      currentRun = run
      storedRun.updateValue(run)
    }

    async function recordFailure(attempt: FailedAttempt): Promise<void> {
      const storageTimeout = clock.waitFor(MAX_STORAGE_WAIT_MS)
      await waitForLoading(storageTimeout)
      const { enabled, threshold } = intruderSettings.value
      if (!enabled) return

      const newEventId = nanoid()
      const { run, updates, capturedEvent } = applyFailure(currentRun ?? storedRun.value, attempt, {
        threshold,
        newEventId,
        findEvent: intruderLogStore.findEvent,
      })
      for (const { event, drawings } of updates) {
        if (event.id === newEventId) intruderLogStore.addEvent(event)
        else intruderLogStore.putEvent(event)
        wrongDrawingStore.setDrawings(event.id, drawings)
      }
      setRun(run)
      if (run.openEvent) noticeStore.reportEvent(run.openEvent.id, attempt.time)
      if (capturedEvent) await collectEvidence(capturedEvent, attempt, storageTimeout)
    }

    async function collectEvidence(
      { id, attemptCounts }: IntruderEvent,
      attempt: FailedAttempt,
      storageTimeout: Promise<void>
    ): Promise<void> {
      const alertId = mailQueueStore.enqueueAlert(id, {
        capturedAt: attempt.time.epochMs,
        attemptCounts,
      })
      const locating = locationStore.locateEvent(id)
      // The event and its alert reach storage first, in case the camera crashes the process.
      await Promise.race([persistence.writer.flushWrites(), storageTimeout])
      const photoPath = await addPhoto(id, attempt)
      await locating
      if (alertId) mailQueueStore.releaseAlert(alertId, photoPath)
    }

    async function addPhoto(eventId: string, attempt: FailedAttempt): Promise<string | null> {
      self.addPendingPhoto(eventId)
      const photo: PhotoResult = attempt.isFromFallback
        ? { path: null, failure: "fallback" }
        : await cameraStore.captureStoredPhoto(eventId)
      intruderLogStore.updateEvent(eventId, ({ photos }) =>
        photo.path === null
          ? { photoFailure: photo.failure }
          : { photos: [...photos, { path: photo.path, takenAt: clock.getTime() }] }
      )
      self.removePendingPhoto(eventId)

      const wasEventDeleted = !intruderLogStore.findEvent(eventId)
      if (wasEventDeleted && photo.path) await cameraStore.discardPhoto(photo.path)
      return photo.path
    }

    /** Discards the drawings that reached no event. After an unlock, they are the owner's. */
    async function endFailureRun(): Promise<void> {
      await waitForLoading(clock.waitFor(MAX_STORAGE_WAIT_MS))
      if ((currentRun ?? storedRun.value).failedCount > 0) setRun(EMPTY_FAILURE_RUN)
    }

    return { endFailureRun, loadCapture, recordFailure }
  })

export type CaptureStore = Instance<typeof CaptureModel>

export function createCaptureStore(dependencies: Dependencies): CaptureStore {
  return CaptureModel.create({}, dependencies)
}
