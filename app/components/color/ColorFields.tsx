import { type ReactNode, useRef, useState } from "react"
import { StyleSheet, View } from "react-native"
import { useTranslation } from "react-i18next"
import ColorPicker, { type ColorPickerRef, HueSlider, Panel1 } from "reanimated-color-picker"

import { parseHexColor } from "@core/color/color"
import { radius, spacing } from "@/theme"
import { useContentSize } from "@/utils/useContentSize"

import { DoubleTapGuard, TextField, VERBATIM_INPUT } from "../base"
import { ColorDot } from "./ColorDot"

type ColorFieldsProps = {
  hexInput: string
  /** The picker starts at this colour if `hexInput` is invalid. */
  fallbackColor: string
  error: string | null
  onChange: (hexInput: string) => void
  onSubmit: () => void
}

/** A colour picker and a field for its hex code. Each follows the other. */
export function ColorFields({
  hexInput,
  fallbackColor,
  error,
  onChange,
  onSubmit,
}: ColorFieldsProps): ReactNode {
  const { t } = useTranslation()
  const { isLandscape } = useContentSize()
  const picker = useRef<ColorPickerRef>(null)
  const color = parseHexColor(hexInput)
  // A value that changed with each drag event would move the thumb back behind the finger.
  const [initialPickerColor] = useState(color ?? fallbackColor)

  function handleHexChange(input: string): void {
    onChange(input)
    const typedColor = parseHexColor(input)
    if (typedColor) picker.current?.setColor(typedColor)
  }

  return (
    <View style={[styles.content, isLandscape && styles.landscapeContent]}>
      <DoubleTapGuard style={isLandscape && styles.column}>
        <ColorPicker
          ref={picker}
          value={initialPickerColor}
          thumbSize={28}
          sliderThickness={28}
          boundedThumb
          onChangeJS={({ hex }) => onChange(hex.toUpperCase())}
          style={styles.content}
        >
          <Panel1
            accessibilityLabel={t("color.shade")}
            style={[styles.shadePanel, isLandscape && styles.landscapeShadePanel]}
          />
          <HueSlider accessibilityLabel={t("color.hue")} style={styles.hueSlider} />
        </ColorPicker>
      </DoubleTapGuard>
      <View style={isLandscape && styles.column}>
        <TextField
          {...VERBATIM_INPUT}
          label={t("color.hex")}
          value={hexInput}
          error={error}
          accessory={<View style={styles.sample}>{color && <ColorDot color={color} />}</View>}
          onChangeText={handleHexChange}
          onSubmitEditing={onSubmit}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  landscapeContent: { flexDirection: "row" },
  column: { flex: 1 },
  shadePanel: { height: 168, borderRadius: radius.card },
  landscapeShadePanel: { height: 96 },
  hueSlider: { borderRadius: radius.hero },
  sample: { paddingRight: spacing.sm },
})
