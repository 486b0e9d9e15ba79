import { format } from "date-fns/format"

import type { IntruderEvent } from "@core/intruder/intruderEvent"
import { i18n } from "@/i18n"
import type { SharedContent } from "@/services/sharing/SharingService"
import { describeAttempts, describeHeadline, describeLocation } from "@/utils/describeEvent"
import { formatDate } from "@/utils/formatDate"

/** The text is for a third party, so it has no e-mail address and states its time zone. */
export function composeSharedContent(event: IntruderEvent): SharedContent {
  const { attemptCounts, location, occurredAt } = event
  const subject = describeHeadline(attemptCounts, "sharedHeadline")
  const summary = i18n.t("intruderRecord.sharedMessage", {
    headline: subject,
    time: formatDate(occurredAt, "fullWithZone"),
    attempts: describeAttempts(attemptCounts),
  })
  const photos = event.photos.map(({ path, takenAt }, index) => ({
    path,
    name: `Paraph-${format(takenAt ?? occurredAt, "yyyy-MM-dd-HHmmss")}-${index + 1}.jpg`,
  }))
  const message = location?.kind === "found" ? `${summary}\n${describeLocation(location)}` : summary
  return { subject, message, photos }
}
