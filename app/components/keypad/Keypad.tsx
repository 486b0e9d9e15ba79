import { StyleSheet, View } from "react-native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { KEYPAD_DIGITS } from "@core/pin/pin"
import { sizes } from "@/theme"
import { useContentSize } from "@/utils/useContentSize"

import { Icon, Text } from "../base"
import { KeypadKey } from "./KeypadKey"

/** From 24 dp a digit is large text, for which a contrast of 3:1 on its key is enough. */
const FULL_SIZES = {
  short: { width: 240, height: 288, fontSize: 24 },
  tall: { width: 288, height: 344, fontSize: 30 },
}
const MIN_HEIGHT = 4 * sizes.touchTarget
const ICON_SIZE = 24

export type PinEntry = {
  digitCount: number
  appendDigit: (digit: string) => void
  deleteDigit: () => void
  submitPin: () => void
}

type KeypadProps = {
  entry: PinEntry
  /** The ten digits in reading order. */
  digits?: string[]
  /** Takes only the height that its siblings leave, instead of shrinking together with them. */
  isSizedLast?: boolean
  /** Gives Delete and Submit the fill of the digits. */
  areIconKeysFilled?: boolean
  isSubmitPrimary?: boolean
}

/** Shrinks to fit its parent, down to the minimum touch target. */
export function Keypad({
  entry,
  digits = KEYPAD_DIGITS,
  isSizedLast,
  areIconKeysFilled,
  isSubmitPrimary,
}: KeypadProps): ReactNode {
  const { t } = useTranslation()
  const { width, height, fontSize } = FULL_SIZES[useContentSize().isTall ? "tall" : "short"]
  const heightStyle = isSizedLast
    ? { flexGrow: 1, height: MIN_HEIGHT, maxHeight: height }
    : { height }

  function renderDigit(digit: string): ReactNode {
    return (
      <KeypadKey key={digit} label={digit} isFilled onPress={() => entry.appendDigit(digit)}>
        <Text allowFontScaling={false} style={{ fontSize, lineHeight: fontSize * 1.3 }}>
          {digit}
        </Text>
      </KeypadKey>
    )
  }

  return (
    <View style={[styles.keypad, { width }, heightStyle]}>
      <View style={styles.row}>{digits.slice(0, 3).map(renderDigit)}</View>
      <View style={styles.row}>{digits.slice(3, 6).map(renderDigit)}</View>
      <View style={styles.row}>{digits.slice(6, 9).map(renderDigit)}</View>
      <View style={styles.row}>
        <KeypadKey
          label={t("keypad.delete")}
          isFilled={areIconKeysFilled}
          onPress={entry.deleteDigit}
        >
          <Icon name="backspace" size={ICON_SIZE} />
        </KeypadKey>
        {renderDigit(digits[9])}
        <KeypadKey
          label={t("keypad.submit")}
          isFilled={areIconKeysFilled}
          isPrimary={isSubmitPrimary}
          onPress={entry.submitPin}
        >
          <Icon name="arrowRight" size={ICON_SIZE} color={isSubmitPrimary ? "onFill" : "text"} />
        </KeypadKey>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  keypad: { flexShrink: 1, alignSelf: "center", minHeight: MIN_HEIGHT },
  row: { flex: 1, flexDirection: "row" },
})
