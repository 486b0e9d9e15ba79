import { z } from "zod"

import { FailureRunSchema } from "@core/intruder/failureRun"
import {
  IntruderEventSchema,
  MAX_CAPTURE_THRESHOLD,
  MIN_CAPTURE_THRESHOLD,
} from "@core/intruder/intruderEvent"
import { NoticeSummarySchema } from "@core/intruder/notice"
import { WrongDrawingsSchema } from "@core/intruder/wrongDrawings"
import { MAIL_FAILURE_KINDS } from "@core/mail/mailFailure"

export const INTRUDER_SCHEMAS = {
  intruderSettings: z.object({
    enabled: z.boolean(),
    threshold: z.int().min(MIN_CAPTURE_THRESHOLD).max(MAX_CAPTURE_THRESHOLD),
    emailEnabled: z.boolean(),
    /** The recipient. When it is empty, alerts go to the sending address. */
    email: z.string(),
    /** Null until a test or an alert has used the current account and recipient. */
    lastSendResult: z
      .enum(["sent", ...MAIL_FAILURE_KINDS])
      .nullable()
      .default(null),
    notifyOnUnlock: z.boolean(),
    locationEnabled: z.boolean().default(false),
  }),
  capture: FailureRunSchema,
  cameraStatus: z.object({ lastFailure: z.enum(["cameraError", "storageError"]).nullable() }),
  intruderNotice: NoticeSummarySchema,
  intruderEvent: IntruderEventSchema,
  /** `id` is that of the event. */
  wrongDrawings: z.object({ id: z.string(), drawings: WrongDrawingsSchema }),
}
