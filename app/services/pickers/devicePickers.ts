import { pickAudio } from "./pickAudio"
import type { Pickers } from "./Pickers"
import { pickImage } from "./pickImage"

export const devicePickers: Pickers = { pickImage, pickAudio }
