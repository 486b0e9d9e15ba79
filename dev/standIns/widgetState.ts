import type { Alarm } from "@core/widgets/nextAlarm"
import type { PostedNotification } from "@core/widgets/notifications"
import type { BatteryStatus } from "@/services/battery/Battery"
import type { Haptic } from "@/services/haptics/Haptics"
import type { TorchStatus } from "@/services/torch/Torch"

export const WIDGET_SERVICES = ["battery", "nextAlarm", "torch", "music", "notifications"] as const

/** A music app that plays the sample tracks. */
export type Player = { trackIndex: number; playback: "playing" | "paused" }

/** The part of the simulated phone that the lock screen's widgets show. */
export type WidgetState = {
  battery: BatteryStatus
  nextAlarm: Alarm | null
  torch: TorchStatus
  player: Player | null
  notifications: PostedNotification[]
  openedNotification: PostedNotification | null
  playedHaptics: Haptic[]
}

export const FACTORY_WIDGET_STATE: WidgetState = {
  battery: { levelPercent: 82, isCharging: false },
  nextAlarm: null,
  torch: { isPresent: true, isOn: false },
  player: null,
  notifications: [],
  openedNotification: null,
  playedHaptics: [],
}
