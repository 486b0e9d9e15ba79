import { observable, runInAction } from "mobx"

import type { RecoveryPinRecord } from "@core/recoveryPin/recoveryPin"
import type { Shortcut } from "@/services/lock/LockService"
import type { PermissionGrants } from "@/services/permissions/PermissionService"

export const BEHAVIORS = ["succeed", "fail", "hang"] as const
export type Behavior = (typeof BEHAVIORS)[number]

export const CONFIGURABLE_SERVICES = ["mailer", "camera", "search", "files", "storage"] as const
export type ConfigurableService = (typeof CONFIGURABLE_SERVICES)[number]

export type SentMessage = {
  to: string
  subject: string
  body: string
  attachmentPath: string | null
}

/** The part of the simulated phone that survives a reboot. */
export type PersistentState = {
  storage: Record<string, string>
  secrets: Record<string, string>
  /** The URI of each file's content, by path. */
  files: Record<string, string>
  isLockEnabled: boolean
  recoveryPin: RecoveryPinRecord | null
  fallbackFailures: number[]
  grants: PermissionGrants
  arePromptsBlocked: boolean
  isAirplaneMode: boolean
  isDarkMode: boolean
  isLandscape: boolean
  clockOffsetMs: number
  behaviors: Partial<Record<ConfigurableService, Behavior>>
  outbox: SentMessage[]
}

/** The simulated phone, as one observable object that the stand-ins read and write. */
export type Device = PersistentState & {
  isScreenOn: boolean
  isLocked: boolean
  lockCount: number
  isLockVisible: boolean
  isPortraitLocked: boolean
  openShortcut: Shortcut | null
  playedSounds: string[]
}

const FACTORY_STATE: PersistentState = {
  storage: {},
  secrets: {},
  files: {},
  isLockEnabled: false,
  recoveryPin: null,
  fallbackFailures: [],
  grants: { overlay: false, accessibility: false, camera: false, notifications: false },
  arePromptsBlocked: false,
  isAirplaneMode: false,
  isDarkMode: false,
  isLandscape: false,
  clockOffsetMs: 0,
  behaviors: {},
  outbox: [],
}

export function bootDevice(state: Partial<PersistentState> = {}): Device {
  const device = observable<Device>({
    ...FACTORY_STATE,
    ...state,
    isScreenOn: true,
    isLocked: false,
    lockCount: 0,
    isLockVisible: false,
    isPortraitLocked: false,
    openShortcut: null,
    playedSounds: [],
  })
  engageLock(device)
  return device
}

export function updateDevice(device: Device, changes: Partial<Device>): void {
  runInAction(() => Object.assign(device, changes))
}

export function engageLock(device: Device): void {
  if (!device.isLockEnabled || device.isLocked) return
  updateDevice(device, { isLocked: true, isLockVisible: true, lockCount: device.lockCount + 1 })
}

export function pressPowerButton(device: Device): void {
  updateDevice(device, { isScreenOn: !device.isScreenOn, openShortcut: null })
  engageLock(device)
}
