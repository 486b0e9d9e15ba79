import { reaction } from "mobx"

import type { MusicCommand, MusicSession } from "@core/widgets/music"
import type { Services } from "@/services/Services"

import { type ConfigurableService, type Device, updateDevice } from "../device"
import { createMusicSession, SAMPLE_TRACK_COUNT } from "../samples/music"
import { SAMPLE_SENDERS } from "../samples/notifications"
import { simulateBehavior } from "./simulateBehavior"
import type { Player } from "./widgetState"

type WidgetServices = Pick<
  Services,
  "battery" | "haptics" | "music" | "nextAlarm" | "notifications" | "torch"
>

export function createWidgetServices(device: Device): WidgetServices {
  async function callService<T>(service: ConfigurableService, operation: () => T): Promise<T> {
    await simulateBehavior(device, service)
    return operation()
  }

  function requirePlayer(): Player | null {
    if (!device.grants.notificationAccess) throw new Error("grants.notificationAccess is false")
    return device.player
  }

  return {
    battery: {
      getStatus: () => callService("battery", () => ({ ...device.battery })),
      addChangeListener: (listener) => reaction(() => device.battery, listener),
    },
    haptics: {
      playHaptic: (haptic) =>
        updateDevice(device, { playedHaptics: [...device.playedHaptics, haptic] }),
    },
    music: {
      getSessions: () => callService("music", () => listSessions(requirePlayer())),
      sendCommand: (_sessionId, command) =>
        callService("music", () => {
          const player = requirePlayer()
          updateDevice(device, { player: player && applyCommand(player, command) })
        }),
      addChangeListener: (listener) => reaction(() => device.player, listener),
    },
    nextAlarm: {
      getAlarm: () => callService("nextAlarm", () => device.nextAlarm && { ...device.nextAlarm }),
      addChangeListener: (listener) => reaction(() => device.nextAlarm, listener),
    },
    notifications: {
      getNotifications: () =>
        callService("notifications", () =>
          device.grants.notificationAccess ? device.notifications.map((item) => ({ ...item })) : []
        ),
      getSender: (key) =>
        callService("notifications", () => {
          const notification = device.notifications.find((item) => item.key === key)
          return notification ? SAMPLE_SENDERS[notification.packageName] : null
        }),
      openNotification: (key) =>
        callService("notifications", () => {
          if (device.isLocked) throw new Error("A notification cannot open while isLocked is true")
          updateDevice(device, {
            openedNotification: device.notifications.find((item) => item.key === key) ?? null,
            notifications: device.notifications.filter((item) => item.key !== key),
          })
        }),
      addChangeListener: (listener) => reaction(() => device.notifications, listener),
    },
    torch: {
      getStatus: () => callService("torch", () => ({ ...device.torch })),
      setOn: (isOn) =>
        callService("torch", () => updateDevice(device, { torch: { ...device.torch, isOn } })),
      addChangeListener: (listener) => reaction(() => device.torch, listener),
    },
  }
}

function listSessions(player: Player | null): MusicSession[] {
  return player ? [createMusicSession(player.trackIndex, { playback: player.playback })] : []
}

function applyCommand(player: Player, command: MusicCommand): Player {
  switch (command) {
    case "play":
      return { ...player, playback: "playing" }
    case "pause":
      return { ...player, playback: "paused" }
    case "previous":
      return { ...player, trackIndex: Math.max(player.trackIndex - 1, 0) }
    case "next":
      return { ...player, trackIndex: Math.min(player.trackIndex + 1, SAMPLE_TRACK_COUNT - 1) }
  }
}
