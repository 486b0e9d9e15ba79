/** Each region is a separate data centre, named by the suffix of its domains. */
const REGION_SUFFIXES = { us: "com", europe: "eu", india: "in", australia: "com.au" } as const
type ZohoRegion = keyof typeof REGION_SUFFIXES

export type ZohoServer = {
  host: string
  region: ZohoRegion
  /** Whether it serves paid accounts that have their own domain. */
  isPaid: boolean
  appPasswordUrl: string
}

export const ZOHO_DOMAIN_PATTERN = /^(?:zoho|zohomail)\.(com|eu|in|com\.au)$/

export const ZOHO_SERVERS = (Object.keys(REGION_SUFFIXES) as ZohoRegion[]).flatMap((region) => [
  createServer(region, false),
  createServer(region, true),
])

/** One of Zoho's own domains names its region. For any other `domain`, the owner selects the host. */
export function findZohoServer(domain: string, selectedHost: string): ZohoServer {
  const suffix = ZOHO_DOMAIN_PATTERN.exec(domain)?.[1]
  const host = suffix ? `smtp.zoho.${suffix}` : selectedHost
  return ZOHO_SERVERS.find((server) => server.host === host) ?? ZOHO_SERVERS[0]
}

function createServer(region: ZohoRegion, isPaid: boolean): ZohoServer {
  const domain = `zoho.${REGION_SUFFIXES[region]}`
  return {
    host: isPaid ? `smtppro.${domain}` : `smtp.${domain}`,
    region,
    isPaid,
    appPasswordUrl: `https://accounts.${domain}/home#security/app_password`,
  }
}
