import { Linking, StyleSheet } from "react-native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { sizes } from "@/theme"

import { Text } from "./Text"
import { showToast } from "./Toast"
import { Touchable } from "./Touchable"

export function ExternalLink({ label, url }: { label: string; url: string }): ReactNode {
  const { t } = useTranslation()

  function openUrl(): void {
    Linking.openURL(url).catch(() => showToast("error", t("common.linkFailed")))
  }

  return (
    <Touchable role="link" onPress={openUrl} style={styles.link}>
      <Text variant="secondary" weight="medium" color="primary" numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  link: { justifyContent: "center", minHeight: sizes.touchTarget },
})
