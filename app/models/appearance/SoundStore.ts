import { getEnv, type Instance, types } from "mobx-state-tree"

import { BUNDLED_SOUNDS, SOUND_EVENTS, type SoundEvent } from "@/config/sounds"

import type { Environment } from "../environment"
import { removeUnusedFile } from "../persistence/fileCleanup"
import type { StoredValue } from "../persistence/StoredValue"
import type { Appearance } from "./appearanceSettings"

export const MAX_SOUND_FILE_BYTES = 20_000_000
export const MAX_SOUND_DURATION_MS = 5_000

export type SoundImportError = "tooLarge" | "unplayable" | "copyFailed"
type SoundImportResult = "imported" | "cancelled" | SoundImportError
type Dependencies = Environment & { appearanceSettings: StoredValue<Appearance> }

/** Plays the lock's sounds and manages the owner's sound files. */
const SoundModel = types
  .model("SoundStore")
  .volatile(() => ({ unplayableSources: [] as string[] }))
  .views((self) => ({
    /** The first event whose chosen sound failed when it was last played. */
    get unplayableEvent(): SoundEvent | undefined {
      const { sounds } = getEnv<Dependencies>(self).appearanceSettings.value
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
    const environment = getEnv<Dependencies>(self)
    const { appearanceSettings, clock, fileStore, pickers, soundPlayer } = environment
    let latestPlaybackId = 0

    async function stopAtDurationLimit(playbackId: number): Promise<void> {
      await clock.waitFor(MAX_SOUND_DURATION_MS)
      if (playbackId === latestPlaybackId) soundPlayer.stopSound()
    }

    /** Resolves with whether `source` could be played. */
    async function playSound(source: string): Promise<boolean> {
      latestPlaybackId += 1
      const playbackId = latestPlaybackId
      try {
        await soundPlayer.playSound(source)
      } catch {
        self.setPlayable(source, false)
        return false
      }
      self.setPlayable(source, true)
      void stopAtDurationLimit(playbackId)
      return true
    }

    /** Plays the event's default sound when the chosen one is missing or unreadable. */
    async function playEventSound(event: SoundEvent): Promise<void> {
      const source = appearanceSettings.value.sounds[event]
      if (source !== null && !(await playSound(source))) await playSound(BUNDLED_SOUNDS[event][0])
    }

    function selectSound(event: SoundEvent, source: string | null): void {
      appearanceSettings.updateValue({
        sounds: { ...appearanceSettings.value.sounds, [event]: source },
      })
    }

    async function pickSoundFile(event: SoundEvent): Promise<SoundImportResult> {
      const audio = await pickers.pickAudio()
      if (audio === null) return "cancelled"
      if (audio.sizeBytes > MAX_SOUND_FILE_BYTES) return "tooLarge"
      const path = await fileStore.importFile(await audio.copyToCache(), "sounds")
      if (!(await playSound(path))) {
        await fileStore.removeFile(path)
        return "unplayable"
      }
      const previousFile = appearanceSettings.value.soundFiles[event]
      const soundFiles = {
        ...appearanceSettings.value.soundFiles,
        [event]: { name: audio.name, path },
      }
      appearanceSettings.updateValue({ soundFiles })
      selectSound(event, path)
      if (previousFile) await removeUnusedFile(environment, previousFile.path)
      return "imported"
    }

    function importSoundFile(event: SoundEvent): Promise<SoundImportResult> {
      return pickSoundFile(event).catch(() => "copyFailed")
    }

    return { playSound, playEventSound, selectSound, importSoundFile }
  })

export type SoundStore = Instance<typeof SoundModel>

export function createSoundStore(dependencies: Dependencies): SoundStore {
  return SoundModel.create({}, dependencies)
}
