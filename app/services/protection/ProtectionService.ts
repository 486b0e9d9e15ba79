import type { SystemStatus } from "@core/protection/checks"

export interface ProtectionService {
  getSystemStatus(): Promise<SystemStatus>
  /** Calls `listener` when system settings may have changed. Returns a function that removes it. */
  addChangeListener(listener: () => void): () => void
}
