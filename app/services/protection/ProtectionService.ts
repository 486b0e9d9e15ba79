import type { SystemStatus } from "@core/protection/checks"

export interface ProtectionService {
  getSystemStatus(): Promise<SystemStatus>
  /** Calls `listener` when the status may have changed. Returns a function that removes it. */
  addChangeListener(listener: () => void): () => void
}
