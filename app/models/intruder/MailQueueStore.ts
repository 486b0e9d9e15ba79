import { getEnv, type Instance, types } from "mobx-state-tree"
import { nanoid } from "nanoid"
import pLimit from "p-limit"

import type { IntruderEvent } from "@core/intruder/intruderEvent"
import {
  createAlert,
  isAlertDue,
  type MailAlert,
  recordTryResult,
  recordTryStart,
} from "@core/mail/mailAlert"

import type { Environment } from "../environment"
import type { StoredValue } from "../persistence/StoredValue"
import type { IntruderLogStore } from "./IntruderLogStore"
import type { IntruderSettings } from "./intruderSettings"
import { composeAlertMessage } from "./mailMessages"
import { sendMessage } from "./sendMessage"

type QueueItem = { event: IntruderEvent; alert: MailAlert }

type Dependencies = Environment & {
  intruderLogStore: IntruderLogStore
  intruderSettings: StoredValue<IntruderSettings>
}

/** When to run again for an alert that is already due but could not be tried, as when offline. */
const OVERDUE_RECHECK_MS = 60_000

/** Sends the queued alerts, which are stored in their intruder events. */
const MailQueueModel = types.model("MailQueueStore").actions((self) => {
  const environment = getEnv<Dependencies>(self)
  const {
    intruderLogStore,
    intruderSettings,
    clock,
    fileStore,
    mailScheduler,
    network,
    persistence,
  } = environment
  const runExclusively = pLimit(1)
  /** Not stored: after a restart the photo never arrives, and the alert is sent without it. */
  const alertIdsAwaitingPhoto = new Set<string>()

  function updateAlert(
    eventId: string,
    alertId: string,
    update: (alert: MailAlert) => MailAlert
  ): void {
    intruderLogStore.updateEvent(eventId, ({ alerts }) => ({
      alerts: alerts.map((alert) => (alert.id === alertId ? update(alert) : alert)),
    }))
  }

  function getQueuedItems(): QueueItem[] {
    if (!intruderSettings.value.emailEnabled) return []
    return intruderLogStore
      .getEventsWithAlerts("queued")
      .flatMap((event) =>
        event.alerts.filter((alert) => alert.status === "queued").map((alert) => ({ event, alert }))
      )
  }

  function findDueItem(): QueueItem | undefined {
    return getQueuedItems().find(
      ({ alert }) => isAlertDue(alert, clock.getTime()) && !alertIdsAwaitingPhoto.has(alert.id)
    )
  }

  async function scheduleNextRun(): Promise<void> {
    const now = clock.getTime()
    const runTimes = getQueuedItems().map(({ alert }) =>
      isAlertDue(alert, now) ? now + OVERDUE_RECHECK_MS : alert.dueAt
    )
    if (runTimes.length === 0) return
    // A full disk fails the scheduler too, and must not prevent the send.
    await mailScheduler.scheduleQueueRun(Math.min(...runTimes)).catch(console.error)
  }

  async function findAttachmentPath({ photoPath }: MailAlert): Promise<string | null> {
    const hasPhoto = photoPath !== null && (await fileStore.hasFile(photoPath).catch(() => false))
    return hasPhoto ? photoPath : null
  }

  async function sendAlert({ event, alert }: QueueItem): Promise<void> {
    updateAlert(event.id, alert.id, (current) => recordTryStart(current, clock.getTime()))
    await persistence.waitForWrites()
    await scheduleNextRun()
    const message = composeAlertMessage(event, await findAttachmentPath(alert))
    if (!intruderLogStore.findEvent(event.id)) return

    const failure = await sendMessage(environment, intruderSettings.value.email, message)
    updateAlert(event.id, alert.id, (current) => recordTryResult(current, failure, clock.getTime()))
    await persistence.waitForWrites()
  }

  async function sendDueAlerts(): Promise<void> {
    while (await network.isOnline()) {
      const item = findDueItem()
      if (!item) break
      await sendAlert(item)
    }
    await scheduleNextRun()
  }

  /** Runs do not overlap. It never rejects: Android never sees a rejected headless task finish. */
  function processQueue(): Promise<void> {
    return runExclusively(sendDueAlerts).catch(console.error)
  }

  return {
    processQueue,
    /** Returns the id of a new alert, which is not sent before releaseAlert or a restart. */
    enqueueAlert(eventId: string): string {
      const alert = createAlert(nanoid(), null, clock.getTime())
      alertIdsAwaitingPhoto.add(alert.id)
      intruderLogStore.updateEvent(eventId, ({ alerts }) => ({ alerts: [...alerts, alert] }))
      void processQueue()
      return alert.id
    },
    releaseAlert(eventId: string, alertId: string, photoPath: string | null): void {
      updateAlert(eventId, alertId, (alert) => ({ ...alert, photoPath }))
      alertIdsAwaitingPhoto.delete(alertId)
      void processQueue()
    },
    requeueFailedAlerts(eventId: string): void {
      intruderLogStore.updateEvent(eventId, ({ alerts }) => ({
        alerts: alerts.map((alert) =>
          alert.status === "failed"
            ? createAlert(alert.id, alert.photoPath, clock.getTime())
            : alert
        ),
      }))
      void processQueue()
    },
  }
})

export type MailQueueStore = Instance<typeof MailQueueModel>

export function createMailQueueStore(dependencies: Dependencies): MailQueueStore {
  return MailQueueModel.create({}, dependencies)
}
