import { SAMPLE_RECOVERY_PIN, SAMPLE_RECOVERY_PIN_RECORD } from "@dev/samples/sampleOwner"

import { computePinHash, createRecoveryPinRecord, type RecoveryPinRecord } from "./recoveryPin"

function matchesRecord({ hash, salt, iterationCount }: RecoveryPinRecord, pin: string) {
  return computePinHash(pin, salt, iterationCount) === hash
}

it("agrees with the test vector that the Kotlin verifier uses", () => {
  expect(matchesRecord(SAMPLE_RECOVERY_PIN_RECORD, SAMPLE_RECOVERY_PIN)).toBe(true)
})

it("accepts the PIN that a record was created from", () => {
  expect(matchesRecord(createRecoveryPinRecord("0012"), "0012")).toBe(true)
})

it.each(["0013", "12", "00120"])("rejects %s for the record of 0012", (pin) => {
  expect(matchesRecord(createRecoveryPinRecord("0012"), pin)).toBe(false)
})

it("hashes the same PIN differently each time", () => {
  expect(createRecoveryPinRecord("1234").hash).not.toBe(createRecoveryPinRecord("1234").hash)
})

it("refuses a short PIN without repeating it in the error", () => {
  expect(() => createRecoveryPinRecord("979")).toThrow(
    new RangeError("pin must be 4 to 8 digits, received 3 characters")
  )
})
