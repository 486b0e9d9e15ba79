import { type ReactNode, useRef, useState } from "react"
import { StyleSheet, View } from "react-native"
import { useTranslation } from "react-i18next"
import ColorPicker, { type ColorPickerRef, HueSlider, Panel1 } from "reanimated-color-picker"

import { parseHexColor } from "@core/color/color"
import { radius, spacing } from "@/theme"
import { useContentSize } from "@/utils/useContentSize"

import { Button, Sheet, TextField, VERBATIM_INPUT } from "../base"
import { ColorDot } from "./ColorDot"

type ColorSheetProps = {
  title: string
  initialColor: string
  /** Receives "#RRGGBB". Saving also closes the sheet. */
  onSave: (color: string) => void
  onClose: () => void
}

export function ColorSheet({ title, initialColor, onSave, onClose }: ColorSheetProps): ReactNode {
  const { t } = useTranslation()
  const { isLandscape } = useContentSize()
  const picker = useRef<ColorPickerRef>(null)
  const [hexInput, setHexInput] = useState(initialColor)
  const [hasSubmitted, setHasSubmitted] = useState(false)
  const color = parseHexColor(hexInput)

  function handleHexChange(input: string): void {
    setHexInput(input)
    const typedColor = parseHexColor(input)
    if (typedColor) picker.current?.setColor(typedColor)
  }

  function handleSubmit(): void {
    setHasSubmitted(true)
    if (color === null) return
    onClose()
    onSave(color)
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t("color.use")} onPress={handleSubmit} />}
    >
      <View style={[styles.content, isLandscape && styles.landscapeContent]}>
        <View style={isLandscape && styles.column}>
          <ColorPicker
            ref={picker}
            value={initialColor}
            thumbSize={28}
            sliderThickness={28}
            boundedThumb
            onChangeJS={({ hex }) => setHexInput(hex.toUpperCase())}
            style={styles.content}
          >
            <Panel1
              accessibilityLabel={t("color.shade")}
              style={[styles.shadePanel, isLandscape && styles.landscapeShadePanel]}
            />
            <HueSlider accessibilityLabel={t("color.hue")} style={styles.hueSlider} />
          </ColorPicker>
        </View>
        <View style={isLandscape && styles.column}>
          <TextField
            {...VERBATIM_INPUT}
            label={t("color.hex")}
            value={hexInput}
            error={hasSubmitted && color === null ? t("color.invalidHex") : null}
            accessory={<View style={styles.sample}>{color && <ColorDot color={color} />}</View>}
            onChangeText={handleHexChange}
            onSubmitEditing={handleSubmit}
          />
        </View>
      </View>
    </Sheet>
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
