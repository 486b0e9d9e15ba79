import { BUNDLED_SOUNDS, type SoundEvent } from "@/config/sounds"
import { i18n } from "@/i18n"
import type { Appearance } from "@/models/appearance/appearanceSettings"

type SoundOption = { name: string; source: string | null; isSelected: boolean }

/** Returns no sound, the bundled sounds, and the imported file if there is one. */
export function getSoundOptions(
  { sounds, soundFiles }: Appearance,
  event: SoundEvent
): SoundOption[] {
  const file = soundFiles[event]
  const options = [
    { name: i18n.t("sounds.none"), source: null },
    ...BUNDLED_SOUNDS[event].map((source) => ({
      name: i18n.t(`sounds.bundled.${source}`),
      source,
    })),
    ...(file ? [{ name: file.name, source: file.path }] : []),
  ]
  return options.map((option) => ({ ...option, isSelected: option.source === sounds[event] }))
}
