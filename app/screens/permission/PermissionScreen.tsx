import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { Header } from "@/components/base"
import { PermissionStep } from "@/components/permissions/PermissionStep"
import type { ScreenProps } from "@/navigators/routes"

import { useAdvanceOnGrant } from "../onboarding/useAdvanceOnGrant"

export const PermissionScreen = observer(function PermissionScreen({
  navigation,
  route,
}: ScreenProps<"Permission">) {
  const { t } = useTranslation()
  const { permission } = route.params
  const isAdvancing = useAdvanceOnGrant(permission, navigation.goBack, { canSkipIfGranted: false })
  return (
    <PermissionStep
      permission={permission}
      laterPermissions={[]}
      header={<Header title={t(`permissions.${permission}.name`)} />}
      isAdvancing={isAdvancing}
      onContinue={navigation.goBack}
    />
  )
})
