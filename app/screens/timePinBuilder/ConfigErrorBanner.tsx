import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import type { CustomConfigError } from "@core/timePin/customConfig"
import { Banner } from "@/components/base"
import { useRootStore } from "@/models/useRootStore"
import { formatTime } from "@/utils/formatDate"

type ConfigErrorBannerProps = {
  error: CustomConfigError
  length: number
  onChangeLength: (length: number) => void
}

export const ConfigErrorBanner = observer(function ConfigErrorBanner({
  error,
  length,
  onChangeLength,
}: ConfigErrorBannerProps) {
  const { t } = useTranslation()
  const { is24Hour } = useRootStore().localeStore
  if (error.kind === "noTimePart")
    return <Banner tone="error" message={t("builder.error.noTimePart")} />

  const { kind, date, digitCount } = error
  const lengthAction = {
    label: t("builder.useLength", { digitCount }),
    onPress: () => onChangeLength(digitCount),
  }
  return (
    <Banner
      tone="error"
      message={t(`builder.error.${kind}`, {
        time: formatTime(date, is24Hour),
        digitCount,
        length,
      })}
      actions={kind === "lengthMismatch" ? [lengthAction] : []}
    />
  )
})
