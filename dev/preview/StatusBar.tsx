import { format } from "date-fns/format"
import { observer } from "mobx-react-lite"
import { AirplaneIcon } from "phosphor-react-native/src/icons/Airplane"
import { BatteryHighIcon } from "phosphor-react-native/src/icons/BatteryHigh"
import { WifiHighIcon } from "phosphor-react-native/src/icons/WifiHigh"

import { useCurrentTime } from "@/utils/useCurrentTime"

import type { Device } from "../device"

const ICON_PROPS = { size: 17, color: "#fff", weight: "fill" } as const

export const StatusBar = observer(function StatusBar({
  device,
  height,
}: {
  device: Device
  height: number
}) {
  const now = useCurrentTime("minute")
  const NetworkIcon = device.isAirplaneMode ? AirplaneIcon : WifiHighIcon
  return (
    <div aria-hidden className="status-bar" style={{ height }}>
      <span>{format(now, device.is24Hour ? "HH:mm" : "h:mm")}</span>
      <NetworkIcon {...ICON_PROPS} />
      <BatteryHighIcon {...ICON_PROPS} />
    </div>
  )
})
