import NativeMail from "@specs/NativeMail"

import type { MailScheduler } from "./MailScheduler"

export const deviceMailScheduler: MailScheduler = {
  scheduleQueueRun: (delayMs) => NativeMail.scheduleQueueRun(delayMs),
}
