import { types } from "mobx-state-tree"

import type { MailFailureKind } from "@core/mail/mailFailure"
import type { SmtpAccount } from "@core/mail/smtpAccount"
import { readAccount, removeAccount, writeAccount } from "@/services/mailer/storedAccount"

import { getEnvironment } from "./helpers/environment"
import { composeTestMessage } from "./helpers/mailMessages"
import { sendMessage } from "./helpers/sendMessage"

export type TestMessageResult = "sent" | "offline" | MailFailureKind

export const MailAccountStoreModel = types
  .model("MailAccountStore")
  .volatile(() => ({
    /** Its password is blank. Only the Mailer uses the real one, from the secret store. */
    account: null as SmtpAccount | null,
    isUnreadable: false,
  }))
  .actions((self) => ({
    setAccount(account: SmtpAccount | null): void {
      self.account = account && { ...account, password: "" }
      self.isUnreadable = false
    },
    markUnreadable(): void {
      self.isUnreadable = true
    },
  }))
  .actions((self) => {
    const environment = getEnvironment(self)
    const { network, secretStore } = environment
    return {
      loadAccount(): Promise<void> {
        return readAccount(secretStore).then(self.setAccount, self.markUnreadable)
      },
      async saveAccount(account: SmtpAccount): Promise<void> {
        await writeAccount(secretStore, account)
        self.setAccount(account)
      },
      async removeAccount(): Promise<void> {
        await removeAccount(secretStore)
        self.setAccount(null)
      },
      async sendTestMessage(to: string): Promise<TestMessageResult> {
        if (!(await network.isOnline())) return "offline"
        return (await sendMessage(environment, to, composeTestMessage())) ?? "sent"
      },
    }
  })
