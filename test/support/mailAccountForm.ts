import { readAccount } from "@/services/mailer/storedAccount"

import { fillField, openTab } from "./input"
import type { OwnerOptions } from "./ownerState"
import { renderHome } from "./renderApp"
import type { TestApp } from "./stores"

export const ADDRESS_LABEL = "Alerts are sent from"
export const GMAIL_PASSWORD_LABEL = "16-letter app password"

export async function enterAddress(address: string, options?: OwnerOptions) {
  const app = await renderHome({ secrets: {}, ...options })
  await openTab("Intruder", "Set up e-mail")
  fillField(ADDRESS_LABEL, address)
  return app
}

export async function enterGmailAccount(options?: OwnerOptions) {
  const app = await enterAddress(" Anna@GMAIL.com ", options)
  fillField(GMAIL_PASSWORD_LABEL, "abcd efgh ijkl mnop\n")
  return app
}

export function readSavedAccount({ services }: TestApp) {
  return readAccount(services.secretStore, services.clock)
}
