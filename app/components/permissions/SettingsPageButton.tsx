import { type ReactNode, useState } from "react"
import { StyleSheet, View } from "react-native"
import { useTranslation } from "react-i18next"

import type { SettingsPage } from "@/services/permissions/PermissionService"
import { useServices } from "@/services/useServices"
import { spacing } from "@/theme"
import { logError } from "@/utils/logger"

import { Banner, Button } from "../base"
import { openPageOrAppInfo } from "./openPageOrAppInfo"

type SettingsPageButtonProps = { label: string; page: SettingsPage }

/** Opens `page` of Android's Settings. It shows its own error, because a sheet covers toasts. */
export function SettingsPageButton({ label, page }: SettingsPageButtonProps): ReactNode {
  const { t } = useTranslation()
  const { permissions } = useServices()
  const [hasFailed, setHasFailed] = useState(false)

  async function openPage(): Promise<void> {
    setHasFailed(false)
    try {
      await openPageOrAppInfo(permissions, page)
    } catch (error) {
      logError("Opening Settings", error)
      setHasFailed(true)
    }
  }

  return (
    <View style={styles.container}>
      <Button label={label} onPress={openPage} />
      {hasFailed && <Banner tone="error" message={t("permissions.openFailed")} />}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
})
