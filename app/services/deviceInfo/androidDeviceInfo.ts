import { Platform, type PlatformAndroidStatic } from "react-native"

import type { DeviceInfo } from "./DeviceInfo"

export const androidDeviceInfo: DeviceInfo = {
  model: (Platform as PlatformAndroidStatic).constants.Model,
}
