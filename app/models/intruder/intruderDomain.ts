import { reaction, when } from "mobx"

import type { Environment } from "../environment"
import { removeUnreferencedFiles } from "../persistence/fileCleanup"
import type { StoredValue } from "../persistence/StoredValue"
import { type CameraStore, createCameraStore } from "./CameraStore"
import { type CaptureStore, createCaptureStore } from "./CaptureStore"
import { createIntruderLogStore, type IntruderLogStore } from "./IntruderLogStore"
import { DEFAULT_INTRUDER_SETTINGS, type IntruderSettings } from "./intruderSettings"
import { createMailAccountStore, type MailAccountStore } from "./MailAccountStore"
import { createMailQueueStore, type MailQueueStore } from "./MailQueueStore"
import { createNoticeStore, type NoticeStore } from "./NoticeStore"

export type IntruderDomain = {
  intruderSettings: StoredValue<IntruderSettings>
  intruderLogStore: IntruderLogStore
  cameraStore: CameraStore
  captureStore: CaptureStore
  noticeStore: NoticeStore
  mailAccountStore: MailAccountStore
  mailQueueStore: MailQueueStore
  /** Loads what recording a failure needs, which does not include the log. */
  loadCaptureData(): Promise<void>
  /** Loads every event, then starts the mail queue. */
  loadLog(): Promise<void>
  /** Lists the photos at once, and removes the unreferenced ones after loadLog. */
  removeUnreferencedPhotos(): Promise<void>
}

export function createIntruderDomain(environment: Environment): IntruderDomain {
  const { network, persistence } = environment
  const intruderSettings = persistence.openValue("intruderSettings", DEFAULT_INTRUDER_SETTINGS)
  const intruderLogStore = createIntruderLogStore(environment)
  const cameraStore = createCameraStore(environment)
  const mailAccountStore = createMailAccountStore(environment)
  const dependencies = { ...environment, intruderSettings, intruderLogStore }
  const mailQueueStore = createMailQueueStore(dependencies)
  const noticeStore = createNoticeStore(dependencies)
  const captureStore = createCaptureStore({ ...dependencies, cameraStore, mailQueueStore })

  async function loadCaptureData(): Promise<void> {
    await Promise.all([intruderSettings.loadValue(), captureStore.loadCapture()])
  }

  async function loadLog(): Promise<void> {
    await Promise.all([intruderLogStore.loadEvents(), mailAccountStore.loadAccount()])
    network.addReconnectListener(mailQueueStore.processQueue)
    reaction(() => intruderSettings.value.emailEnabled, mailQueueStore.processQueue, {
      fireImmediately: true,
    })
  }

  function removeUnreferencedPhotos(): Promise<void> {
    return removeUnreferencedFiles(environment, "photos", async () => {
      await when(() => intruderLogStore.isLoaded)
      return intruderLogStore.events.flatMap((event) => event.photoPaths)
    })
  }

  return {
    intruderSettings,
    intruderLogStore,
    cameraStore,
    captureStore,
    noticeStore,
    mailAccountStore,
    mailQueueStore,
    loadCaptureData,
    loadLog,
    removeUnreferencedPhotos,
  }
}
