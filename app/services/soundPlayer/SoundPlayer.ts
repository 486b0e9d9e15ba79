export interface SoundPlayer {
  /**
   * Stops the current sound and starts `source`: a name in BUNDLED_SOUNDS or an absolute path.
   * Resolves when playback starts, and rejects when `source` cannot be decoded. Playback follows
   * the phone's silent mode.
   */
  playSound(source: string): Promise<void>
  stopSound(): void
}
