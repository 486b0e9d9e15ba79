type SecretKey = "smtpAccount"

/** Values encrypted with a key in the Android Keystore. */
export interface SecretStore {
  getSecret(key: SecretKey): Promise<string | null>
  setSecret(key: SecretKey, value: string): Promise<void>
  removeSecret(key: SecretKey): Promise<void>
}
