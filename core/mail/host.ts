import { toASCII } from "punycode.js"
import { z } from "zod"

import { normalizeInput } from "./inputText"

export type HostError = "hostHasSpace" | "hostHasPort" | "invalidHost"

/** The RFC 1035 limit. */
const MAX_DOMAIN_LENGTH = 253

const LABEL_PATTERN = /^[a-z0-9]([a-z0-9-]{0,61}[a-z0-9])?$/
const TOP_LEVEL_LABEL_PATTERN = /\.([a-z]{2,}|xn--[a-z0-9-]+)$/
/** Excludes punctuation such as a pasted quotation mark, which Punycode would encode as a name. */
const INTERNATIONAL_NAME_PATTERN = /^[\p{L}\p{M}\p{Nd}.\u3002-]+$/u

/** Returns the lowercase ASCII form of a host name. Other input stays invalid. */
export function normalizeHost(input: string): string {
  const host = normalizeInput(input).toLowerCase()
  const isConvertible = host.length <= MAX_DOMAIN_LENGTH && INTERNATIONAL_NAME_PATTERN.test(host)
  return isConvertible ? toASCII(host.normalize("NFKC")) : host
}

/** `domain` is a result of normalizeHost. */
export function isDomainValid(domain: string): boolean {
  return (
    domain.length <= MAX_DOMAIN_LENGTH &&
    TOP_LEVEL_LABEL_PATTERN.test(domain) &&
    domain.split(".").every((label) => LABEL_PATTERN.test(label))
  )
}

/** `host` is a result of normalizeHost. A server can also be named by its IPv4 address. */
export function findHostError(host: string): HostError | null {
  if (/\s/.test(host)) return "hostHasSpace"
  if (/:\d{1,5}$/.test(host)) return "hostHasPort"
  return isDomainValid(host) || z.ipv4().safeParse(host).success ? null : "invalidHost"
}
