import { getEnv, type Instance, types } from "mobx-state-tree"

import { normalizeAddress } from "@core/mail/address"
import { isCausedByNetwork, type MailProblem, type SendFailure } from "@core/mail/mailFailure"
import type { SmtpAccount } from "@core/mail/smtpAccount"
import { applyTimeout } from "@/services/clock/applyTimeout"
import { readAccount, removeAccount, writeAccount } from "@/services/mailer/storedAccount"
import { logError } from "@/utils/logger"

import type { Environment } from "../environment"
import type { StoredValue } from "../persistence/StoredValue"
import type { IntruderSettings } from "./intruderSettings"
import { composeTestMessage, type MailMessage } from "./mailMessages"
import { sendMessage } from "./sendMessage"

type Dependencies = Environment & {
  intruderSettings: StoredValue<IntruderSettings>
  /** Called when a correction or a passed test makes a send likely to succeed. */
  sendUnsentAlerts: () => void
}

export const KEYCHAIN_TIMEOUT_MS = 10_000

/** Owns the sending account, the recipient, and the result of the latest send between them. */
const MailAccountModel = types
  .model("MailAccountStore")
  .volatile(() => ({
    /** Its password is blank. Only the Mailer uses the real one, from the secret store. */
    account: null as SmtpAccount | null,
    accountStatus: "loading" as "loading" | "loaded" | "unreadable",
    pendingTestCount: 0,
    /** Why the latest test failed, until the network, the account or the recipient changes. */
    testProblem: null as MailProblem | null,
  }))
  .views((self) => ({
    /** The sending address, unless the owner has entered another. It is empty without either. */
    get recipient(): string {
      const { email } = getEnv<Dependencies>(self).intruderSettings.value
      return email || (self.account?.address ?? "")
    },
    /** Whether e-mail is on, but there is no usable account or the latest send failed. */
    get isFailing(): boolean {
      const { emailEnabled, lastSendResult } = getEnv<Dependencies>(self).intruderSettings.value
      if (!emailEnabled || self.accountStatus === "loading") return false
      return self.account === null || (lastSendResult !== null && lastSendResult !== "sent")
    },
  }))
  .actions((self) => ({
    setAccount(account: SmtpAccount | null): void {
      self.account = account && { ...account, password: "" }
      self.accountStatus = "loaded"
    },
    changePendingTestCount(change: number): void {
      self.pendingTestCount += change
    },
    setTestProblem(problem: MailProblem | null): void {
      self.testProblem = problem
    },
    markUnreadable(): void {
      self.accountStatus = "unreadable"
    },
  }))
  .actions((self) => {
    const dependencies = getEnv<Dependencies>(self)
    const { clock, phoneInfo, intruderSettings, network, secretStore, sendUnsentAlerts } =
      dependencies

    /** Changes nothing if a save, or another read, has finished first. */
    async function loadAccount(): Promise<void> {
      try {
        const read = readAccount(secretStore, clock).then((account) => {
          if (self.accountStatus !== "loaded") self.setAccount(account)
        })
        await applyTimeout(read, KEYCHAIN_TIMEOUT_MS, clock)
      } catch (error) {
        logError("Reading the sending account", error)
        if (self.accountStatus !== "loaded") self.markUnreadable()
      }
    }

    /** A write that finishes after the timeout is still applied, so memory matches the keychain. */
    function replaceAccount(account: SmtpAccount | null): Promise<void> {
      const write = account ? writeAccount(secretStore, account) : removeAccount(secretStore)
      const change = write.then(() => applyAccountChange(account))
      return applyTimeout(change, KEYCHAIN_TIMEOUT_MS, clock)
    }

    function applyAccountChange(account: SmtpAccount | null): void {
      const isFirstAccount = account !== null && self.account === null
      const emailEnabled = isFirstAccount || intruderSettings.value.emailEnabled
      self.setAccount(account)
      self.setTestProblem(null)
      intruderSettings.updateValue({ emailEnabled, lastSendResult: null })
      if (account) sendUnsentAlerts()
    }

    /** An empty `input` selects the sending address. */
    function changeRecipient(input: string): void {
      const previousRecipient = self.recipient
      intruderSettings.updateValue({ email: normalizeAddress(input) })
      if (self.recipient === previousRecipient) return
      self.setTestProblem(null)
      intruderSettings.updateValue({ lastSendResult: null })
      sendUnsentAlerts()
    }

    /** Tests and alerts both use it, so a passed test applies to alerts too. */
    async function sendToRecipient(message: MailMessage): Promise<SendFailure | null> {
      if (self.accountStatus !== "loaded") await loadAccount()
      const { account, recipient } = self
      const failure = await sendMessage(dependencies, recipient, message)

      const areSettingsUnchanged = account === self.account && recipient === self.recipient
      if (areSettingsUnchanged && !(failure && isCausedByNetwork(failure))) {
        intruderSettings.updateValue({ lastSendResult: failure?.kind ?? "sent" })
      }
      return failure
    }

    /** Resolves with null when the test has passed. */
    async function sendTestMessage(): Promise<MailProblem | null> {
      self.changePendingTestCount(1)
      const problem = await runTest().finally(() => self.changePendingTestCount(-1))
      self.setTestProblem(problem)
      return problem
    }

    async function runTest(): Promise<MailProblem | null> {
      if (!(await network.isOnline())) return "offline"
      const failure = await sendToRecipient(composeTestMessage(phoneInfo.model))
      if (failure) return isCausedByNetwork(failure) ? "noInternet" : failure.kind
      sendUnsentAlerts()
      return null
    }

    function handleReconnect(): void {
      const { testProblem } = self
      if (testProblem === "offline" || testProblem === "noInternet") self.setTestProblem(null)
    }

    return {
      handleReconnect,
      loadAccount,
      /** The first account also turns e-mail on. */
      saveAccount: (account: SmtpAccount): Promise<void> => replaceAccount(account),
      removeAccount: (): Promise<void> => replaceAccount(null),
      changeRecipient,
      sendToRecipient,
      sendTestMessage,
    }
  })

export type MailAccountStore = Instance<typeof MailAccountModel>

export function createMailAccountStore(dependencies: Dependencies): MailAccountStore {
  return MailAccountModel.create({}, dependencies)
}
