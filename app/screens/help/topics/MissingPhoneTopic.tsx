import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { openExternalUrl } from "@/components/base"
import { LinkRow } from "@/components/settings"
import { FIND_PHONE_ADDRESS, FIND_PHONE_URL } from "@/config/findPhone"
import { useStackNavigation } from "@/navigators/useStackNavigation"

import { ScreenLockRow } from "../ScreenLockRow"
import { StepsSection } from "../StepsSection"
import { TopicLayout } from "../TopicLayout"

/** Zero-width spaces let large text wrap after a slash instead of inside a word. */
const WRAPPABLE_ADDRESS = FIND_PHONE_ADDRESS.replaceAll("/", "/\u200B")

export function MissingPhoneTopic(): ReactNode {
  const { t } = useTranslation()
  const navigation = useStackNavigation()

  return (
    <TopicLayout
      topic="missingPhone"
      actionLabel={t("help.openIntruderTab")}
      onAction={() => navigation.popTo("Home", { screen: "IntruderTab" })}
    >
      <StepsSection
        title={t("help.missingPhone.before.title")}
        steps={[
          t("help.missingPhone.before.step1"),
          t("help.missingPhone.before.step2"),
          t("help.missingPhone.before.step3"),
          t("help.missingPhone.before.step4"),
        ]}
      >
        <ScreenLockRow />
        <LinkRow
          icon="mapPin"
          label={t("help.missingPhone.before.link")}
          onPress={() => openExternalUrl(FIND_PHONE_URL)}
        />
      </StepsSection>
      <StepsSection
        title={t("help.missingPhone.after.title")}
        steps={[
          t("help.missingPhone.after.step1", { address: WRAPPABLE_ADDRESS }),
          t("help.missingPhone.after.step2"),
          t("help.missingPhone.after.step3"),
          t("help.missingPhone.after.step4"),
        ]}
      />
    </TopicLayout>
  )
}
