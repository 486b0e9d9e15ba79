import { z } from "zod"

import { type AddressError, findAddressError, getDomain, normalizeAddress } from "./address"
import { findHostError, type HostError, normalizeHost } from "./host"
import { normalizeInput, removeInvisibleCharacters } from "./inputText"
import {
  GMX_NET,
  isGmxNetAddress,
  isOAuthOnlyAddress,
  MAIL_PROVIDERS,
  PRESET_SERVERS,
  SMTP_SECURITIES,
  type SmtpServer,
} from "./providers"
import { findZohoServer } from "./zoho"

/** It checks only types, so an account that an earlier release accepted stays readable. */
export const SmtpAccountSchema = z.object({
  provider: z.enum(MAIL_PROVIDERS),
  address: z.string(),
  username: z.string(),
  password: z.string(),
  host: z.string(),
  port: z.int(),
  security: z.enum(SMTP_SECURITIES),
})
export type SmtpAccount = z.infer<typeof SmtpAccountSchema>

/**
 * The account as typed. `port`, `security` and `username` apply only to the provider "other", and
 * `host` also to "zoho".
 */
export type SmtpAccountForm = Omit<SmtpAccount, "port"> & { port: string }

export type SmtpAccountErrors = {
  address?: AddressError | "oauthOnly"
  host?: HostError
  port?: "invalidPort"
  username?: "tooLong"
  password?: "emptyPassword" | "tooLong" | "notGmailAppPassword"
}

const MAX_PORT = 65_535
/** Long enough for the API keys that relay services use as passwords. */
const MAX_CREDENTIAL_LENGTH = 1_000
const GMAIL_APP_PASSWORD_LENGTH = 16

export function normalizeAccount(form: SmtpAccountForm): SmtpAccount {
  const { provider } = form
  const address = normalizeAddress(form.address)
  const server = resolveServer(form)
  const customUsername = provider === "other" ? removeInvisibleCharacters(form.username).trim() : ""
  const password = normalizePassword(form, server)
  return { ...server, provider, address, username: customUsername || address, password }
}

export function findAccountErrors(account: SmtpAccount): SmtpAccountErrors {
  const { address, host, port, username, password } = account
  const errors: SmtpAccountErrors = {}
  const addressError = isOAuthOnlyAddress(address) ? "oauthOnly" : findAddressError(address)
  const hostError = findHostError(host)
  if (addressError) errors.address = addressError
  if (hostError) errors.host = hostError
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) errors.port = "invalidPort"
  if (username.length > MAX_CREDENTIAL_LENGTH) errors.username = "tooLong"
  if (password.length > MAX_CREDENTIAL_LENGTH) errors.password = "tooLong"
  else if (normalizeInput(password) === "") errors.password = "emptyPassword"
  else if (account.provider === "gmail" && password.length !== GMAIL_APP_PASSWORD_LENGTH) {
    errors.password = "notGmailAppPassword"
  }
  return errors
}

function resolveServer({ provider, address, host, port, security }: SmtpAccountForm): SmtpServer {
  if (provider === "other") return { host: normalizeHost(host), port: parsePort(port), security }
  const preset = PRESET_SERVERS[provider]
  if (provider === "zoho") return { ...preset, host: findZohoServer(getDomain(address), host).host }
  if (provider === "gmx" && isGmxNetAddress(address)) return { ...preset, host: GMX_NET.host }
  return preset
}

/** Returns NaN unless `input` is decimal digits. Number() also accepts "1e3" and "0x1D1". */
function parsePort(input: string): number {
  const digits = normalizeInput(input)
  return /^\d+$/.test(digits) ? Number(digits) : NaN
}

function normalizePassword(form: SmtpAccountForm, server: SmtpServer): string {
  // SASL allows no control character in a password, so a line break can only have been pasted.
  const password = form.password.replace(/\p{Cc}/gu, "")
  // Google shows an app password as four groups.
  if (server.host === PRESET_SERVERS.gmail.host) return normalizeInput(password).replace(/\s/g, "")
  // A password that the owner chose can start or end with a space.
  return form.provider === "other" ? password : removeInvisibleCharacters(password).trim()
}
