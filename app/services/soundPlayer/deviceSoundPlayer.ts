import Sound from "react-native-sound"

import type { SoundPlayer } from "./SoundPlayer"

let currentSound: Sound | null = null

function playSound(source: string): Promise<void> {
  stopSound()
  // On Android, "Ambient" is the notification stream, which silent mode mutes. With mixWithOthers,
  // the player requests no audio focus, so music continues.
  Sound.setCategory("Ambient", true)

  return new Promise((resolve, reject) => {
    // Without the empty basePath, the library prefixes `source` with the stringified callback.
    const sound = new Sound(source, "", (error: unknown) => {
      if (error) {
        reject(new Error(`Cannot load source ${source}: ${JSON.stringify(error)}`))
        return
      }
      if (sound === currentSound) sound.play(() => sound.release())
      else sound.release()
      resolve()
    })
    currentSound = sound
  })
}

/** `release()` ends playback. It ignores a sound that is still loading, which playSound releases. */
function stopSound(): void {
  currentSound?.release()
  currentSound = null
}

export const deviceSoundPlayer: SoundPlayer = { playSound, stopSound }
