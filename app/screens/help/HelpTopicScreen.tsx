import type { ComponentType, ReactNode } from "react"

import type { HelpTopic } from "@/config/helpTopics"
import type { ScreenProps } from "@/navigators/routes"

import { ForgottenGestureTopic } from "./topics/ForgottenGestureTopic"
import { MissingAlertsTopic } from "./topics/MissingAlertsTopic"
import { MissingLockTopic } from "./topics/MissingLockTopic"
import { MissingPhoneTopic } from "./topics/MissingPhoneTopic"
import { TravelTopic } from "./topics/TravelTopic"
import { UninstallTopic } from "./topics/UninstallTopic"

const TOPIC_COMPONENTS: Record<HelpTopic, ComponentType> = {
  forgottenGesture: ForgottenGestureTopic,
  missingPhone: MissingPhoneTopic,
  missingLock: MissingLockTopic,
  missingAlerts: MissingAlertsTopic,
  travel: TravelTopic,
  uninstall: UninstallTopic,
}

export function HelpTopicScreen({ route }: ScreenProps<"HelpTopic">): ReactNode {
  const Topic = TOPIC_COMPONENTS[route.params.topic]
  return <Topic />
}
