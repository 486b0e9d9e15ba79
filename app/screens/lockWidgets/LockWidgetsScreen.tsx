import { StyleSheet, View } from "react-native"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { NOTIFICATION_MODES, type NotificationMode } from "@core/widgets/notifications"
import { Header, Screen, SegmentedControl } from "@/components/base"
import { PermissionBanner } from "@/components/permissions/PermissionBanner"
import { Row, Section, SwitchRow } from "@/components/settings"
import { useRootStore } from "@/models/useRootStore"
import { areCardsEnabled } from "@/models/widgets/widgetSettings"
import type { ScreenProps } from "@/navigators/routes"
import { spacing } from "@/theme"

import { MessageRow } from "./MessageRow"

export const LockWidgetsScreen = observer(function LockWidgetsScreen({
  navigation,
}: ScreenProps<"LockWidgets">) {
  const { t } = useTranslation()
  const { permissionStore } = useRootStore().lock
  const { torchStore, widgetSettings } = useRootStore().widgets
  const settings = widgetSettings.value
  const hasAccess = permissionStore.isGranted("notificationAccess")

  function openPermissionStep(): void {
    navigation.navigate("Permission", { permission: "notificationAccess" })
  }

  function setMusicEnabled(isMusicEnabled: boolean): void {
    widgetSettings.updateValue({ isMusicEnabled })
    if (isMusicEnabled && !hasAccess) openPermissionStep()
  }

  function setNotificationMode(notificationMode: NotificationMode): void {
    widgetSettings.updateValue({ notificationMode })
    if (notificationMode !== "off" && !hasAccess) openPermissionStep()
  }

  return (
    <Screen header={<Header title={t("widgets.title")} />}>
      {areCardsEnabled(settings) && !hasAccess && (
        <PermissionBanner permission="notificationAccess" onTurnOn={openPermissionStep} />
      )}
      <Section>
        <SwitchRow
          icon="batteryHigh"
          label={t("widgets.status.label")}
          value={settings.isStatusLineEnabled}
          onChange={(isStatusLineEnabled) => widgetSettings.updateValue({ isStatusLineEnabled })}
        />
        {torchStore.isPresent && (
          <SwitchRow
            icon="flashlight"
            label={t("widgets.torch.label")}
            description={t("widgets.torch.description")}
            value={settings.isTorchEnabled}
            onChange={(isTorchEnabled) => widgetSettings.updateValue({ isTorchEnabled })}
          />
        )}
        <MessageRow />
      </Section>
      <Section title={t("widgets.personalTitle")} note={t("widgets.personalNote")}>
        <SwitchRow
          icon="musicNotes"
          label={t("widgets.music.label")}
          value={settings.isMusicEnabled}
          onChange={setMusicEnabled}
        />
        <View>
          <Row
            icon="bell"
            label={t("widgets.notifications.label")}
            description={t(`widgets.notifications.description.${settings.notificationMode}`)}
          />
          <View style={styles.modes}>
            <SegmentedControl
              label={t("widgets.notifications.label")}
              options={NOTIFICATION_MODES}
              value={settings.notificationMode}
              getOptionLabel={(mode) => t(`widgets.notifications.mode.${mode}`)}
              onSelect={setNotificationMode}
            />
          </View>
        </View>
      </Section>
    </Screen>
  )
})

const styles = StyleSheet.create({
  modes: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
})
