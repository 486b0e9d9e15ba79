import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { NumberedSteps } from "../settings/NumberedSteps"
import type { GuideId } from "./checkGuides"

const STEPS = ["step1", "step2", "step3"] as const

export function GuideSteps({ guideId }: { guideId: GuideId }): ReactNode {
  const { t } = useTranslation()
  return <NumberedSteps steps={STEPS.map((step) => t(`protection.guides.${guideId}.${step}`))} />
}
