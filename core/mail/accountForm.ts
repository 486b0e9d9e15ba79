import { getDomain } from "./address"
import { normalizeInput } from "./inputText"
import {
  DEFAULT_PORTS,
  detectProvider,
  GMX_NET,
  isGmxNetAddress,
  MAIL_PROVIDERS,
  type MailProvider,
  SETUP_PAGE_URLS,
  SMTP_SECURITIES,
  type SmtpSecurity,
} from "./providers"
import type { SmtpAccount, SmtpAccountForm } from "./smtpAccount"
import { findZohoServer } from "./zoho"

export function createEmptyForm(address: string): SmtpAccountForm {
  return {
    provider: detectProvider(address),
    address,
    username: "",
    password: "",
    host: "",
    port: String(DEFAULT_PORTS.tls),
    security: "tls",
  }
}

/** The password is blank, so that the stored one can never be sent to an edited host. */
export function createAccountForm(account: SmtpAccount): SmtpAccountForm {
  const { address, provider, username, port } = account
  const isProviderOffered = listProviderOptions(address).includes(provider)
  if (!isProviderOffered) return createEmptyForm(address)
  return {
    ...account,
    username: username === address ? "" : username,
    password: "",
    port: String(port),
  }
}

/** Any provider can host a custom domain. One provider's own domain is never hosted by another. */
export function listProviderOptions(address: string): readonly MailProvider[] {
  const detectedProvider = detectProvider(address)
  return detectedProvider === "other" ? MAIL_PROVIDERS : [detectedProvider, "other"]
}

/** A selected provider applies only to the domain for which it was selected. */
export function changeAddress(form: SmtpAccountForm, address: string): SmtpAccountForm {
  if (getDomain(address) === getDomain(form.address)) return { ...form, address }
  return changeProvider({ ...form, address }, detectProvider(address))
}

/** Leaving a server clears the password, which would otherwise go to another provider. */
export function changeProvider(form: SmtpAccountForm, provider: MailProvider): SmtpAccountForm {
  if (provider === form.provider) return form
  if (form.provider !== "other") return { ...createEmptyForm(form.address), provider }
  return { ...form, provider, password: form.host === "" ? form.password : "" }
}

/** The port follows the security, unless the owner typed another one. */
export function changeSecurity(form: SmtpAccountForm, security: SmtpSecurity): SmtpAccountForm {
  const hasDefaultPort = form.port === String(DEFAULT_PORTS[form.security])
  return { ...form, security, port: hasDefaultPort ? String(DEFAULT_PORTS[security]) : form.port }
}

/** A standard port selects its security. */
export function changePort(form: SmtpAccountForm, port: string): SmtpAccountForm {
  const security = SMTP_SECURITIES.find(
    (candidate) => String(DEFAULT_PORTS[candidate]) === normalizeInput(port)
  )
  return { ...form, port, security: security ?? form.security }
}

/** Returns the provider's page for creating an app password or allowing mail apps. */
export function findSetupPageUrl({ provider, address, host }: SmtpAccountForm): string | null {
  if (provider === "other") return null
  if (provider === "zoho") return findZohoServer(getDomain(address), host).appPasswordUrl
  if (provider === "gmx" && isGmxNetAddress(address)) return GMX_NET.setupPageUrl
  return SETUP_PAGE_URLS[provider]
}
