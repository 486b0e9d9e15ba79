import { format } from "date-fns/format"
import { parse } from "date-fns/parse"
import { observer } from "mobx-react-lite"
import type { ReactNode } from "react"

import { PERMISSIONS } from "@/services/permissions/PermissionService"
import { useCurrentTime } from "@/utils/useCurrentTime"

import {
  BEHAVIORS,
  CONFIGURABLE_SERVICES,
  type Device,
  pressPowerButton,
  updateDevice,
} from "../device"
import { SAMPLE_RECOVERY_PIN } from "../samples/sampleOwner"
import { Checkbox } from "./Checkbox"
import { saveDevice } from "./deviceDatabase"
import { FingerprintFieldset } from "./FingerprintFieldset"
import { LocaleControls } from "./LocaleControls"
import { MailFieldsets } from "./MailFieldsets"
import { ProtectionFieldset } from "./ProtectionFieldset"
import { Select } from "./Select"
import { WidgetControls } from "./WidgetControls"

type Flag = "isDarkMode" | "isAirplaneMode"

export const DevicePanel = observer(function DevicePanel({ device }: { device: Device }) {
  const now = useCurrentTime("minute")

  function setClock(time: string): void {
    const clockOffsetMs = time === "" ? 0 : parse(time, "HH:mm", now).getTime() - Date.now()
    updateDevice(device, { clockOffsetMs })
  }

  function renderFlag(flag: Flag, label: string): ReactNode {
    return (
      <Checkbox
        label={label}
        isChecked={device[flag]}
        onChange={(isOn) => updateDevice(device, { [flag]: isOn })}
      />
    )
  }

  return (
    <>
      <h1>Paraph preview</h1>
      <p>The app’s own screens and stores, on a simulated phone.</p>
      <fieldset>
        <legend>Phone</legend>
        <button onClick={() => pressPowerButton(device)}>Power</button>
        <button onClick={() => saveDevice(device).then(() => location.reload())}>Reboot</button>
        <button onClick={() => updateDevice(device, { isLandscape: !device.isLandscape })}>
          Rotate
        </button>
        <label className="wide">
          Clock
          <input
            type="time"
            value={format(now, "HH:mm")}
            onChange={(event) => setClock(event.target.value)}
          />
        </label>
        <Select
          label="Font scale"
          options={[1, 1.3, 2]}
          value={device.fontScale}
          onChange={(fontScale) => updateDevice(device, { fontScale })}
        />
        <LocaleControls device={device} />
        {renderFlag("isDarkMode", "Dark mode")}
        {renderFlag("isAirplaneMode", "Airplane mode")}
      </fieldset>
      <fieldset>
        <legend>Data</legend>
        <button onClick={() => (location.search = "reset&sampleOwner")}>Load sample owner</button>
        <button onClick={() => (location.search = "reset")}>Reset</button>
        <p>The sample owner unlocks with a Z, an X, the time reversed, or {SAMPLE_RECOVERY_PIN}.</p>
      </fieldset>
      <fieldset>
        <legend>Permissions</legend>
        {PERMISSIONS.map((permission) => (
          <Checkbox
            key={permission}
            label={permission}
            isChecked={device.grants[permission]}
            onChange={(isGranted) =>
              updateDevice(device, { grants: { ...device.grants, [permission]: isGranted } })
            }
          />
        ))}
        <Select
          label="requests"
          options={["granted", "denied", "unanswered"]}
          value={device.promptResult}
          onChange={(promptResult) => updateDevice(device, { promptResult })}
        />
      </fieldset>
      <ProtectionFieldset device={device} />
      <FingerprintFieldset device={device} />
      <WidgetControls device={device} />
      <fieldset>
        <legend>Faults</legend>
        {CONFIGURABLE_SERVICES.map((service) => (
          <Select
            key={service}
            label={service}
            options={BEHAVIORS}
            value={device.behaviors[service] ?? "succeed"}
            onChange={(behavior) =>
              updateDevice(device, { behaviors: { ...device.behaviors, [service]: behavior } })
            }
          />
        ))}
      </fieldset>
      <MailFieldsets device={device} />
    </>
  )
})
