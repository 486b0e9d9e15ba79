import { getDomain } from "./address"
import { ZOHO_DOMAIN_PATTERN } from "./zoho"

export const SMTP_SECURITIES = ["tls", "starttls"] as const
export type SmtpSecurity = (typeof SMTP_SECURITIES)[number]
export type SmtpServer = { host: string; port: number; security: SmtpSecurity }

export const DEFAULT_PORTS: Record<SmtpSecurity, number> = { tls: 465, starttls: 587 }

const PRESET_PROVIDERS = ["gmail", "yahoo", "icloud", "fastmail", "zoho", "gmx"] as const
export const MAIL_PROVIDERS = [...PRESET_PROVIDERS, "other"] as const
export type MailProvider = (typeof MAIL_PROVIDERS)[number]
type PresetProvider = (typeof PRESET_PROVIDERS)[number]

export const PRESET_SERVERS: Record<PresetProvider, SmtpServer> = {
  gmail: { host: "smtp.gmail.com", port: 465, security: "tls" },
  yahoo: { host: "smtp.mail.yahoo.com", port: 465, security: "tls" },
  icloud: { host: "smtp.mail.me.com", port: 587, security: "starttls" },
  fastmail: { host: "smtp.fastmail.com", port: 465, security: "tls" },
  zoho: { host: "smtp.zoho.com", port: 465, security: "tls" },
  gmx: { host: "mail.gmx.com", port: 587, security: "starttls" },
}

/** Zoho's page depends on the account's region: see zoho.ts. */
export const SETUP_PAGE_URLS: Record<Exclude<PresetProvider, "zoho">, string> = {
  gmail: "https://myaccount.google.com/apppasswords",
  yahoo: "https://login.yahoo.com/account/security",
  icloud: "https://account.apple.com/account/manage",
  fastmail: "https://app.fastmail.com/settings/security/apps",
  gmx: "https://support.gmx.com/pop-imap/toggle.html",
}

/** GMX's German, Austrian and Swiss domains are a separate service from gmx.com. */
export const GMX_NET = {
  host: "mail.gmx.net",
  setupPageUrl: "https://hilfe.gmx.net/pop-imap/einschalten.html",
}
const GMX_NET_DOMAIN_PATTERN = /^gmx\.(net|de|at|ch)$/

const DOMAIN_PATTERNS: Record<PresetProvider, RegExp> = {
  gmail: /^(gmail|googlemail)\.com$/,
  yahoo:
    /^(yahoo\.(com|co\.uk|com\.au|com\.br|co\.in|ca|de|es|fr|ie|in|it)|(ymail|rocketmail)\.com)$/,
  icloud: /^(icloud|me|mac)\.com$/,
  fastmail: /^fastmail\.(com|fm)$/,
  zoho: ZOHO_DOMAIN_PATTERN,
  gmx: /^gmx\.(com|co\.uk|us|fr|es|net|de|at|ch)$/,
}

const MICROSOFT_DOMAIN_PATTERN = /^(outlook|hotmail|live|msn)\.(com|(com?\.)?[a-z]{2})$/

export function detectProvider(address: string): MailProvider {
  const domain = getDomain(address)
  return PRESET_PROVIDERS.find((provider) => DOMAIN_PATTERNS[provider].test(domain)) ?? "other"
}

export function isGmxNetAddress(address: string): boolean {
  return GMX_NET_DOMAIN_PATTERN.test(getDomain(address))
}

/** True for an address such as "anna@gmail.co", which is valid but probably still being typed. */
export function isUnfinishedPresetAddress(address: string): boolean {
  return detectProvider(`${address}m`) !== "other"
}

/** Microsoft's consumer accounts accept only OAuth, so they can receive alerts but not send them. */
export function isOAuthOnlyAddress(address: string): boolean {
  return MICROSOFT_DOMAIN_PATTERN.test(getDomain(address))
}
