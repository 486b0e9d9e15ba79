import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { applyPreset, FIXED_PRESETS, type TimePinConfig } from "@core/timePin/timePin"
import { ChoiceRow, Section } from "@/components/settings"
import { TimePinPreview } from "@/components/timePin/TimePinPreview"

type TimePinChoiceProps = { config: TimePinConfig; onChange: (config: TimePinConfig) => void }

export function TimePinChoice({ config, onChange }: TimePinChoiceProps): ReactNode {
  const { t } = useTranslation()

  function selectPreset(preset: TimePinConfig["preset"]): void {
    if (preset !== "custom") onChange(applyPreset(config, preset))
  }

  return (
    <Section>
      <TimePinPreview config={config} />
      <ChoiceRow
        icon="shuffle"
        label={t("timePin.pattern")}
        options={FIXED_PRESETS}
        value={config.preset}
        getOptionLabel={(preset) => t(`timePin.preset.${preset}`)}
        onSelect={selectPreset}
      />
    </Section>
  )
}
