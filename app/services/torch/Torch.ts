import type { WidgetSource } from "../widgetSource/WidgetSource"

export type TorchStatus = { isPresent: boolean; isOn: boolean }

/** Quick Settings and a camera capture also switch the torch, which listeners hear of. */
export interface Torch extends WidgetSource {
  getStatus(): Promise<TorchStatus>
  /** Rejects while a camera is in use. */
  setOn(isOn: boolean): Promise<void>
}
