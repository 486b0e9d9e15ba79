import { z } from "zod"

import {
  MAX_CAPTURE_THRESHOLD,
  MIN_CAPTURE_THRESHOLD,
  PHOTO_FAILURES,
} from "@core/intruder/intruderEvent"
import { ALERT_STATUSES } from "@core/mail/mailAlert"
import { MAIL_FAILURE_KINDS } from "@core/mail/mailFailure"
import { TimestampSchema } from "@core/time/timestamp"
import { ATTEMPT_METHODS } from "@core/unlock/attempt"

const MailAlertSchema = z.object({
  id: z.string(),
  photoPath: z.string().nullable(),
  status: z.enum(ALERT_STATUSES),
  tryCount: z.int(),
  dueAt: TimestampSchema,
  lastFailure: z.enum(MAIL_FAILURE_KINDS).nullable(),
})

export const INTRUDER_SCHEMAS = {
  intruderSettings: z.object({
    enabled: z.boolean(),
    threshold: z.int().min(MIN_CAPTURE_THRESHOLD).max(MAX_CAPTURE_THRESHOLD),
    emailEnabled: z.boolean(),
    email: z.string(),
    notifyOnUnlock: z.boolean(),
  }),
  capture: z.object({
    /** The event of the latest failure. Later ones may join it until the count restarts. */
    openEventId: z.string().nullable(),
    /** How many of the consecutive failures already belong to an event. */
    recordedFailureCount: z.int().nonnegative(),
  }),
  intruderEvent: z.object({
    id: z.string(),
    occurredAt: TimestampSchema,
    method: z.enum(ATTEMPT_METHODS),
    attempts: z.int(),
    photoPaths: z.array(z.string()),
    photoFailure: z.enum(PHOTO_FAILURES).nullable(),
    alerts: z.array(MailAlertSchema),
    seen: z.boolean(),
  }),
}
