import { View } from "react-native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { MAX_PIN_LENGTH } from "@core/pin/pin"
import { TIME_PIN_PARTS, type TimePinPart } from "@core/timePin/timePin"
import { Icon, IconButton, Text, Touchable } from "@/components/base"
import { Row, Section } from "@/components/settings"
import { createThemedStyles, radius, sizes, spacing } from "@/theme"

type PartsEditorProps = { parts: TimePinPart[]; onChange: (parts: TimePinPart[]) => void }

export function PartsEditor({ parts, onChange }: PartsEditorProps): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()

  function swapWithNextPart(index: number): void {
    onChange([...parts.slice(0, index), parts[index + 1], parts[index], ...parts.slice(index + 2)])
  }

  function renderPart(part: TimePinPart, index: number): ReactNode {
    const name = t(`builder.part.${part}`)
    const label = t("builder.partLabel", { name, number: index + 1 })
    return (
      // A removal remounts every row, so that a double tap cannot reach an equal neighbour.
      <Row key={`${parts.length}-${index}`} label={name}>
        <View style={styles.partActions}>
          <IconButton
            icon="arrowUp"
            label={t("builder.moveUp", { label })}
            isDisabled={index === 0}
            onPress={() => swapWithNextPart(index - 1)}
          />
          <IconButton
            icon="arrowDown"
            label={t("builder.moveDown", { label })}
            isDisabled={index === parts.length - 1}
            onPress={() => swapWithNextPart(index)}
          />
          <IconButton
            icon="x"
            label={t("builder.remove", { label })}
            onPress={() => onChange(parts.filter((_, partIndex) => partIndex !== index))}
          />
        </View>
      </Row>
    )
  }

  function renderAddButton(part: TimePinPart): ReactNode {
    const name = t(`builder.part.${part}`)
    return (
      <Touchable
        key={part}
        aria-label={t("builder.add", { name })}
        // Each part has at least one digit.
        disabled={parts.length >= MAX_PIN_LENGTH}
        onPress={() => onChange([...parts, part])}
        style={styles.addButton}
      >
        <Icon name="plus" size={14} color="primary" weight="bold" />
        <Text variant="secondary" weight="semiBold" color="primary">
          {name}
        </Text>
      </Touchable>
    )
  }

  return (
    <Section title={t("builder.parts")}>
      <View style={styles.addButtons}>{TIME_PIN_PARTS.map(renderAddButton)}</View>
      {parts.map(renderPart)}
    </Section>
  )
}

const useStyles = createThemedStyles((colors) => ({
  partActions: { flexDirection: "row", marginRight: -spacing.sm },
  addButtons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs, padding: spacing.sm },
  addButton: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xxs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.button,
    backgroundColor: colors.primaryTint,
  },
}))
