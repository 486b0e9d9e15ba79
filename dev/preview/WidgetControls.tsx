import { addDays } from "date-fns/addDays"
import { format } from "date-fns/format"
import { parse } from "date-fns/parse"
import { observer } from "mobx-react-lite"
import { nanoid } from "nanoid"

import type { PostedNotification } from "@core/widgets/notifications"

import { type Device, getDeviceInstant, updateDevice } from "../device"
import { createNotification } from "../samples/notifications"
import { Checkbox } from "./Checkbox"

/** Sets what the lock screen's status line, torch and cards show. */
export const WidgetControls = observer(function WidgetControls({ device }: { device: Device }) {
  const { battery, nextAlarm, notifications, openedNotification, player, torch } = device

  function setAlarm(time: string): void {
    const now = getDeviceInstant(device).epochMs
    const today = parse(time, "HH:mm", now)
    const triggerTime = addDays(today, today.getTime() > now ? 0 : 1).getTime()
    updateDevice(device, { nextAlarm: time === "" ? null : { triggerTime, isFromAlarmApp: true } })
  }

  function postNotification(changes?: Partial<PostedNotification>): void {
    const postTime = getDeviceInstant(device).epochMs
    const posted = createNotification(notifications.length, { key: nanoid(), postTime, ...changes })
    updateDevice(device, { notifications: [...notifications, posted] })
  }

  return (
    <fieldset>
      <legend>On the lock screen</legend>
      <label className="wide">
        Battery level
        <input
          type="range"
          value={battery.levelPercent}
          onChange={({ target }) =>
            updateDevice(device, { battery: { ...battery, levelPercent: target.valueAsNumber } })
          }
        />
      </label>
      <label className="wide">
        Next alarm
        <input
          type="time"
          value={nextAlarm ? format(nextAlarm.triggerTime, "HH:mm") : ""}
          onChange={({ target }) => setAlarm(target.value)}
        />
      </label>
      <Checkbox
        label="Charging"
        isChecked={battery.isCharging}
        onChange={(isCharging) => updateDevice(device, { battery: { ...battery, isCharging } })}
      />
      <Checkbox
        label="Music app open"
        isChecked={player !== null}
        onChange={(isOpen) =>
          updateDevice(device, { player: isOpen ? { trackIndex: 0, playback: "playing" } : null })
        }
      />
      <Checkbox
        label="Has a torch"
        isChecked={torch.isPresent}
        onChange={(isPresent) => updateDevice(device, { torch: { isPresent, isOn: false } })}
      />
      <Checkbox
        label="Torch on"
        isChecked={torch.isOn}
        onChange={(isOn) => updateDevice(device, { torch: { ...torch, isOn } })}
      />
      <button onClick={() => postNotification()}>Post a notification</button>
      <button onClick={() => postNotification({ appVisibility: "secret" })}>
        Post a secret one
      </button>
      <button onClick={() => updateDevice(device, { notifications: [] })}>
        Clear {notifications.length} posted
      </button>
      <p>
        Last opened: {openedNotification?.title ?? "none"}. Last haptic:{" "}
        {device.playedHaptics.at(-1) ?? "none"}.
      </p>
    </fieldset>
  )
})
