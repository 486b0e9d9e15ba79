import { StyleSheet } from "react-native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Header, ProgressSteps, Text } from "@/components/base"
import { SETUP_PERMISSIONS } from "@/services/permissions/PermissionService"
import { spacing } from "@/theme"

/** One step for each permission, then the recovery PIN. */
export const ONBOARDING_STEP_COUNT = SETUP_PERMISSIONS.length + 1

export function OnboardingHeader({ stepNumber }: { stepNumber: number }): ReactNode {
  const { t } = useTranslation()
  return (
    <Header>
      <ProgressSteps stepCount={ONBOARDING_STEP_COUNT} filledCount={stepNumber} />
      <Text variant="secondary" color="textSecondary" isTabular style={styles.progress}>
        {t("onboarding.progress", { step: stepNumber, stepCount: ONBOARDING_STEP_COUNT })}
      </Text>
    </Header>
  )
}

const styles = StyleSheet.create({
  progress: { marginHorizontal: spacing.sm },
})
