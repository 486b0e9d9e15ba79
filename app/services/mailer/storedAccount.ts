import { type SmtpAccount, SmtpAccountSchema } from "@core/mail/smtpAccount"
import { decodeValue, encodeValue } from "@core/storage/storedFormat"

import type { Clock } from "../clock/Clock"
import type { SecretStore } from "../secretStore/SecretStore"

/** The account is one secret, so an interrupted save cannot pair a password with another host. */
export function writeAccount(secretStore: SecretStore, account: SmtpAccount): Promise<void> {
  return secretStore.setSecret("smtpAccount", encodeValue(account))
}

export async function readAccount(
  secretStore: SecretStore,
  clock: Clock
): Promise<SmtpAccount | null> {
  const json = await secretStore.getSecret("smtpAccount")
  if (json === null) return null
  const valueType = { kind: "smtpAccount", schema: SmtpAccountSchema }
  const result = decodeValue(json, valueType, clock.getInstant())
  if (result.status === "invalid") throw result.error
  if (result.status === "newerFormat") throw new RangeError('"smtpAccount" has a newer format')
  return result.value
}

export function removeAccount(secretStore: SecretStore): Promise<void> {
  return secretStore.removeSecret("smtpAccount")
}
