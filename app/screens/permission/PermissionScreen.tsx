import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Header } from "@/components/base"
import { PermissionStep } from "@/components/permissions/PermissionStep"
import type { ScreenProps } from "@/navigators/routes"

export function PermissionScreen({ navigation, route }: ScreenProps<"Permission">): ReactNode {
  const { t } = useTranslation()
  const { permission } = route.params
  return (
    <PermissionStep
      permission={permission}
      laterPermissions={[]}
      header={<Header title={t(`permissions.${permission}.name`)} />}
      onContinue={navigation.goBack}
    />
  )
}
