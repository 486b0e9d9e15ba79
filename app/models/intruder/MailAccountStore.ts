import { getEnv, type Instance, types } from "mobx-state-tree"

import type { MailFailureKind } from "@core/mail/mailFailure"
import type { SmtpAccount } from "@core/mail/smtpAccount"
import { readAccount, removeAccount, writeAccount } from "@/services/mailer/storedAccount"

import type { Environment } from "../environment"
import { composeTestMessage } from "./mailMessages"
import { sendMessage } from "./sendMessage"

export type TestMessageResult = "sent" | "offline" | MailFailureKind

const MailAccountModel = types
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
    const environment = getEnv<Environment>(self)
    const { clock, network, secretStore } = environment
    return {
      loadAccount(): Promise<void> {
        return readAccount(secretStore, clock).then(self.setAccount, self.markUnreadable)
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

export type MailAccountStore = Instance<typeof MailAccountModel>

export function createMailAccountStore(environment: Environment): MailAccountStore {
  return MailAccountModel.create({}, environment)
}
