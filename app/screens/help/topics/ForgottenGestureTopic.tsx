import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { useStackNavigation } from "@/navigators/useStackNavigation"

import { StepsSection } from "../StepsSection"
import { TopicLayout } from "../TopicLayout"

export function ForgottenGestureTopic(): ReactNode {
  const { t } = useTranslation()
  const navigation = useStackNavigation()

  return (
    <TopicLayout
      topic="forgottenGesture"
      actionLabel={t("help.forgottenGesture.action")}
      onAction={() => navigation.navigate("GestureManager")}
    >
      <StepsSection
        steps={[
          t("help.forgottenGesture.step1"),
          t("help.forgottenGesture.step2"),
          t("help.forgottenGesture.step3"),
          t("help.forgottenGesture.step4"),
        ]}
      />
      <StepsSection
        title={t("help.forgottenGesture.noPin.title")}
        steps={[
          t("help.forgottenGesture.noPin.step1"),
          t("help.forgottenGesture.noPin.step2"),
          t("help.forgottenGesture.noPin.step3"),
          t("help.forgottenGesture.noPin.step4"),
        ]}
        note={t("help.forgottenGesture.noPin.note")}
      />
    </TopicLayout>
  )
}
