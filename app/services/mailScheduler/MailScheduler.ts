export interface MailScheduler {
  /** Runs the mail task at or after `dueAtMs` once online, even if the app has been killed. */
  scheduleQueueRun(dueAtMs: number): Promise<void>
}
