import NativeMail from "@specs/NativeMail"

import type { MailScheduler } from "./MailScheduler"

export const deviceMailScheduler: MailScheduler = {
  scheduleQueueRun: (dueAtMs) => NativeMail.scheduleQueueRun(dueAtMs),
}
