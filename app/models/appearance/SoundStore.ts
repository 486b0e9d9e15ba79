import { getEnv, type Instance, types } from "mobx-state-tree"

import { BUNDLED_SOUNDS, SOUND_EVENTS, type SoundEvent } from "@/config/sounds"
import { applyTimeout } from "@/services/clock/applyTimeout"
import { createRequestTracker, type IsLatest } from "@/utils/createRequestTracker"
import { logError } from "@/utils/logger"

import type { AppearanceEnvironment } from "./appearanceSettings"

export const SOUND_LOAD_TIMEOUT_MS = 3_000
const MAX_SOUND_DURATION_MS = 5_000

/** Plays one sound at a time, and remembers which sources failed. */
const SoundModel = types
  .model("SoundStore")
  .volatile(() => ({ unplayableSources: [] as string[] }))
  .views((self) => ({
    /** The first event whose chosen sound failed when it was last played. */
    get unplayableEvent(): SoundEvent | undefined {
      const { sounds } = getEnv<AppearanceEnvironment>(self).appearanceSettings.value
      return SOUND_EVENTS.find((event) =>
        self.unplayableSources.some((source) => source === sounds[event])
      )
    },
  }))
  .actions((self) => ({
    setPlayable(source: string, isPlayable: boolean): void {
      const otherSources = self.unplayableSources.filter((other) => other !== source)
      self.unplayableSources = isPlayable ? otherSources : [...otherSources, source]
    },
  }))
  .actions((self) => {
    const { appearanceSettings, clock, soundPlayer } = getEnv<AppearanceEnvironment>(self)
    const beginPlayback = createRequestTracker()

    async function stopAtDurationLimit(isLatest: IsLatest): Promise<void> {
      await clock.waitFor(MAX_SOUND_DURATION_MS)
      if (isLatest()) soundPlayer.stopSound()
    }

    async function startSound(source: string, isLatest: IsLatest): Promise<boolean> {
      try {
        await applyTimeout(soundPlayer.playSound(source), SOUND_LOAD_TIMEOUT_MS, clock)
      } catch (error) {
        logError("Playing a sound", error)
        // Otherwise a load that timed out would start to play if it ever completed.
        if (isLatest()) soundPlayer.stopSound()
        self.setPlayable(source, false)
        return false
      }
      self.setPlayable(source, true)
      void stopAtDurationLimit(isLatest)
      return true
    }

    return {
      /** Resolves with whether `source` could be played. */
      playSound(source: string): Promise<boolean> {
        return startSound(source, beginPlayback())
      },
      /** Plays the event's default sound when the chosen one is missing or unreadable. */
      async playEventSound(event: SoundEvent): Promise<void> {
        // The stored choice may be no sound, so the default is not played before it has loaded.
        const source = appearanceSettings.isLoaded ? appearanceSettings.value.sounds[event] : null
        if (source === null) return
        const isLatest = beginPlayback()
        const isPlayed = await startSound(source, isLatest)
        if (!isPlayed && isLatest()) await startSound(BUNDLED_SOUNDS[event][0], isLatest)
      },
      stopSound(): void {
        beginPlayback()
        soundPlayer.stopSound()
      },
    }
  })

export type SoundStore = Instance<typeof SoundModel>

export function createSoundStore(environment: AppearanceEnvironment): SoundStore {
  return SoundModel.create({}, environment)
}
