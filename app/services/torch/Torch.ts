import type { WidgetSource } from "../widgetSource/WidgetSource"

export type TorchStatus = { isPresent: boolean; isOn: boolean }

/** Listeners are also called when Quick Settings or a camera capture switches the torch. */
export interface Torch extends WidgetSource {
  getStatus(): Promise<TorchStatus>
  /** Rejects while a camera is in use. */
  setOn(isOn: boolean): Promise<void>
}
