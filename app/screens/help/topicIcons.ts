import type { IconName } from "@/components/base"
import type { HelpTopic } from "@/config/helpTopics"

export const TOPIC_ICONS: Record<HelpTopic, IconName> = {
  forgottenGesture: "scribbleLoop",
  missingPhone: "mapPin",
  missingLock: "lockSimpleOpen",
  missingAlerts: "envelopeSimple",
  travel: "airplaneTilt",
  uninstall: "trash",
}
