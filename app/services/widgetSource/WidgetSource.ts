/** Something on the phone that the lock screen displays. Android observes it only for a listener. */
export interface WidgetSource {
  /** Calls `listener` when the source may have changed. Returns a function that removes it. */
  addChangeListener(listener: () => void): () => void
}
