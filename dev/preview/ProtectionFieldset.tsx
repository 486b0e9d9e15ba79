import { observer } from "mobx-react-lite"

import { type Device, getDeviceInstant } from "../device"
import { updateSystemStatus } from "../standIns/protectionService"
import { Checkbox } from "./Checkbox"
import { Select } from "./Select"

const MANUFACTURERS = ["Google", "Xiaomi", "samsung", "OnePlus", "HUAWEI"]

export const ProtectionFieldset = observer(function ProtectionFieldset({
  device,
}: {
  device: Device
}) {
  const status = device.systemStatus

  function recordSystemStop(): void {
    updateSystemStatus(device, { lastSystemStopMs: getDeviceInstant(device).epochMs })
  }

  function failLockTest(): void {
    const finishedAtMs = getDeviceInstant(device).epochMs
    updateSystemStatus(device, { lockTest: { isPassed: false, finishedAtMs } })
  }

  return (
    <fieldset>
      <legend>Protection</legend>
      <Select
        label="maker"
        options={MANUFACTURERS}
        value={status.manufacturer}
        onChange={(manufacturer) => updateSystemStatus(device, { manufacturer })}
      />
      <Select
        label="battery use"
        options={["unrestricted", "optimized", "restricted"]}
        value={status.battery}
        onChange={(battery) => updateSystemStatus(device, { battery })}
      />
      <Checkbox
        label="Android’s screen lock"
        isChecked={status.isDeviceSecure}
        onChange={(isDeviceSecure) => updateSystemStatus(device, { isDeviceSecure })}
      />
      <Checkbox
        label="Service stopped"
        isChecked={!status.isServiceBound}
        onChange={(isStopped) => updateSystemStatus(device, { isServiceBound: !isStopped })}
      />
      <button onClick={recordSystemStop}>Record a system stop</button>
      <button onClick={failLockTest}>Fail the lock test</button>
    </fieldset>
  )
})
