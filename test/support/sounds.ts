import { createFile } from "@dev/standIns/fileStore"

import type { TestApp } from "./stores"

/** Makes the audio picker return a file. */
export function mockAudioFile(app: TestApp, { name = "bell.mp3", sizeBytes = 1_000 } = {}) {
  const copyToCache = async () => createFile(app.device, "audio")
  return jest
    .spyOn(app.services.pickers, "pickAudio")
    .mockResolvedValue({ name, sizeBytes, copyToCache })
}
