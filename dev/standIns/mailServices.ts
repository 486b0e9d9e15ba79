import { reaction } from "mobx"

import { MailError } from "@core/mail/mailFailure"
import type { Mailer } from "@/services/mailer/Mailer"
import type { MailScheduler } from "@/services/mailScheduler/MailScheduler"
import type { NetworkStatus } from "@/services/network/NetworkStatus"

import { type Device, updateDevice } from "../device"
import { simulateBehavior } from "./simulateBehavior"

export function createMailer(device: Device): Mailer {
  return {
    async send(to, subject, body, attachmentPath) {
      if (!device.secrets.smtpAccount) throw new MailError("noAccount")
      await simulateBehavior(device, "mailer", new MailError(device.mailFailureKind))
      if (device.isAirplaneMode) throw new MailError("connectionFailed")
      updateDevice(device, { outbox: [...device.outbox, { to, subject, body, attachmentPath }] })
    },
  }
}

export function createMailScheduler(runMailTask: () => void): MailScheduler {
  let timer: ReturnType<typeof setTimeout> | undefined
  return {
    async scheduleQueueRun(delayMs) {
      clearTimeout(timer)
      timer = setTimeout(runMailTask, delayMs)
    },
  }
}

export function createNetworkStatus(device: Device): NetworkStatus {
  return {
    isOnline: async () => !device.isAirplaneMode,
    isInternetVerified: async () => !device.isAirplaneMode && !device.isInternetUnverified,
    addReconnectListener: (listener) =>
      reaction(
        () => [device.isAirplaneMode, device.isInternetUnverified],
        () => !device.isAirplaneMode && listener()
      ),
  }
}
