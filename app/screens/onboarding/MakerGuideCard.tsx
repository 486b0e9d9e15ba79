import { StyleSheet, View } from "react-native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import type { MakerStep } from "@core/protection/makers"
import { GuideSteps } from "@/components/protection/GuideSteps"
import { LinkRow, Section } from "@/components/settings"
import { spacing } from "@/theme"

type MakerGuideCardProps = {
  step: MakerStep
  makerName: string | undefined
  isExpanded: boolean
  onOpen: () => void
}

export function MakerGuideCard({
  step,
  makerName,
  isExpanded,
  onOpen,
}: MakerGuideCardProps): ReactNode {
  const { t } = useTranslation()
  const reason = t(`protection.guides.${step}.reason`, { maker: makerName })
  return (
    <Section>
      <LinkRow
        label={t(`protection.guides.${step}.name`)}
        description={isExpanded ? reason : undefined}
        onPress={onOpen}
      />
      {isExpanded && (
        <View style={styles.steps}>
          <GuideSteps guideId={step} />
        </View>
      )}
    </Section>
  )
}

const styles = StyleSheet.create({
  steps: { gap: spacing.xs, padding: spacing.md },
})
