export interface MailScheduler {
  /**
   * Runs the mail task once `delayMs` has passed, even if the process has ended. Each call replaces
   * the previous schedule. Without verified internet access, the delay is at least 5 minutes.
   */
  scheduleQueueRun(delayMs: number): Promise<void>
}
