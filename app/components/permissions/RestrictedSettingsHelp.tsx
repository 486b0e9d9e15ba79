import { type ReactNode, useState } from "react"
import { StyleSheet } from "react-native"
import { useTranslation } from "react-i18next"

import { sizes, spacing } from "@/theme"

import { Icon, Sheet, Text, Touchable } from "../base"
import { NumberedSteps } from "../settings/NumberedSteps"
import { SettingsPageButton } from "./SettingsPageButton"

const STEPS = ["attempt", "open", "allow"] as const

export function RestrictedSettingsHelp(): ReactNode {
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
          footer={<SettingsPageButton label={t("permissions.openAppInfo")} page="appInfo" />}
        >
          <Text color="textSecondary">{t("permissions.restricted.reason")}</Text>
          <NumberedSteps steps={STEPS.map((step) => t(`permissions.restricted.steps.${step}`))} />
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
  text: { flexShrink: 1 },
})
