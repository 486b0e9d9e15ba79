import { INTERRUPTIONS, type MachineOptions, TestMachine } from "@test/support/unlockMachine"

import { PIN_CHANGE_TIMEOUT_MS, PIN_IDLE_TIMEOUT_MS, SURPLUS_DIGIT_TIMEOUT_MS } from "./pinInput"

const UNPADDED_AT_NINE = {
  timePin: { preset: "custom", parts: ["H", "F", "F", "M"], fillerDigit: "8", padding: false },
  epochMs: new Date(2027, 0, 8, 9, 0).getTime(),
}
const EIGHT_DIGITS = {
  timePin: { preset: "custom", parts: ["H", "F", "F", "M"], fillerDigit: "8" },
}

function pressDelete(machine: TestMachine) {
  machine.sendEvent({ type: "deletePressed" })
}

describe("the time keypad", () => {
  function typeEntry(digits: string, options?: MachineOptions) {
    const machine = new TestMachine({ activeMethods: ["timePin"], ...options })
    machine.typeDigits(digits)
    return machine
  }

  describe.each([
    ["a time PIN shorter than the recovery PIN", "0935", {}],
    ["a recovery PIN longer than the time PIN", "482916", {}],
    ["a time PIN longer than the recovery PIN", "09888835", EIGHT_DIGITS],
    ["a recovery PIN shorter than the time PIN", "482916", EIGHT_DIGITS],
    ["a recovery PIN as long as the time PIN", "2580", { recoveryPin: "2580" }],
    ["a PIN shorter than the previous minute's", "9880", UNPADDED_AT_NINE],
    ["the previous minute's longer PIN", "88859", UNPADDED_AT_NINE],
  ])("with %s", (_name, pin, options) => {
    it("unlocks at its last digit", () => {
      const machine = typeEntry(pin, options)

      machine.completeVerifications()

      expect(machine.isAuthenticated).toBe(true)
    })

    it("counts no failure", () => {
      const machine = typeEntry(pin, options)

      machine.completeVerifications()
      machine.advanceTime(PIN_IDLE_TIMEOUT_MS)

      expect(machine.failures).toEqual([])
    })
  })

  it.each([
    ["111111", {}],
    ["11111111", EIGHT_DIGITS],
  ])("fails %s once, at the longest accepted length", (digits, options) => {
    const machine = typeEntry(digits, options)

    machine.completeVerifications()

    expect(machine.failures).toMatchObject([{ method: "timePin", drawing: null }])
  })

  describe.each([
    ...INTERRUPTIONS,
    ["Delete", pressDelete],
    ["1 s without a digit", (machine) => machine.advanceTime(PIN_IDLE_TIMEOUT_MS)],
  ])("after %s", (_name, interruptAttempt) => {
    it("counts an entry that was compared as one failure", () => {
      const machine = typeEntry("1111")

      interruptAttempt(machine)
      machine.advanceTime(PIN_IDLE_TIMEOUT_MS)

      expect(machine.failures).toHaveLength(1)
    })

    it("does not count an entry that was too short to compare", () => {
      const machine = typeEntry("111")

      interruptAttempt(machine)

      expect(machine.failures).toEqual([])
    })
  })

  describe.each([
    ["a pause", "4829", PIN_IDLE_TIMEOUT_MS],
    ["the longest accepted length", "448291", 0],
  ])("with digits typed just after an entry has failed at %s", (_name, digits, pauseMs) => {
    function typeSurplusDigits() {
      const machine = typeEntry(digits)
      machine.advanceTime(pauseMs)
      machine.completeVerifications()
      for (const digit of "16") {
        machine.advanceTime(SURPLUS_DIGIT_TIMEOUT_MS - 1)
        machine.typeDigits(digit)
      }
      return machine
    }

    it("keeps showing the failure", () => {
      expect(typeSurplusDigits().state.rejection).toEqual({ method: "timePin" })
    })

    it("accepts the next entry", () => {
      const machine = typeSurplusDigits()
      machine.advanceTime(SURPLUS_DIGIT_TIMEOUT_MS)

      machine.typeDigits("0935")

      expect(machine.isAuthenticated).toBe(true)
    })
  })

  it("fails an entry on the arrow key", () => {
    const machine = typeEntry("11")

    machine.sendEvent({ type: "submitPressed" })

    expect(machine.failures).toHaveLength(1)
  })

  it("lets a digit be corrected before the comparison", () => {
    const machine = typeEntry("094")

    pressDelete(machine)
    machine.typeDigits("35")

    expect(machine.isAuthenticated).toBe(true)
  })

  it("stays open when a gesture is loaded during an entry", () => {
    const machine = typeEntry("09")

    machine.options.activeMethods = ["gesture", "timePin"]
    machine.typeDigits("35")

    expect(machine.isAuthenticated).toBe(true)
  })

  it("waits past its idle timeout for a slow verification", () => {
    const machine = typeEntry("482916", EIGHT_DIGITS)

    machine.advanceTime(PIN_IDLE_TIMEOUT_MS)
    machine.completeVerifications()

    expect(machine.isAuthenticated).toBe(true)
  })
})

describe("the recovery keypad", () => {
  it("compares nothing before the arrow key", () => {
    const machine = new TestMachine()
    machine.selectMethod("recovery")

    machine.typeDigits("482916")

    expect(machine.filterEffects("verifyRecoveryPin")).toEqual([])
  })

  it.each([
    ["the time PIN", "0935", {}],
    ["an 8-digit PIN with a ninth digit", "123456789", { recoveryPin: "12345678" }],
  ])("rejects %s", (_name, pin, options) => {
    const machine = new TestMachine(options)

    machine.submitRecoveryPin(pin)
    machine.completeVerifications()

    expect(machine.failures).toMatchObject([{ method: "recovery" }])
  })

  it("verifies one entry at a time", () => {
    const machine = new TestMachine()
    machine.submitRecoveryPin("1111")

    machine.typeDigits("2222")
    machine.sendEvent({ type: "submitPressed" })

    expect(machine.filterEffects("verifyRecoveryPin")).toHaveLength(1)
  })

  it("does not unlock with a result that arrives after the screen has turned off", () => {
    const machine = new TestMachine()
    machine.submitRecoveryPin("482916")

    machine.changeStatus({ isScreenOn: false })
    machine.completeVerifications()

    expect(machine.isAuthenticated).toBe(false)
  })
})

describe("the current PIN in the settings", () => {
  function submitCurrentPin(machine: TestMachine, pin: string) {
    machine.sendEvent({ type: "currentPinSubmitted", pin })
    machine.completeVerifications()
  }

  it("authorises a change when it is correct", () => {
    const machine = new TestMachine({ lockId: null })

    submitCurrentPin(machine, "482916")

    expect(machine.state.isPinChangeAuthorized).toBe(true)
  })

  it("shares the count of the lock screen", () => {
    const machine = new TestMachine({ lockId: null, failedCount: 2 })

    submitCurrentPin(machine, "1111")

    expect(machine.failures).toMatchObject([{ method: "pinChange", failedCount: 3 }])
  })

  it("is refused during a lockout", () => {
    const machine = new TestMachine({ lockId: null, failedCount: 9 })
    submitCurrentPin(machine, "1111")

    submitCurrentPin(machine, "482916")

    expect(machine.state.isPinChangeAuthorized).toBe(false)
  })

  it.each([
    ["the screen turns off", (machine) => machine.changeStatus({ isScreenOn: false })],
    ["the phone locks", (machine) => machine.changeStatus({ lockId: 2 })],
    ["the form closes", (machine) => machine.sendEvent({ type: "pinChangeEnded" })],
    ["two minutes", (machine) => machine.advanceTime(PIN_CHANGE_TIMEOUT_MS)],
  ])("is required again after %s", (_name, endAuthorization) => {
    const machine = new TestMachine({ lockId: null })
    submitCurrentPin(machine, "482916")

    endAuthorization(machine)

    expect(machine.state.isPinChangeAuthorized).toBe(false)
  })
})
