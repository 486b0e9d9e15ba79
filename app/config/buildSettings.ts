import Config from "react-native-config"

import { UNSPLASH_API_URL, type UnsplashAccess } from "@/services/wallpaperSearch/unsplashAccess"

/** `Config` holds every BuildConfig field. Gradle sets this one from `version` in package.json. */
export const appVersion = Config.VERSION_NAME ?? ""

/** Gradle reads these values from .env at build time. Each can be absent or empty. */
export const unsplashSettings: UnsplashAccess = {
  apiUrl: Config.UNSPLASH_API_URL || UNSPLASH_API_URL,
  accessKey: Config.UNSPLASH_ACCESS_KEY ?? "",
}
