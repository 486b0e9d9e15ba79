import { Linking, StyleSheet } from "react-native"
import type { ReactNode } from "react"

import { i18n } from "@/i18n"
import { sizes } from "@/theme"
import { logError } from "@/utils/logger"

import { Text } from "./Text"
import { hideErrorToast, showToast } from "./Toast"
import { Touchable } from "./Touchable"

export function openExternalUrl(url: string): void {
  hideErrorToast()
  Linking.openURL(url).catch(() => {
    // The native error quotes `url`, which can hold the phone's coordinates.
    logError("Opening a link", new Error("Linking.openURL rejected"))
    showToast("error", i18n.t("common.linkFailed"))
  })
}

export function ExternalLink({ label, url }: { label: string; url: string }): ReactNode {
  return (
    <Touchable role="link" onPress={() => openExternalUrl(url)} style={styles.link}>
      <Text variant="secondary" weight="medium" color="primary" numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  link: { justifyContent: "center", minHeight: sizes.touchTarget },
})
