import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"

import { parseHexColor } from "@core/color/color"

import { FormSheet } from "../base"
import { ColorFields } from "./ColorFields"

type ColorSheetProps = {
  title: string
  initialColor: string
  /** Receives "#RRGGBB". Saving also closes the sheet. */
  onSave: (color: string) => void
  onClose: () => void
}

export function ColorSheet({ title, initialColor, onSave, onClose }: ColorSheetProps): ReactNode {
  const { t } = useTranslation()
  const [hexInput, setHexInput] = useState(initialColor)
  const [hasSubmitted, setHasSubmitted] = useState(false)
  const color = parseHexColor(hexInput)

  function handleSubmit(): void {
    setHasSubmitted(true)
    if (color === null) return
    onClose()
    onSave(color)
  }

  return (
    <FormSheet
      title={title}
      submitLabel={t("color.use")}
      discardMessage={t("color.discardMessage")}
      hasChanges={color !== parseHexColor(initialColor)}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <ColorFields
        hexInput={hexInput}
        fallbackColor={initialColor}
        error={hasSubmitted && color === null ? t("color.invalidHex") : null}
        onChange={setHexInput}
        onSubmit={handleSubmit}
      />
    </FormSheet>
  )
}
