import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from "react-native-keychain"

import type { SecretStore } from "./SecretStore"

export const deviceSecretStore: SecretStore = {
  async getSecret(key) {
    const credentials = await getGenericPassword({ service: key })
    return credentials ? credentials.password : null
  },

  async setSecret(key, value) {
    // Alerts are sent while the phone is locked, so the key must not require authentication.
    await setGenericPassword(key, value, { service: key, storage: STORAGE_TYPE.AES_GCM_NO_AUTH })
  },

  async removeSecret(key) {
    await resetGenericPassword({ service: key })
  },
}
