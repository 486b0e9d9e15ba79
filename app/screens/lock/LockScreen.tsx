import { type ReactNode, useState } from "react"
import { StyleSheet, View } from "react-native"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import type { AttemptMethod } from "@core/unlock/attempt"
import { LockFooter } from "@/components/lock/LockFooter"
import { LockLayout } from "@/components/lock/LockLayout"
import { LockoutCountdown } from "@/components/lock/LockoutCountdown"
import { UnlockTransition } from "@/components/lock/UnlockTransition"
import { Wallpaper } from "@/components/wallpaper/Wallpaper"
import { useRootStore } from "@/models/helpers/useRootStore"
import { useServices } from "@/services/useServices"
import { ColorsContext, useColors, wallpaperColors } from "@/theme"

import { GestureEntry } from "./GestureEntry"
import { IntruderNoticeCard } from "./IntruderNoticeCard"
import { KeypadEntry } from "./KeypadEntry"

export const LockScreen = observer(function LockScreen({ lockId }: { lockId: number }) {
  const { t } = useTranslation()
  const { appearanceStore, attemptStore, lockStore, unlockStore, wallpaperStore } = useRootStore()
  const { lock } = useServices()
  const systemColors = useColors()
  const [selectedMethod, setSelectedMethod] = useState<AttemptMethod | null>(null)
  const method = selectedMethod ?? lockStore.activeMethods.at(0) ?? "recovery"
  const { phase } = unlockStore

  // Each time the screen comes on, the lock starts with its first method.
  if (!lockStore.isScreenOn && selectedMethod !== null) setSelectedMethod(null)

  function renderContent(): ReactNode {
    if (phase.name === "notice") {
      const noticeCard = (
        <ColorsContext value={systemColors}>
          <IntruderNoticeCard notice={phase.notice} />
        </ColorsContext>
      )
      return <LockLayout panel={noticeCard} isUnlocked />
    }
    if (attemptStore.isLockedOut) {
      return (
        <LockLayout
          panel={<LockoutCountdown message={t("lock.lockoutMessage")} />}
          footer={<LockFooter onOpenShortcut={lock.openShortcut} />}
        />
      )
    }
    if (method === "gesture") return <GestureEntry onSelectMethod={setSelectedMethod} />
    // The key discards typed digits when the method changes or the screen turns off.
    return (
      <KeypadEntry
        key={`${method}-${lockStore.isScreenOn}`}
        method={method}
        onSelectMethod={setSelectedMethod}
      />
    )
  }

  return (
    <ColorsContext value={wallpaperColors}>
      <View
        testID="lock-screen"
        onLayout={() => lock.reportContentReady(lockId)}
        style={styles.screen}
      >
        <UnlockTransition
          animation={appearanceStore.animation}
          isExiting={phase.name === "dismissing"}
          onExited={() => lock.requestDismiss({ shouldOpenSettings: false })}
        >
          <Wallpaper
            source={wallpaperStore.source}
            hasPanel={method !== "gesture" || attemptStore.isLockedOut}
          />
          {(phase.name === "notice" || attemptStore.isLockedOut) && <View style={styles.dimmer} />}
          {renderContent()}
        </UnlockTransition>
      </View>
    </ColorsContext>
  )
})

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden", backgroundColor: wallpaperColors.background },
  dimmer: { position: "absolute", inset: 0, backgroundColor: wallpaperColors.card },
})
