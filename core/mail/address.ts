import { removeWhitespace } from "../text/text"

export type AddressError = "empty" | "missingAt" | "multiple" | "invalidLocalPart" | "invalidDomain"

/** RFC 5321 limits. */
const MAX_LOCAL_PART_LENGTH = 64
const MAX_HOST_LENGTH = 253

const LOCAL_PART_PATTERN = /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*$/
const HOST_LABEL_PATTERN = /^[a-z0-9]([a-z0-9-]*[a-z0-9])?$/

/** Removes whitespace and lowercases the domain. The local part can be case-sensitive. */
export function normalizeAddress(input: string): string {
  return removeWhitespace(input).replace(/@.*/, (domain) => domain.toLowerCase())
}

export function findAddressError(input: string): AddressError | null {
  const address = normalizeAddress(input)
  if (address === "") return "empty"
  const [localPart, ...domains] = address.split("@")
  if (domains.length === 0) return "missingAt"
  if (domains.length > 1) return "multiple"
  if (localPart.length > MAX_LOCAL_PART_LENGTH || !LOCAL_PART_PATTERN.test(localPart)) {
    return "invalidLocalPart"
  }
  return isHostValid(domains[0]) ? null : "invalidDomain"
}

export function getDomain(input: string): string {
  return normalizeAddress(input).split("@")[1] ?? ""
}

/** `host` is lowercase and has no whitespace. */
export function isHostValid(host: string): boolean {
  if (host.length > MAX_HOST_LENGTH) return false
  const labels = host.split(".")
  return labels.length > 1 && labels.every((label) => HOST_LABEL_PATTERN.test(label))
}
