import { getEnv, type Instance, types } from "mobx-state-tree"

import { BUNDLED_SOUNDS, type SoundEvent } from "@/config/sounds"
import { createRequestTracker, type IsLatest } from "@/utils/createRequestTracker"
import { logError, logRejection } from "@/utils/logger"

import type { AppearanceEnvironment, SoundFile } from "./appearanceSettings"
import { removeUnreferencedFile } from "./fileCleanup"
import type { SoundStore } from "./SoundStore"

const MAX_SOUND_FILE_BYTES = 20_000_000

type SoundError = "tooLarge" | "unplayable" | "copyFailed"
type ImportPhase = "idle" | "picking" | "copying"
type Dependencies = AppearanceEnvironment & { soundStore: SoundStore }

/** Chooses each event's sound. A choice supersedes an import in progress, and clears the error. */
const SoundPickerModel = types
  .model("SoundPickerStore")
  .volatile(() => ({ importPhase: "idle" as ImportPhase, error: null as SoundError | null }))
  .actions((self) => ({
    setImportPhase(importPhase: ImportPhase): void {
      self.importPhase = importPhase
    },
    setError(error: SoundError | null): void {
      self.error = error
    },
  }))
  .actions((self) => {
    const environment = getEnv<Dependencies>(self)
    const { appearanceSettings, fileStore, pickers, soundStore } = environment
    const settings = appearanceSettings.value
    const beginImport = createRequestTracker()
    const beginPreview = createRequestTracker()

    /** Ends the import, the preview and the error of the previous choice. */
    function resetPicker(): void {
      beginImport()
      beginPreview()
      soundStore.stopSound()
      self.setImportPhase("idle")
      self.setError(null)
    }

    async function previewSound(source: string): Promise<void> {
      const isLatest = beginPreview()
      self.setError(null)
      if (!(await soundStore.playSound(source)) && isLatest()) self.setError("unplayable")
    }

    function selectSound(event: SoundEvent, source: string | null): void {
      resetPicker()
      appearanceSettings.updateValue({ sounds: { ...settings.sounds, [event]: source } })
      if (source !== null) void previewSound(source)
    }

    function replaceSoundFile(
      event: SoundEvent,
      file: SoundFile | null,
      source: string | null
    ): void {
      const previousFile = settings.soundFiles[event]
      appearanceSettings.updateValue({
        soundFiles: { ...settings.soundFiles, [event]: file },
        sounds: { ...settings.sounds, [event]: source },
      })
      if (previousFile) void removeUnreferencedFile(environment, previousFile.path)
    }

    /** The event returns to its default sound if the file was chosen. */
    function removeSoundFile(event: SoundEvent): void {
      resetPicker()
      const source = settings.sounds[event]
      const isFileChosen = source === settings.soundFiles[event]?.path
      replaceSoundFile(event, null, isFileChosen ? BUNDLED_SOUNDS[event][0] : source)
    }

    async function pickSoundFile(
      event: SoundEvent,
      isLatest: IsLatest
    ): Promise<SoundError | null> {
      const audio = await pickers.pickAudio()
      if (audio === null || !isLatest()) return null
      if (audio.sizeBytes > MAX_SOUND_FILE_BYTES) return "tooLarge"

      self.setImportPhase("copying")
      const path = await fileStore.importFile(await audio.copyToCache(), "sounds")
      const isPlayed = isLatest() && (await soundStore.playSound(path))
      if (isPlayed && isLatest()) {
        replaceSoundFile(event, { name: audio.name, path }, path)
        return null
      }
      void logRejection("Removing an unused sound", fileStore.removeFile(path))
      return "unplayable"
    }

    async function importSoundFile(event: SoundEvent): Promise<void> {
      if (self.importPhase === "picking") return
      resetPicker()
      const isLatest = beginImport()
      self.setImportPhase("picking")
      const error = await pickSoundFile(event, isLatest).catch((cause: unknown) => {
        logError("Importing a sound", cause)
        return "copyFailed" as const
      })
      if (!isLatest()) return
      self.setImportPhase("idle")
      self.setError(error)
    }

    return { importSoundFile, previewSound, removeSoundFile, resetPicker, selectSound }
  })

export type SoundPickerStore = Instance<typeof SoundPickerModel>

export function createSoundPickerStore(dependencies: Dependencies): SoundPickerStore {
  return SoundPickerModel.create({}, dependencies)
}
