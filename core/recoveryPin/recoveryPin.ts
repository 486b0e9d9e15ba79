import { Hex, PBKDF2, SHA256Algo } from "crypto-es"

import { isPinValid, MAX_PIN_LENGTH, MIN_PIN_LENGTH } from "../pin/pin"

/** `hash` and `salt` are lowercase hex. RecoveryPinVerifier.kt reads the same record. */
export type RecoveryPinRecord = {
  hash: string
  salt: string
  iterationCount: number
  pinLength: number
}

/**
 * Creating a record blocks the JavaScript thread, so the count is low. No count would protect 4 to
 * 8 digits from an offline search: app-private storage and the lockout do that.
 */
const ITERATION_COUNT = 1_000
const SALT_BYTE_COUNT = 16
const HASH_WORD_COUNT = 8

export function createRecoveryPinRecord(pin: string): RecoveryPinRecord {
  if (!isPinValid(pin)) {
    throw new RangeError(
      `pin must be ${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits, received ${pin.length} characters`
    )
  }
  const saltBytes = crypto.getRandomValues(new Uint8Array(SALT_BYTE_COUNT))
  const salt = Array.from(saltBytes, (byte) => byte.toString(16).padStart(2, "0")).join("")
  const hash = computePinHash(pin, salt, ITERATION_COUNT)
  return { hash, salt, iterationCount: ITERATION_COUNT, pinLength: pin.length }
}

export function computePinHash(pin: string, salt: string, iterationCount: number): string {
  const options = { keySize: HASH_WORD_COUNT, iterations: iterationCount, hasher: SHA256Algo }
  return PBKDF2(pin, Hex.parse(salt), options).toString(Hex)
}
