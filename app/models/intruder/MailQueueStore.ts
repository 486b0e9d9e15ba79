import { getEnv, type Instance } from "mobx-state-tree"
import { nanoid } from "nanoid"
import pLimit from "p-limit"

import {
  type AlertCapture,
  countSendAttempt,
  createAlert,
  type MailAlert,
  recordSendFailure,
  recordSendSuccess,
  requeueAlert,
} from "@core/mail/mailAlert"
import { isCausedByNetwork, type MailProblem, type SendFailure } from "@core/mail/mailFailure"
import { computeNextRunDelayMs, listDueItems, type QueueItem } from "@core/mail/mailQueue"
import { applyTimeout } from "@/services/clock/applyTimeout"
import { logError, logRejection } from "@/utils/logger"

import { MAX_STORAGE_WAIT_MS } from "../persistence/Persistence"
import type { MailAccountStore } from "./MailAccountStore"
import { composeAlertMessage } from "./mailMessages"
import { MailQueueStateModel, type QueueStateDependencies } from "./MailQueueState"

type Dependencies = QueueStateDependencies & { mailAccountStore: MailAccountStore }

export const BATTERY_TIMEOUT_MS = 500

/** Sends the queued alerts, which are stored in their intruder events. */
const MailQueueModel = MailQueueStateModel.actions((self) => {
  const dependencies = getEnv<Dependencies>(self)
  const { intruderLogStore, intruderSettings, mailAccountStore, persistence } = dependencies
  const { battery, clock, phoneInfo, fileStore, mailScheduler, network } = dependencies
  const runExclusively = pLimit(1)
  /** By alert id. Not stored: after a restart the photo never arrives, and the alert goes without. */
  const pendingCaptures = new Map<string, { item: QueueItem; batteryRead: Promise<void> }>()
  /** By alert id: the failed sends of that message itself, in this process. */
  const ownFailureCounts = new Map<string, number>()
  let isRequeueRequested = false

  /** Assumes that the photo exists when the check fails. The mailer omits a missing file. */
  async function findAttachmentPath({ photoPath }: MailAlert): Promise<string | null> {
    if (photoPath === null) return null
    try {
      const hasFile = await applyTimeout(fileStore.hasFile(photoPath), MAX_STORAGE_WAIT_MS, clock)
      return hasFile ? photoPath : null
    } catch (error) {
      logError("Checking an alert's photo", error)
      return photoPath
    }
  }

  async function sendAlert(item: QueueItem): Promise<SendFailure | null> {
    const { eventId, alert } = item
    // Stored first, so that a send that crashes the process is not repeated at every start.
    self.updateAlerts([item], () => countSendAttempt(alert, clock.getInstant()))
    const [attachmentPath] = await Promise.all([
      findAttachmentPath(alert),
      persistence.waitForWrites(),
    ])
    const event = intruderLogStore.findEvent(eventId)
    if (!event) return null

    const message = composeAlertMessage({ event, alert, attachmentPath, model: phoneInfo.model })
    const failure = await mailAccountStore.sendToRecipient(message)
    // The caller decides whether a failed attempt counts.
    self.updateAlerts([item], (current) => (failure ? alert : recordSendSuccess(current)))
    return failure
  }

  function getOwnFailureCount({ alert }: QueueItem): number {
    return ownFailureCounts.get(alert.id) ?? 0
  }

  /** Resolves with whether the run should continue. */
  async function sendNextAlert(): Promise<boolean> {
    const isOnline = await network.isOnline()
    self.setNetworkProblem(isOnline ? null : "offline")
    if (!isOnline || !intruderSettings.value.emailEnabled) return false
    const dueItems = listDueItems(self.getItems("queued"), clock.getInstant()).filter(
      ({ alert }) => !pendingCaptures.has(alert.id)
    )
    if (dueItems.length === 0) return false

    // A message that has failed goes after the others, in case the server refuses only that one.
    const item = dueItems.reduce((selected, candidate) =>
      getOwnFailureCount(candidate) < getOwnFailureCount(selected) ? candidate : selected
    )
    self.setSendingAlertId(item.alert.id)
    const failure = await sendAlert(item)
    if (!failure) return true

    ownFailureCounts.set(item.alert.id, getOwnFailureCount(item) + 1)
    if (isCausedByNetwork(failure)) self.setNetworkProblem("noInternet")
    // The other due alerts would fail in the same way, so one attempt counts for all of them.
    const now = clock.getInstant()
    await self.updateAlertsInBatches(dueItems, (alert) => recordSendFailure(alert, failure, now))
    return false
  }

  async function scheduleNextRun(): Promise<void> {
    const items = self.getItems("queued")
    if (items.length === 0 || !intruderSettings.value.emailEnabled) return
    await mailScheduler.scheduleQueueRun(computeNextRunDelayMs(items, clock.getInstant()))
  }

  async function runQueue(): Promise<void> {
    if (isRequeueRequested) {
      isRequeueRequested = false
      await self.updateAlertsInBatches(self.unsentItems, requeueAlert)
    }
    // This schedule applies if the process ends during the run.
    void logRejection("Scheduling the mail queue", scheduleNextRun())
    try {
      let shouldContinue = true
      while (shouldContinue) shouldContinue = await sendNextAlert()
    } finally {
      self.setSendingAlertId(null)
    }
    await scheduleNextRun()
  }

  /** Runs do not overlap. It never rejects: Android never sees a rejected headless task finish. */
  async function processQueue(): Promise<void> {
    await logRejection("Running the mail queue", runExclusively(runQueue))
    await persistence.waitForWrites()
  }

  async function recordBatteryLevel(item: QueueItem): Promise<void> {
    const { levelPercent } = await applyTimeout(battery.getStatus(), BATTERY_TIMEOUT_MS, clock)
    self.updateAlerts([item], (alert) => ({ ...alert, batteryPercent: levelPercent }))
  }

  return {
    processQueue,
    /** Returns the id of an alert that waits for releaseAlert, or null when e-mail is off. */
    enqueueAlert(eventId: string, capture: AlertCapture): string | null {
      if (!intruderSettings.value.emailEnabled) return null
      const item = { eventId, alert: createAlert(nanoid(), capture) }
      intruderLogStore.updateEvent(eventId, ({ alerts }) => ({ alerts: [...alerts, item.alert] }))
      const batteryRead = logRejection("Reading the battery level", recordBatteryLevel(item))
      pendingCaptures.set(item.alert.id, { item, batteryRead })
      void processQueue()
      return item.alert.id
    },
    releaseAlert(alertId: string, photoPath: string | null): void {
      const capture = pendingCaptures.get(alertId)
      if (!capture) throw new RangeError(`alertId "${alertId}" has no pending capture`)
      self.updateAlerts([capture.item], (alert) => ({ ...alert, photoPath }))
      void capture.batteryRead.then(() => {
        pendingCaptures.delete(alertId)
        return processQueue()
      })
    },
    /** Requeues after the current run, whose send may still be using the previous account. */
    sendUnsentAlerts(): void {
      isRequeueRequested = true
      void processQueue()
    },
    /** Resolves with null when every alert of the event has been sent. */
    async sendEventAlerts(eventId: string): Promise<MailProblem | null> {
      const items = self.unsentItems.filter(
        (item) => item.eventId === eventId && item.alert.id !== self.sendingAlertId
      )
      self.updateAlerts(items, requeueAlert)
      await processQueue()
      const unsentItem = self.unsentItems.find((item) => item.eventId === eventId)
      return unsentItem ? (self.networkProblem ?? unsentItem.alert.lastFailure) : null
    },
  }
})

export type MailQueueStore = Instance<typeof MailQueueModel>

export function createMailQueueStore(dependencies: Dependencies): MailQueueStore {
  return MailQueueModel.create({}, dependencies)
}
