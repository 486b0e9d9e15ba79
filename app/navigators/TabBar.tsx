import { View } from "react-native"
import type { BottomTabBarProps } from "@react-navigation/bottom-tabs"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { useRootStore } from "@/models/useRootStore"
import { useServices } from "@/services/useServices"
import { createThemedStyles } from "@/theme"
import { useContentSize } from "@/utils/useContentSize"

import { TabButton } from "./TabButton"

const TABS = [
  { name: "LockTab", icon: "lockKey" },
  { name: "IntruderTab", icon: "userFocus" },
  { name: "AppearanceTab", icon: "palette" },
] as const

/** The ad slot and the tabs: stacked in portrait, and side by side in landscape to save height. */
export const TabBar = observer(function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation()
  const { intruderLogStore, mailAccountStore } = useRootStore().intruder
  const { AdBanner } = useServices()
  const { isLandscape } = useContentSize()
  const styles = useStyles()
  const mailWarning = mailAccountStore.isFailing ? t("intruderStatus.email.failing") : undefined
  const insetPadding = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
  }

  return (
    <View style={[styles.bar, isLandscape && styles.landscapeBar, insetPadding]}>
      <View style={[styles.slot, isLandscape && styles.landscapeSlot]}>
        <AdBanner
          slotIndex={state.index}
          onOpenScreen={({ name, params }) => navigation.navigate(name, params)}
        />
      </View>
      <View role="tablist" style={[styles.slot, styles.tabs, isLandscape && styles.landscapeSlot]}>
        {TABS.map(({ name, icon }) => (
          <TabButton
            key={name}
            icon={icon}
            label={t(`home.tabs.${name}`)}
            badgeCount={name === "IntruderTab" ? intruderLogStore.newEventCount : 0}
            warning={name === "IntruderTab" ? mailWarning : undefined}
            isSelected={state.routes[state.index].name === name}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </View>
    </View>
  )
})

const useStyles = createThemedStyles((colors) => ({
  bar: { backgroundColor: colors.card },
  landscapeBar: { flexDirection: "row-reverse" },
  slot: { borderTopWidth: 1, borderColor: colors.divider },
  landscapeSlot: { flex: 1 },
  tabs: { flexDirection: "row" },
}))
