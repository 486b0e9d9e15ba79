/** The reads are synchronous and need no Activity, so the first frame can use them. */
export interface LocaleService {
  /** BCP 47 tags in order of preference: the per-app language, if set, and then the phone's list. */
  getLanguageTags(): string[]
  is24Hour(): boolean
  /** Calls `listener` when either value may have changed. Returns a function that removes it. */
  addChangeListener(listener: () => void): () => void
  /** Sets the hour format of the native overlay's clock. With null, it follows the phone. */
  setOverlayHourFormat(is24Hour: boolean | null): void
}
