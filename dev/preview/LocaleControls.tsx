import { observer } from "mobx-react-lite"

import { type Device, updateDevice } from "../device"
import { Checkbox } from "./Checkbox"
import { Select } from "./Select"

const LANGUAGE_TAGS = ["en-GB", "en-US", "de-DE", "es-ES", "es-MX", "fr-FR", "pt-BR", "ja-JP"]

export const LocaleControls = observer(function LocaleControls({ device }: { device: Device }) {
  return (
    <>
      <Select
        label="Language"
        options={LANGUAGE_TAGS}
        value={device.languageTag}
        onChange={(languageTag) => updateDevice(device, { languageTag })}
      />
      <Checkbox
        label="24-hour time"
        isChecked={device.is24Hour}
        onChange={(is24Hour) => updateDevice(device, { is24Hour })}
      />
    </>
  )
})
