import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { useTranslation } from "react-i18next"

import { type Gradient, MAX_GRADIENT_ANGLE } from "@core/wallpaper/gradient"
import { Grid, Text } from "@/components/base"
import { ColorDot } from "@/components/color/ColorDot"
import { ColorSheet } from "@/components/color/ColorSheet"
import { Swatch } from "@/components/color/Swatch"
import { Row, Section, SliderRow } from "@/components/settings"
import { GradientFill } from "@/components/wallpaper/GradientFill"
import { GRADIENT_PRESETS } from "@/theme/wallpapers"

const COLOR_STOPS = ["from", "to"] as const

type GradientEditorProps = { gradient: Gradient; onChange: (gradient: Gradient) => void }

export function GradientEditor({ gradient, onChange }: GradientEditorProps): ReactNode {
  const { t } = useTranslation()
  const [editedStop, setEditedStop] = useState<(typeof COLOR_STOPS)[number] | null>(null)

  return (
    <>
      <View role="radiogroup" aria-label={t("wallpaper.presets")}>
        <Grid columnCount={5}>
          {GRADIENT_PRESETS.map(({ name, gradient: preset }) => (
            <Swatch
              key={name}
              label={t(`wallpaper.preset.${name}`)}
              isSelected={preset.from === gradient.from && preset.to === gradient.to}
              onPress={() => onChange({ ...preset, angle: gradient.angle })}
            >
              <GradientFill gradient={preset} />
            </Swatch>
          ))}
        </Grid>
      </View>
      <Section>
        {COLOR_STOPS.map((stop) => (
          <Row
            key={stop}
            label={t(`wallpaper.colorStop.${stop}`)}
            onPress={() => setEditedStop(stop)}
          >
            <Text variant="secondary" color="textSecondary" isTabular>
              {gradient[stop]}
            </Text>
            <ColorDot color={gradient[stop]} />
          </Row>
        ))}
        <SliderRow
          label={t("wallpaper.angle")}
          value={gradient.angle}
          valueLabel={t("wallpaper.degrees", { angle: gradient.angle })}
          min={0}
          max={MAX_GRADIENT_ANGLE}
          step={5}
          onChange={(angle) => onChange({ ...gradient, angle })}
        />
      </Section>
      {editedStop && (
        <ColorSheet
          title={t(`wallpaper.colorStopTitle.${editedStop}`)}
          initialColor={gradient[editedStop]}
          onSave={(color) => onChange({ ...gradient, [editedStop]: color })}
          onClose={() => setEditedStop(null)}
        />
      )}
    </>
  )
}
