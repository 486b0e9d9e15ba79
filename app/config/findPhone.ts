/** Android's Find Hub, in the form that the owner types on another device. */
export const FIND_PHONE_ADDRESS = "google.com/android/find"

export const FIND_PHONE_URL = `https://www.${FIND_PHONE_ADDRESS}`
