/** Unsplash's guidelines require these parameters on every credit link. */
const REFERRAL_QUERY = "utm_source=paraph&utm_medium=referral"

export const UNSPLASH_HOME_URL = addReferralParameters("https://unsplash.com/")

export function addReferralParameters(url: string): string {
  return `${url}${url.includes("?") ? "&" : "?"}${REFERRAL_QUERY}`
}
