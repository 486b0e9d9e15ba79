import { StyleSheet, View } from "react-native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { KEYPAD_DIGITS } from "@core/pin/pin"
import { sizes } from "@/theme"

import { Icon, Text } from "../base"
import { KeypadKey } from "./KeypadKey"

const ROW_COUNT = 4
const COLUMN_COUNT = 3
const MAX_ROW_HEIGHT = 86
const MIN_COLUMN_WIDTH = 76
/** From this size a digit is large text, for which a contrast of 3:1 on its key is enough. */
const MIN_DIGIT_SIZE = 24
const COLUMN_EXTRA_WIDTH = 12

export type PinEntry = {
  digitCount: number
  appendDigit: (digit: string) => void
  deleteDigit: () => void
  submitPin: () => void
}

type KeypadProps = {
  entry: PinEntry
  /** The keypad shrinks to this height, down to the minimum touch target. */
  availableHeight: number
  /** The ten digits in reading order. */
  digits?: string[]
}

export function Keypad({ entry, availableHeight, digits = KEYPAD_DIGITS }: KeypadProps): ReactNode {
  const { t } = useTranslation()
  const fittingRowHeight = Math.floor(availableHeight / ROW_COUNT)
  const rowHeight = Math.max(sizes.touchTarget, Math.min(fittingRowHeight, MAX_ROW_HEIGHT))
  const keySize = Math.round(rowHeight * 0.85)
  const fontSize = Math.max(keySize * 0.42, MIN_DIGIT_SIZE)
  const digitStyle = { fontSize, lineHeight: fontSize * 1.3 }
  const keypadSize = {
    width: Math.max(rowHeight + COLUMN_EXTRA_WIDTH, MIN_COLUMN_WIDTH) * COLUMN_COUNT,
    height: rowHeight * ROW_COUNT,
  }

  function renderDigit(digit: string): ReactNode {
    return (
      <KeypadKey
        key={digit}
        label={digit}
        size={keySize}
        isFilled
        onPress={() => entry.appendDigit(digit)}
      >
        <Text allowFontScaling={false} style={digitStyle}>
          {digit}
        </Text>
      </KeypadKey>
    )
  }

  return (
    <View style={[styles.keypad, keypadSize]}>
      {digits.slice(0, -1).map(renderDigit)}
      <KeypadKey label={t("keypad.delete")} size={keySize} onPress={entry.deleteDigit}>
        <Icon name="backspace" size={MIN_DIGIT_SIZE} />
      </KeypadKey>
      {digits.slice(-1).map(renderDigit)}
      <KeypadKey label={t("keypad.submit")} size={keySize} onPress={entry.submitPin}>
        <Icon name="arrowRight" size={MIN_DIGIT_SIZE} />
      </KeypadKey>
    </View>
  )
}

const styles = StyleSheet.create({
  keypad: { alignSelf: "center", flexDirection: "row", flexWrap: "wrap" },
})
