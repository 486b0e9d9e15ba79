import { type ReactNode, useState } from "react"
import { StyleSheet, View } from "react-native"
import { useTranslation } from "react-i18next"

import { sizes, spacing } from "@/theme"

import { Badge, Button, Icon, Sheet, Text, Touchable } from "../base"

const STEPS = ["attempt", "open", "allow"] as const

export function RestrictedSettingsHelp({
  onOpenAppInfo,
}: {
  onOpenAppInfo: () => void
}): ReactNode {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={styles.link}>
        <Icon name="question" size={18} color="primary" />
        <Text variant="secondary" weight="semiBold" color="primary" style={styles.text}>
          {t("permissions.restricted.link")}
        </Text>
      </Touchable>
      {isOpen && (
        <Sheet
          title={t("permissions.restricted.title")}
          onClose={() => setIsOpen(false)}
          footer={<Button label={t("permissions.openAppInfo")} onPress={onOpenAppInfo} />}
        >
          <Text color="textSecondary">{t("permissions.restricted.reason")}</Text>
          {STEPS.map((step, index) => (
            <View key={step} style={styles.step}>
              <Badge tone="primary" label={String(index + 1)} />
              <Text style={styles.text}>{t(`permissions.restricted.steps.${step}`)}</Text>
            </View>
          ))}
        </Sheet>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  link: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.xs,
  },
  step: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm },
  text: { flexShrink: 1 },
})
