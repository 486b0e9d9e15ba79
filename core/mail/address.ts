import { isDomainValid, normalizeHost } from "./host"
import { normalizeInput } from "./inputText"

export type AddressError =
  "empty" | "missingAt" | "multiple" | "hasSpace" | "invalidLocalPart" | "invalidDomain"

/** The RFC 5321 limit. */
const MAX_LOCAL_PART_LENGTH = 64

const LOCAL_PART_PATTERN = /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*$/

/** The local part keeps its case, because a server can treat it as significant. */
export function normalizeAddress(input: string): string {
  return normalizeInput(input).replace(/@([^@\s]+)$/, (_, domain) => `@${normalizeHost(domain)}`)
}

export function findAddressError(input: string): AddressError | null {
  const address = normalizeAddress(input)
  if (address === "") return "empty"
  const [localPart, ...domains] = address.split("@", 3)
  if (domains.length === 0) return "missingAt"
  if (domains.length > 1) return "multiple"
  if (/\s/.test(address)) return "hasSpace"
  if (localPart.length > MAX_LOCAL_PART_LENGTH || !LOCAL_PART_PATTERN.test(localPart)) {
    return "invalidLocalPart"
  }
  return isDomainValid(domains[0]) ? null : "invalidDomain"
}

export function getDomain(input: string): string {
  return normalizeAddress(input).split("@", 2)[1] ?? ""
}
