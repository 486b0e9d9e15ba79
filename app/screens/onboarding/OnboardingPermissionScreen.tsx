import type { ReactNode } from "react"

import { PermissionStep } from "@/components/permissions/PermissionStep"
import type { ScreenProps } from "@/navigators/routes"
import { SETUP_PERMISSIONS } from "@/services/permissions/PermissionService"

import { OnboardingHeader } from "./OnboardingHeader"

export function OnboardingPermissionScreen({
  navigation,
  route,
}: ScreenProps<"OnboardingPermission">): ReactNode {
  const { permission } = route.params
  const stepNumber = SETUP_PERMISSIONS.indexOf(permission) + 1
  const laterPermissions = SETUP_PERMISSIONS.slice(stepNumber)

  function openNextStep(): void {
    if (laterPermissions.length === 0) navigation.navigate("OnboardingPin")
    else navigation.navigate("OnboardingPermission", { permission: laterPermissions[0] })
  }

  return (
    <PermissionStep
      permission={permission}
      laterPermissions={laterPermissions}
      header={<OnboardingHeader stepNumber={stepNumber} />}
      onContinue={openNextStep}
    />
  )
}
