import { when } from "mobx"

import type { ConfigurableService, Device } from "../device"

/** Waits for as long as `service` is set to hang, then rejects if it is set to fail. */
export async function simulateBehavior(
  device: Device,
  service: ConfigurableService,
  error?: Error
): Promise<void> {
  await when(() => device.behaviors[service] !== "hang")
  if (device.behaviors[service] === "fail") {
    throw error ?? new Error(`behaviors.${service} is "fail"`)
  }
}
