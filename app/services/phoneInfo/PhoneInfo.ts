export interface PhoneInfo {
  /** The maker's name for the phone, such as "Pixel 8" or "SM-S921B". */
  model: string
  /** 29 for Android 10. */
  apiLevel: number
}
