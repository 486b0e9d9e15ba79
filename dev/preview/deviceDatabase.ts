import { get, set } from "idb-keyval"
import { autorun, toJS } from "mobx"

import { bootDevice, type Device } from "../device"

const DEVICE_KEY = "paraph-preview-device"

/** Boots the device that the browser has kept, or a new one, and saves it on every change. */
export async function bootStoredDevice({ isReset }: { isReset: boolean }): Promise<Device> {
  const device = bootDevice(isReset ? {} : await get(DEVICE_KEY))
  autorun(() => saveDevice(device))
  return device
}

export function saveDevice(device: Device): Promise<void> {
  return set(DEVICE_KEY, toJS(device))
}
