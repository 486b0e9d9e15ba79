import { types } from "mobx-state-tree"

import { MAIL_PROVIDERS, SMTP_SECURITIES } from "@core/mail/providers"
import type { SmtpAccount } from "@core/mail/smtpAccount"

import type { SecretStore } from "../secretStore/SecretStore"
import { decodeValue, encodeValue } from "../storage/storedFormat"

const SmtpAccountSchema = types.model({
  provider: types.enumeration(MAIL_PROVIDERS),
  address: types.string,
  username: types.string,
  password: types.string,
  host: types.string,
  port: types.integer,
  security: types.enumeration(SMTP_SECURITIES),
})

/** The account is one secret, so an interrupted save cannot pair a password with another host. */
export function writeAccount(secretStore: SecretStore, account: SmtpAccount): Promise<void> {
  return secretStore.setSecret("smtpAccount", encodeValue(account))
}

export async function readAccount(secretStore: SecretStore): Promise<SmtpAccount | null> {
  const json = await secretStore.getSecret("smtpAccount")
  if (json === null) return null
  const account = decodeValue(json)
  if (!SmtpAccountSchema.is(account)) throw new TypeError('The secret "smtpAccount" is unreadable')
  return account
}

export function removeAccount(secretStore: SecretStore): Promise<void> {
  return secretStore.removeSecret("smtpAccount")
}
