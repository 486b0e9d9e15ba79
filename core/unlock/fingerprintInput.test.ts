import { type MachineOptions, TestMachine } from "@test/support/unlockMachine"

import type { FingerprintResult } from "./lockOptions"

function createMachine(options?: MachineOptions) {
  return new TestMachine({ isFingerprintEnabled: true, ...options })
}

function openPrompt(machine: TestMachine) {
  machine.sendEvent({ type: "fingerprintPressed" })
  return machine
}

/** Delivers the result of the first prompt that `machine` has requested. */
function sendResult(machine: TestMachine, result: FingerprintResult) {
  const [{ verificationId }] = machine.filterEffects("verifyFingerprint")
  machine.sendEvent({ type: "fingerprintVerified", verificationId, result })
}

describe("the prompt", () => {
  it("is requested for the current lock id", () => {
    const machine = openPrompt(createMachine({ lockId: 7 }))

    expect(machine.filterEffects("verifyFingerprint")).toMatchObject([{ lockId: 7 }])
  })

  it("is requested once for a double tap", () => {
    const machine = openPrompt(openPrompt(createMachine()))

    expect(machine.filterEffects("verifyFingerprint")).toHaveLength(1)
  })

  it("can be requested again after a cancellation", () => {
    const machine = openPrompt(createMachine())
    sendResult(machine, "cancelled")

    openPrompt(machine)

    expect(machine.filterEffects("verifyFingerprint")).toHaveLength(2)
  })

  it.each([
    ["the option is off", { isFingerprintEnabled: false }],
    ["the phone is unlocked", { lockId: null }],
  ])("is not requested when %s", (_name, options) => {
    const machine = openPrompt(createMachine(options))

    expect(machine.filterEffects("verifyFingerprint")).toEqual([])
  })

  it("counts the compared attempt that it interrupts", () => {
    const machine = createMachine()
    machine.drawShape("O")

    openPrompt(machine)

    expect(machine.failures).toHaveLength(1)
  })

  it("is not requested when that attempt starts a lockout", () => {
    const machine = createMachine({ failedCount: 9 })
    machine.drawShape("O")

    openPrompt(machine)

    expect(machine.filterEffects("verifyFingerprint")).toEqual([])
  })
})

describe("an accepted fingerprint", () => {
  it("authenticates the current lock", () => {
    const machine = openPrompt(createMachine({ lockId: 7 }))

    sendResult(machine, "accepted")

    expect(machine.filterEffects("reportAuthentication")).toMatchObject([{ lockId: 7 }])
  })

  it("resets the count", () => {
    const machine = openPrompt(createMachine({ failedCount: 9 }))

    sendResult(machine, "accepted")

    expect(machine.state.counter.failedCount).toBe(0)
  })

  it.each(
    Object.entries({
      "a new lock": (machine: TestMachine) => machine.changeStatus({ lockId: 2 }),
      "a process restart": (machine: TestMachine) => machine.restartProcess(),
      "a guess that starts a lockout": (machine: TestMachine) => machine.drawShape("O"),
      "a screen-off and a newer prompt": (machine: TestMachine) => {
        machine.changeStatus({ isScreenOn: false })
        machine.changeStatus({ isScreenOn: true })
        openPrompt(machine)
      },
    })
  )("is ignored after %s", (_name, interruptPrompt) => {
    const machine = openPrompt(createMachine({ failedCount: 9 }))
    interruptPrompt(machine)

    sendResult(machine, "accepted")

    expect(machine.isAuthenticated).toBe(false)
  })

  it("does not authenticate again after another method has", () => {
    const machine = openPrompt(createMachine())
    machine.drawShape("Z")

    sendResult(machine, "accepted")

    expect(machine.filterEffects("reportAuthentication")).toHaveLength(1)
  })
})

describe.each(["cancelled", "lockedOut", "unavailable"] as const)("the result %s", (result) => {
  it("does not authenticate", () => {
    const machine = openPrompt(createMachine())

    sendResult(machine, result)

    expect(machine.isAuthenticated).toBe(false)
  })

  it("does not change the count", () => {
    const machine = openPrompt(createMachine({ failedCount: 2 }))

    sendResult(machine, result)

    expect(machine.state.counter.failedCount).toBe(2)
  })
})
