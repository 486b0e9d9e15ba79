import { StyleSheet, View } from "react-native"
import { observer } from "mobx-react-lite"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { LockHintProvider } from "@/components/lock/LockHint"
import { LockLayout } from "@/components/lock/LockLayout"
import { LockoutCountdown } from "@/components/lock/LockoutCountdown"
import { LockPrompt } from "@/components/lock/LockPrompt"
import { UnlockTransition } from "@/components/lock/UnlockTransition"
import { LockBackdrop } from "@/components/wallpaper/LockBackdrop"
import { WallpaperRegion } from "@/components/wallpaper/WallpaperRegion"
import { useRootStore } from "@/models/useRootStore"
import { useServices } from "@/services/useServices"
import { ColorsContext, useColors } from "@/theme"

import { GestureEntry } from "./GestureEntry"
import { KeypadEntry } from "./KeypadEntry"
import { LockoutWarningPill } from "./LockoutWarningPill"
import { NoticeCard } from "./NoticeCard"
import { useIsWindowOpaque } from "./useIsWindowOpaque"

export const LockScreen = observer(function LockScreen({ lockId }: { lockId: number }) {
  const { t } = useTranslation()
  const { appearanceSettings } = useRootStore().appearance
  const { lockStore, unlockStore } = useRootStore().lock
  const { lock } = useServices()
  const systemColors = useColors()
  const { lockout, method, phase, sendEvent } = unlockStore
  const isExiting = phase === "dismissing"
  const isWindowOpaque = useIsWindowOpaque(isExiting)
  const transition = {
    animation: appearanceSettings.value.animation,
    onExited: () => sendEvent({ type: "unlockAnimationEnded" }),
  }

  function renderContent(): ReactNode {
    if (phase === "notice") {
      const noticeCard = (
        <ColorsContext value={systemColors}>
          <NoticeCard />
        </ColorsContext>
      )
      return <LockLayout content="notice">{noticeCard}</LockLayout>
    }
    if (lockout) {
      return (
        <LockLayout content="lockout" prompt={<LockPrompt />}>
          <WallpaperRegion name="panel" content="text" style={styles.countdown}>
            <LockoutCountdown lockout={lockout} message={t("lock.lockoutMessage")} />
          </WallpaperRegion>
        </LockLayout>
      )
    }
    if (method === "gesture") return <GestureEntry />
    return (
      <LockLayout content={method} warning={<LockoutWarningPill />}>
        {/* The key shuffles the keypad again when the method changes or the screen turns off. */}
        <KeypadEntry key={`${method}-${lockStore.isScreenOn}`} />
      </LockLayout>
    )
  }

  return (
    <View
      testID="lock-screen"
      onLayout={() => lock.reportContentReady(lockId)}
      style={styles.screen}
    >
      {/* An opaque window has nothing behind it, so its wallpaper stays until the lock closes. */}
      <UnlockTransition
        {...transition}
        testID="unlock-transition"
        isExiting={isExiting && !isWindowOpaque}
      >
        <LockBackdrop>
          <UnlockTransition
            {...transition}
            testID="content-transition"
            isExiting={isExiting && isWindowOpaque}
          >
            <LockHintProvider>{renderContent()}</LockHintProvider>
          </UnlockTransition>
        </LockBackdrop>
      </UnlockTransition>
    </View>
  )
})

const styles = StyleSheet.create({
  // Only LockBackdrop is opaque, so that the unlock animation uncovers the app behind the lock.
  screen: { flex: 1, overflow: "hidden" },
  countdown: { alignSelf: "center" },
})
