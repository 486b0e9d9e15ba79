import { Platform, type PlatformAndroidStatic } from "react-native"

import type { PhoneInfo } from "./PhoneInfo"

const { Model, Version } = (Platform as PlatformAndroidStatic).constants

export const devicePhoneInfo: PhoneInfo = { model: Model, apiLevel: Version }
