import type { NavigatorScreenParams } from "@react-navigation/native"
import type { NativeStackScreenProps } from "@react-navigation/native-stack"

import type { GestureKind } from "@core/gesture/enrollment"
import type { UnlockMethod, UnlockMode } from "@core/unlock/unlockMode"
import type { HelpTopic } from "@/config/helpTopics"
import type { SoundEvent } from "@/config/sounds"
import type { PhotoDraft } from "@/models/appearance/appearanceSettings"
import type { Permission, SetupPermission } from "@/services/permissions/PermissionService"

/** `targetMode` is the unlock mode to apply once all of its methods are set up. */
type SetupParams = { targetMode?: UnlockMode }

export type TabRoutes = {
  LockTab: undefined
  IntruderTab: undefined
  AppearanceTab: undefined
}

export type StackRoutes = {
  Welcome: undefined
  OnboardingPermission: { permission: SetupPermission }
  OnboardingMaker: undefined
  OnboardingPin: undefined
  OnboardingGesture: undefined
  OnboardingEnableLock: { method: UnlockMethod }
  OnboardingTrial: undefined
  Home: NavigatorScreenParams<TabRoutes> | undefined
  Permission: { permission: Permission }
  RecoveryPin: undefined
  GestureManager: undefined
  GestureRecorder: SetupParams & { gestureId?: string; kind?: GestureKind }
  GestureTest: undefined
  TimePin: SetupParams | undefined
  TimePinBuilder: SetupParams & { use24h: boolean; shuffleKeypad: boolean }
  IntruderLog: undefined
  IntruderEvent: { eventId: string }
  IntruderPhoto: { eventId: string; initialIndex: number }
  MailAccount: undefined
  WallpaperPicker: undefined
  WallpaperFraming: { draft: PhotoDraft }
  ClockSettings: undefined
  TrailSettings: undefined
  SoundPicker: { event: SoundEvent }
  LockPreview: undefined
  LockWidgets: undefined
  ProtectionCheck: undefined
  Privacy: undefined
  Help: undefined
  HelpTopic: { topic: HelpTopic }
  Licenses: undefined
  LicenseText: { libraryIndex: number }
}

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>
