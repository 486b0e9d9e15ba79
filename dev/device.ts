import { observable, runInAction } from "mobx"

import type { MailFailureKind } from "@core/mail/mailFailure"
import type { SystemStatus } from "@core/protection/checks"
import type { PromptResult } from "@core/protection/promptStatus"
import type { RecoveryPinRecord } from "@core/recoveryPin/recoveryPin"
import {
  computeRemainingMs,
  createDeadline,
  type Deadline,
  type Instant,
} from "@core/time/deadline"
import type { FallbackAttempt } from "@core/unlock/attempt"
import type { Shortcut } from "@core/unlock/lockStatus"
import type { PermissionGrants } from "@/services/permissions/PermissionService"
import type { SharedContent } from "@/services/sharing/SharingService"

import { FACTORY_SYSTEM_STATUS } from "./samples/systemStatus"
import { FACTORY_LOCK_SERVICE_STATE, type LockServiceState } from "./standIns/lockServiceState"
import { FACTORY_WIDGET_STATE, WIDGET_SERVICES, type WidgetState } from "./standIns/widgetState"

export const BEHAVIORS = ["succeed", "fail", "hang"] as const
export type Behavior = (typeof BEHAVIORS)[number]

export const CONFIGURABLE_SERVICES = [
  "mailer",
  "camera",
  "location",
  "search",
  "files",
  "storage",
  "protection",
  ...WIDGET_SERVICES,
] as const
export type ConfigurableService = (typeof CONFIGURABLE_SERVICES)[number]

export type SentMessage = {
  to: string
  subject: string
  body: string
  attachmentPath: string | null
}

/** The part of the simulated phone that survives a reboot. */
export type PersistentState = LockServiceState &
  WidgetState & {
    storage: Record<string, string>
    secrets: Record<string, string>
    /** The URI of each file's content, by path. */
    files: Record<string, string>
    isLockEnabled: boolean
    recoveryPin: RecoveryPinRecord | null
    fallbackAttempts: FallbackAttempt[]
    bootCount: number
    grants: PermissionGrants
    /** How the owner answers a permission's prompt or Settings page. */
    promptResult: PromptResult
    systemStatus: SystemStatus
    isAirplaneMode: boolean
    /** Whether Android reports no internet access on a connected network, as on some VPNs. */
    isInternetUnverified: boolean
    isDarkMode: boolean
    fontScale: number
    isLandscape: boolean
    languageTag: string
    is24Hour: boolean
    clockOffsetMs: number
    behaviors: Partial<Record<ConfigurableService, Behavior>>
    /** How the mailer fails when it is set to. */
    mailFailureKind: MailFailureKind
    outbox: SentMessage[]
  }

/** The simulated phone, as one observable object that the stand-ins read and write. */
export type Device = PersistentState & {
  /** The value of performance.now() at the boot. */
  bootTimeMs: number
  isScreenOn: boolean
  isLocked: boolean
  lockCount: number
  /** The end of the lock delay, between the screen-off that locked the phone and the next wake. */
  releaseDeadline: Deadline | null
  isLockVisible: boolean
  isPortraitLocked: boolean
  openShortcut: Shortcut | null
  playedSounds: string[]
  /** What the share sheet last received. */
  sharedContent: SharedContent | null
}

const FACTORY_STATE: PersistentState = {
  ...FACTORY_LOCK_SERVICE_STATE,
  ...FACTORY_WIDGET_STATE,
  storage: {},
  secrets: {},
  files: {},
  isLockEnabled: false,
  recoveryPin: null,
  fallbackAttempts: [],
  bootCount: 0,
  grants: {
    overlay: false,
    accessibility: false,
    camera: false,
    notifications: false,
    location: false,
    notificationAccess: false,
  },
  promptResult: "granted",
  systemStatus: FACTORY_SYSTEM_STATUS,
  isAirplaneMode: false,
  isInternetUnverified: false,
  isDarkMode: false,
  fontScale: 1,
  isLandscape: false,
  languageTag: "en-GB",
  is24Hour: false,
  clockOffsetMs: 0,
  behaviors: {},
  mailFailureKind: "wrongCredentials",
  outbox: [],
}

export function bootDevice(state: Partial<PersistentState> = {}): Device {
  const persistentState = { ...FACTORY_STATE, ...state }
  const device = observable<Device>({
    ...persistentState,
    bootCount: persistentState.bootCount + 1,
    bootTimeMs: performance.now(),
    isScreenOn: true,
    isLocked: false,
    lockCount: 0,
    releaseDeadline: null,
    isLockVisible: false,
    isPortraitLocked: false,
    openShortcut: null,
    playedSounds: [],
    sharedContent: null,
  })
  engageLock(device)
  return device
}

export function getDeviceInstant({ bootCount, bootTimeMs, clockOffsetMs }: Device): Instant {
  const elapsedMs = Math.round(performance.now() - bootTimeMs)
  return { epochMs: Date.now() + clockOffsetMs, bootCount, elapsedMs }
}

export function updateDevice(device: Device, changes: Partial<Device>): void {
  runInAction(() => Object.assign(device, changes))
}

export function engageLock(device: Device): void {
  updateDevice(device, { releaseDeadline: null })
  if (!device.isLockEnabled || device.isLocked) return
  updateDevice(device, { isLocked: true, isLockVisible: true, lockCount: device.lockCount + 1 })
}

export function pressPowerButton(device: Device): void {
  runInAction(() => (device.isScreenOn ? turnScreenOff(device) : turnScreenOn(device)))
}

function turnScreenOff(device: Device): void {
  const releaseDeadline = device.isLocked
    ? null
    : createDeadline(getDeviceInstant(device), device.lockOptions.lockDelayMs)
  engageLock(device)
  updateDevice(device, { isScreenOn: false, openShortcut: null, releaseDeadline })
}

function turnScreenOn(device: Device): void {
  const { releaseDeadline, reportedFailedCount } = device
  const isWithinDelay =
    releaseDeadline !== null && computeRemainingMs(releaseDeadline, getDeviceInstant(device)) > 0
  updateDevice(device, { isScreenOn: true, releaseDeadline: null })
  if (isWithinDelay && reportedFailedCount === 0) {
    updateDevice(device, { isLocked: false, isLockVisible: false })
  }
}
