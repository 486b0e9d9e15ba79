import { removeWhitespace } from "../text/text"
import { type AddressError, findAddressError, isHostValid, normalizeAddress } from "./address"
import { isOAuthOnlyAddress, type MailProvider, PRESET_SERVERS, type SmtpServer } from "./providers"

export type SmtpAccount = SmtpServer & {
  provider: MailProvider
  address: string
  username: string
  password: string
}

/** The account as typed. `host`, `port`, `security` and `username` apply to "other" only. */
export type SmtpAccountForm = Omit<SmtpAccount, "port"> & { port: string }

export type SmtpAccountErrors = {
  address?: AddressError | "oauthOnly"
  password?: "emptyPassword"
  host?: "invalidHost"
  port?: "invalidPort"
}

const MAX_PORT = 65_535

export function normalizeAccount(form: SmtpAccountForm): SmtpAccount {
  const { provider } = form
  const address = normalizeAddress(form.address)
  const server = provider === "other" ? normalizeServer(form) : PRESET_SERVERS[provider]
  const customUsername = provider === "other" ? form.username.trim() : ""
  // Google shows an app password as four groups. Other passwords can contain whitespace.
  const isGmail = server.host === PRESET_SERVERS.gmail.host
  const password = isGmail ? removeWhitespace(form.password) : form.password
  return { ...server, provider, address, username: customUsername || address, password }
}

export function findAccountErrors(account: SmtpAccount): SmtpAccountErrors {
  const { address, password, host, port } = account
  const errors: SmtpAccountErrors = {}
  const addressError = isOAuthOnlyAddress(address) ? "oauthOnly" : findAddressError(address)
  if (addressError) errors.address = addressError
  if (password === "") errors.password = "emptyPassword"
  if (!isHostValid(host)) errors.host = "invalidHost"
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) errors.port = "invalidPort"
  return errors
}

function normalizeServer({ host, port, security }: SmtpAccountForm): SmtpServer {
  return {
    host: removeWhitespace(host).toLowerCase(),
    port: Number(removeWhitespace(port)),
    security,
  }
}
