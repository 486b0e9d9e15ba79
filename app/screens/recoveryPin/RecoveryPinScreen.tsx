import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Header, Screen } from "@/components/base"
import { RecoveryPinForm } from "@/components/keypad/RecoveryPinForm"
import type { ScreenProps } from "@/navigators/routes"

export function RecoveryPinScreen({ navigation }: ScreenProps<"RecoveryPin">): ReactNode {
  const { t } = useTranslation()
  return (
    <Screen header={<Header title={t("recoveryPin.title")} />} isScrollable={false}>
      <RecoveryPinForm onSaved={navigation.goBack} />
    </Screen>
  )
}
