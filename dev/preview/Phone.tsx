import { useWindowDimensions } from "react-native"
import { observer } from "mobx-react-lite"
import { SafeAreaFrameContext, SafeAreaInsetsContext } from "react-native-safe-area-context"

import type { AppProps } from "@/AppProviders"
import { LockApp } from "@/LockApp"
import { SettingsApp } from "@/SettingsApp"
import { ColorsContext, darkColors, lightColors } from "@/theme"
import { FontScaleContext } from "@/utils/useIsTextLarge"

import { type Device, updateDevice } from "../device"
import { StatusBar } from "./StatusBar"

const PORTRAIT_INSETS = { top: 32, right: 0, bottom: 20, left: 0 }
/** The camera cut-out is on the left. */
const LANDSCAPE_INSETS = { top: 24, right: 0, bottom: 16, left: 32 }

/** Stacks the two roots as Android stacks their Activities. */
export const Phone = observer(function Phone({
  device,
  ...appProps
}: AppProps & { device: Device }) {
  const { width, height } = useWindowDimensions()
  const insets = width > height ? LANDSCAPE_INSETS : PORTRAIT_INSETS
  const { isLockVisible, isScreenOn, openShortcut } = device
  const dialerName = device.lockOptions.isPhoneAppAllowed ? "Phone" : "Emergency dialer"

  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={insets}>
        <ColorsContext value={device.isDarkMode ? darkColors : lightColors}>
          <FontScaleContext value={device.fontScale}>
            <div
              className={device.isLocked ? "window" : "window uncovered"}
              inert={isLockVisible || !isScreenOn}
            >
              <SettingsApp {...appProps} />
              <StatusBar device={device} height={insets.top} />
            </div>
            {isLockVisible && (
              <div className="window above-sheets" inert={openShortcut !== null || !isScreenOn}>
                <LockApp {...appProps} />
              </div>
            )}
            {openShortcut && (
              <div className="window above-sheets system-app">
                <h1>{openShortcut === "call" ? dialerName : "Clock"}</h1>
                This app is open above the lock.
                <button onClick={() => updateDevice(device, { openShortcut: null })}>Back</button>
              </div>
            )}
            <div className="home-indicator above-sheets" />
            {!isScreenOn && <div className="window above-sheets screen-off" />}
          </FontScaleContext>
        </ColorsContext>
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  )
})
