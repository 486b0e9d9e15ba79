import { observer } from "mobx-react-lite"

import { PermissionStep } from "@/components/permissions/PermissionStep"
import type { ScreenProps } from "@/navigators/routes"
import { SETUP_PERMISSIONS } from "@/services/permissions/PermissionService"

import { OnboardingHeader } from "./OnboardingHeader"
import { useAdvanceOnGrant } from "./useAdvanceOnGrant"
import { useNextStep } from "./useNextStep"

export const OnboardingPermissionScreen = observer(function OnboardingPermissionScreen({
  route,
}: ScreenProps<"OnboardingPermission">) {
  const { permission } = route.params
  const openNextStep = useNextStep(permission)
  const isAdvancing = useAdvanceOnGrant(permission, openNextStep, { canSkipIfGranted: true })

  return (
    <PermissionStep
      permission={permission}
      laterPermissions={SETUP_PERMISSIONS.slice(SETUP_PERMISSIONS.indexOf(permission) + 1)}
      header={<OnboardingHeader step={permission} />}
      isAdvancing={isAdvancing}
      onContinue={openNextStep}
    />
  )
})
