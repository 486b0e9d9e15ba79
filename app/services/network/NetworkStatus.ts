export interface NetworkStatus {
  /** Whether the phone is connected to any network, so that a request is worth trying. */
  isOnline(): Promise<boolean>
  /** Whether Android reports internet access. It reports none on some VPNs that do have it. */
  isInternetVerified(): Promise<boolean>
  /** Calls `listener` when either of the above becomes true. Returns a function that removes it. */
  addReconnectListener(listener: () => void): () => void
}
