import { StyleSheet, View } from "react-native"
import { observer } from "mobx-react-lite"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { LockHintProvider } from "@/components/lock/LockHint"
import { LockLayout } from "@/components/lock/LockLayout"
import { LockoutCountdown } from "@/components/lock/LockoutCountdown"
import { LockPrompt } from "@/components/lock/LockPrompt"
import { UnlockTransition } from "@/components/lock/UnlockTransition"
import { Wallpaper } from "@/components/wallpaper/Wallpaper"
import { WallpaperRegion } from "@/components/wallpaper/WallpaperRegion"
import { useRootStore } from "@/models/useRootStore"
import { useServices } from "@/services/useServices"
import { ColorsContext, useColors, wallpaperColors } from "@/theme"

import { GestureEntry } from "./GestureEntry"
import { IntruderNoticeCard } from "./IntruderNoticeCard"
import { KeypadEntry } from "./KeypadEntry"

export const LockScreen = observer(function LockScreen({ lockId }: { lockId: number }) {
  const { t } = useTranslation()
  const { appearanceSettings, wallpaperStore } = useRootStore().appearance
  const { lockStore, unlockStore } = useRootStore().lock
  const { noticeStore } = useRootStore().intruder
  const { lock } = useServices()
  const systemColors = useColors()
  const { lockout, method, phase, sendEvent } = unlockStore

  function renderContent(): ReactNode {
    if (phase === "notice" && noticeStore.notice) {
      const noticeCard = (
        <ColorsContext value={systemColors}>
          <IntruderNoticeCard notice={noticeStore.notice} />
        </ColorsContext>
      )
      return <LockLayout content="notice">{noticeCard}</LockLayout>
    }
    if (lockout) {
      return (
        <LockLayout content="lockout" prompt={<LockPrompt />}>
          <WallpaperRegion name="panel" isTextOnly style={styles.countdown}>
            <LockoutCountdown lockout={lockout} message={t("lock.lockoutMessage")} />
          </WallpaperRegion>
        </LockLayout>
      )
    }
    if (method === "gesture") return <GestureEntry />
    return (
      <LockLayout content={method}>
        {/* The key shuffles the keypad again when the method changes or the screen turns off. */}
        <KeypadEntry key={`${method}-${lockStore.isScreenOn}`} />
      </LockLayout>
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
          animation={appearanceSettings.value.animation}
          isExiting={phase === "dismissing"}
          onExited={() => sendEvent({ type: "unlockAnimationEnded" })}
        >
          <Wallpaper
            source={wallpaperStore.source}
            hasPanel={method !== "gesture" || lockout !== null}
          />
          {(phase === "notice" || lockout !== null) && <View style={styles.dimmer} />}
          <LockHintProvider>{renderContent()}</LockHintProvider>
        </UnlockTransition>
      </View>
    </ColorsContext>
  )
})

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden", backgroundColor: wallpaperColors.background },
  countdown: { alignSelf: "center" },
  dimmer: { position: "absolute", inset: 0, backgroundColor: wallpaperColors.card },
})
