import type { ReactNode } from "react"

import type { LinearGradientProps } from "@/services/linearGradient/LinearGradient"
import type { Pickers } from "@/services/pickers/Pickers"
import type { SoundPlayer } from "@/services/soundPlayer/SoundPlayer"

import type { Device } from "../device"
import { createFile } from "../standIns/fileStore"

const PICKED_IMAGE_HEIGHT = 1_200

const BUNDLED_SOUND_URLS = import.meta.glob<string>("./*.wav", {
  base: "../../android/app/src/main/res/raw",
  eager: true,
  import: "default",
})

export function CssLinearGradient({ colors, locations, angle }: LinearGradientProps): ReactNode {
  const stops = colors.map((color, index) => `${color} ${locations[index] * 100}%`)
  const background = `linear-gradient(${angle}deg, ${stops.join(", ")})`
  return <div style={{ position: "absolute", inset: 0, background }} />
}

export function createBrowserSoundPlayer(device: Device): SoundPlayer {
  let audio = new Audio()
  return {
    async playSound(source) {
      audio.pause()
      audio = new Audio(BUNDLED_SOUND_URLS[`./${source}.wav`] ?? device.files[source])
      // play() also rejects when it is interrupted, or when the browser blocks autoplay.
      await audio.play().catch((error: DOMException) => {
        if (error.name === "NotSupportedError") throw error
      })
    },
    stopSound: () => audio.pause(),
  }
}

export function createBrowserPickers(device: Device): Pickers {
  return {
    async pickImage() {
      const file = await pickFile("image/*")
      if (!file) return null
      const bitmap = await createImageBitmap(file, { resizeHeight: PICKED_IMAGE_HEIGHT })
      const canvas = new OffscreenCanvas(bitmap.width, bitmap.height)
      canvas.getContext("2d")?.drawImage(bitmap, 0, 0)
      return createFile(
        device,
        await readDataUrl(await canvas.convertToBlob({ type: "image/jpeg" }))
      )
    },
    async pickAudio() {
      const file = await pickFile("audio/*")
      if (!file) return null
      const copyToCache = async (): Promise<string> => createFile(device, await readDataUrl(file))
      return { name: file.name, sizeBytes: file.size, copyToCache }
    },
  }
}

function pickFile(accept: string): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), { type: "file", accept })
    input.onchange = () => resolve(input.files?.[0])
    input.oncancel = () => resolve(undefined)
    input.click()
  })
}

function readDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve) => {
    const reader = new FileReader()
    reader.onload = () => resolve(String(reader.result))
    reader.readAsDataURL(blob)
  })
}
