export interface Mailer {
  /** Sends one message through the saved sending account. Rejects with a MailError. */
  send(to: string, subject: string, body: string, attachmentPath: string | null): Promise<void>
}
