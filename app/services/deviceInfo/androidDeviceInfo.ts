import { Platform, type PlatformAndroidStatic } from "react-native"

import type { DeviceInfo } from "./DeviceInfo"

const { Model, Version } = (Platform as PlatformAndroidStatic).constants

export const androidDeviceInfo: DeviceInfo = { model: Model, apiLevel: Version }
