export interface NetworkStatus {
  isOnline(): Promise<boolean>
  /** Calls `listener` when the phone comes online. Returns a function that removes it. */
  addReconnectListener(listener: () => void): () => void
}
