/** In the order that Help lists them. */
export const HELP_TOPICS = [
  "forgottenGesture",
  "missingPhone",
  "missingLock",
  "missingAlerts",
  "travel",
  "uninstall",
] as const

export type HelpTopic = (typeof HELP_TOPICS)[number]
