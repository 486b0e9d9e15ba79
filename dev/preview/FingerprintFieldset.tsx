import { observer } from "mobx-react-lite"

import { type Device, updateDevice } from "../device"
import { Select } from "./Select"

export const FingerprintFieldset = observer(function FingerprintFieldset({
  device,
}: {
  device: Device
}) {
  return (
    <fieldset>
      <legend>Fingerprint</legend>
      <Select
        label="sensor"
        options={["available", "noSensor", "notEnrolled", "unavailable"]}
        value={device.fingerprintAvailability}
        onChange={(fingerprintAvailability) => updateDevice(device, { fingerprintAvailability })}
      />
      <Select
        label="prompt"
        options={["accepted", "cancelled", "lockedOut", "pending"]}
        value={device.fingerprintResult}
        onChange={(fingerprintResult) => updateDevice(device, { fingerprintResult })}
      />
    </fieldset>
  )
})
