import { reaction, when } from "mobx"

import { logRejection } from "@/utils/logger"

import type { Environment } from "../environment"
import type { StoredValue } from "../persistence/StoredValue"
import { type CameraStore, createCameraStore } from "./CameraStore"
import { type CaptureStore, createCaptureStore } from "./CaptureStore"
import { type CleanupStore, createCleanupStore } from "./CleanupStore"
import { createIntruderLogStore, type IntruderLogStore } from "./IntruderLogStore"
import {
  DEFAULT_INTRUDER_SETTINGS,
  FALLBACK_INTRUDER_SETTINGS,
  type IntruderSettings,
} from "./intruderSettings"
import { createLocationStore } from "./LocationStore"
import { createMailAccountStore, type MailAccountStore } from "./MailAccountStore"
import { createMailQueueStore, type MailQueueStore } from "./MailQueueStore"
import { createNoticeStore, type NoticeStore } from "./NoticeStore"
import { createSharingStore, type SharingStore } from "./SharingStore"
import { createWrongDrawingStore, type WrongDrawingStore } from "./WrongDrawingStore"

export type IntruderDomain = {
  intruderSettings: StoredValue<IntruderSettings>
  intruderLogStore: IntruderLogStore
  cameraStore: CameraStore
  captureStore: CaptureStore
  cleanupStore: CleanupStore
  noticeStore: NoticeStore
  sharingStore: SharingStore
  wrongDrawingStore: WrongDrawingStore
  mailAccountStore: MailAccountStore
  mailQueueStore: MailQueueStore
  /** Loads what a failure and a notice need, which does not include the log. */
  loadCaptureData(): Promise<void>
  /** Loads every event, and starts the mail queue. */
  loadLog(): Promise<void>
  /** The headless task. It waits only for the settings and the log, and never rejects. */
  runMailTask(): Promise<void>
}

export function createIntruderDomain(environment: Environment): IntruderDomain {
  const { fileStore, network, persistence } = environment
  const intruderSettings = persistence.openValue("intruderSettings", DEFAULT_INTRUDER_SETTINGS)
  const intruderLogStore = createIntruderLogStore(environment)
  const cameraStore = createCameraStore(environment)
  const dependencies = { ...environment, intruderSettings, intruderLogStore }
  const mailAccountStore = createMailAccountStore({
    ...dependencies,
    sendUnsentAlerts: () => mailQueueStore.sendUnsentAlerts(),
  })
  const mailQueueStore = createMailQueueStore({ ...dependencies, mailAccountStore })
  const noticeStore = createNoticeStore(dependencies)
  const sharingStore = createSharingStore(dependencies)
  const wrongDrawingStore = createWrongDrawingStore(dependencies)
  const captureStore = createCaptureStore({
    ...dependencies,
    cameraStore,
    locationStore: createLocationStore(dependencies),
    mailQueueStore,
    noticeStore,
    wrongDrawingStore,
  })
  const cleanupStore = createCleanupStore({ ...dependencies, captureStore, wrongDrawingStore })
  let eventsLoad: Promise<void> | undefined

  async function loadCaptureData(): Promise<void> {
    // These start before any capture, so that they find only the files of an earlier process.
    void logRejection("Removing temporary files", fileStore.removeTemporaryFiles())
    void sharingStore.removeCopies()
    await Promise.all([
      intruderSettings.loadValue(FALLBACK_INTRUDER_SETTINGS),
      captureStore.loadCapture(),
      noticeStore.loadSummary(),
      cameraStore.loadStatus(),
    ])
  }

  function loadEventsOnce(): Promise<void> {
    eventsLoad ??= intruderLogStore.loadEvents()
    return eventsLoad
  }

  async function loadLog(): Promise<void> {
    // It waits for the log. Nothing waits for it, because it writes.
    void logRejection("Reconciling the notice", noticeStore.reconcileSummary())
    network.addReconnectListener(mailAccountStore.handleReconnect)
    network.addReconnectListener(mailQueueStore.processQueue)
    reaction(
      () => [intruderSettings.value.emailEnabled, intruderLogStore.isLoaded],
      mailQueueStore.processQueue
    )
    await Promise.all([loadEventsOnce(), mailAccountStore.loadAccount()])
  }

  async function runMailTask(): Promise<void> {
    await when(() => intruderSettings.isLoaded)
    // This run sends the alerts that are in memory, in case the log is slow to load.
    if (!intruderLogStore.isLoaded) void mailQueueStore.processQueue()
    await logRejection("Loading the queued alerts", loadEventsOnce())
    await mailQueueStore.processQueue()
  }

  return {
    intruderSettings,
    intruderLogStore,
    cameraStore,
    captureStore,
    cleanupStore,
    noticeStore,
    sharingStore,
    wrongDrawingStore,
    mailAccountStore,
    mailQueueStore,
    loadCaptureData,
    loadLog,
    runMailTask,
  }
}
