export type PickedAudio = {
  name: string
  sizeBytes: number
  /** Resolves with the path of a temporary copy. Callers check `sizeBytes` first. */
  copyToCache(): Promise<string>
}

/** Each picker resolves with null when the owner cancels. */
export interface Pickers {
  /** Resolves with the path of a temporary, upright JPEG that is scaled to cover the screen. */
  pickImage(): Promise<string | null>
  pickAudio(): Promise<PickedAudio | null>
}
