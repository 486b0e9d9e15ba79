import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import type { IconName } from "@/components/base"
import { SwitchRow } from "@/components/settings"
import { useRootStore } from "@/models/useRootStore"

type HourFormRowProps = { icon?: IconName; value: boolean; onChange: (use24h: boolean) => void }

/** The PIN's 24-hour switch. It says when the lock screen's clock shows the other form. */
export const HourFormRow = observer(function HourFormRow(props: HourFormRowProps) {
  const { t } = useTranslation()
  const { is24Hour } = useRootStore().localeStore
  const difference = t(is24Hour ? "timePin.clockIs24Hour" : "timePin.clockIs12Hour")
  return (
    <SwitchRow
      {...props}
      label={t("timePin.use24h")}
      description={props.value === is24Hour ? undefined : difference}
    />
  )
})
