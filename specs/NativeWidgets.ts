import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from "react-native"

export type NativeBatteryStatus = { levelPercent: number; isCharging: boolean }

export type NativeAlarm = { triggerTime: number; isFromAlarmApp: boolean }

export type NativeTorchStatus = { isPresent: boolean; isOn: boolean }

export type NativeMediaSession = {
  id: string
  /** A PlaybackState.STATE_ constant. */
  state: number
  /** A mask of PlaybackState.ACTION_ constants. */
  actions: number
  title: string
  artist: string
  artworkUri: string | null
}

export type NativeNotification = {
  key: string
  packageName: string
  groupKey: string
  postTime: number
  title: string
  text: string
  /** A mask of Notification.FLAG_ constants. */
  flags: number
  /** The Notification.VISIBILITY_ constant that the app set. */
  visibility: number
  /** The one that the owner or a work policy set, or Ranking.VISIBILITY_NO_OVERRIDE. */
  visibilityOverride: number
  /** A mask of NotificationManager.Policy.SUPPRESSED_EFFECT_ constants. */
  suppressedEffects: number
  isAmbient: boolean
  isSuspended: boolean
  hasMediaSession: boolean
}

export type NativeNotificationSender = {
  appName: string
  iconUri: string | null
  /** A signed 32-bit ARGB value, or 0 when the app set no colour. */
  color: number
}

export interface Spec extends TurboModule {
  /**
   * Emits onSourceChanged with `subscriptionId` at each change of `source`, which is "battery",
   * "nextAlarm", "torch", "music" or "notifications".
   */
  startObserving(subscriptionId: number, source: string): Promise<void>
  stopObserving(subscriptionId: number): Promise<void>
  getBatteryStatus(): Promise<NativeBatteryStatus>
  getNextAlarm(): Promise<NativeAlarm | null>
  /** `isOn` is current only while the torch is observed. */
  getTorchStatus(): Promise<NativeTorchStatus>
  setTorchOn(isOn: boolean): Promise<void>
  getMediaSessions(): Promise<NativeMediaSession[]>
  /** `command` is "play", "pause", "previous" or "next". */
  sendMediaCommand(sessionId: string, command: string): Promise<void>
  getNotifications(): Promise<NativeNotification[]>
  getNotificationSender(key: string): Promise<NativeNotificationSender | null>
  openNotification(key: string): Promise<void>
  readonly onSourceChanged: CodegenTypes.EventEmitter<number>
}

export default TurboModuleRegistry.getEnforcing<Spec>("ParaphWidgets")
