import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import {
  applyPreset,
  computeTimePin,
  FIXED_PRESETS,
  type TimePinConfig,
} from "@core/timePin/timePin"
import { ChoiceRow, Section } from "@/components/settings"
import { TimePinPreview } from "@/components/timePin/TimePinPreview"
import { useCurrentTime } from "@/utils/useCurrentTime"

type TimePinChoiceProps = { config: TimePinConfig; onChange: (config: TimePinConfig) => void }

export function TimePinChoice({ config, onChange }: TimePinChoiceProps): ReactNode {
  const { t } = useTranslation()
  const now = useCurrentTime("minute")

  function createConfig(preset: TimePinConfig["preset"]): TimePinConfig {
    return preset === "custom" ? config : applyPreset(config, preset)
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
        getOptionDescription={(preset) => computeTimePin(createConfig(preset), now)}
        onSelect={(preset) => onChange(createConfig(preset))}
      />
    </Section>
  )
}
