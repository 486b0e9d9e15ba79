import { TestMachine } from "@test/support/unlockMachine"

import { getCurrentMethod } from "./unlockState"

it("resets the count at an unlock", () => {
  const machine = new TestMachine({ failedCount: 9 })

  machine.drawShape("Z")

  expect(machine.state.counter.failedCount).toBe(0)
})

it("stores nothing for an unlock at the first attempt", () => {
  const machine = new TestMachine()
  machine.effects = []

  machine.drawShape("Z")

  expect(machine.filterEffects("storeCounter")).toEqual([])
})

it("ignores input during the unlock animation", () => {
  const machine = new TestMachine({ shapes: ["Z"] })
  machine.drawShape("Z")

  machine.drawShape("O")

  expect(machine.failures).toEqual([])
})

it("accepts input again when the screen turns off before Kotlin has released the lock", () => {
  const machine = new TestMachine()
  machine.drawShape("Z")

  machine.changeStatus({ isScreenOn: false })

  expect(machine.state.phase).toBe("input")
})

it.each(["unlockAnimationEnded", "noticeOpened"] as const)(
  "requests no dismissal at %s before an authentication",
  (type) => {
    const machine = new TestMachine()

    machine.sendEvent({ type })

    expect(machine.filterEffects("requestDismiss")).toEqual([])
  }
)

it("returns to the first method when the screen turns off", () => {
  const machine = new TestMachine()
  machine.selectMethod("recovery")

  machine.changeStatus({ isScreenOn: false })

  expect(getCurrentMethod(machine.state, machine.options.activeMethods)).toBe("gesture")
})

it("plays no error sound for a failure that is counted while the screen is off", () => {
  const machine = new TestMachine()
  machine.drawShape("O")

  machine.changeStatus({ isScreenOn: false })

  expect(machine.filterEffects("playSound")).toEqual([])
})

describe("a lockout", () => {
  function startLockout() {
    const machine = new TestMachine({ shapes: ["Z"], failedCount: 9 })
    machine.drawShape("O")
    return machine
  }

  it("blocks the recovery PIN", () => {
    const machine = startLockout()

    machine.submitRecoveryPin("482916")

    expect(machine.filterEffects("verifyRecoveryPin")).toEqual([])
  })

  it("does not count the input made during it", () => {
    const machine = startLockout()

    machine.drawShape("O")

    expect(machine.state.counter.failedCount).toBe(10)
  })

  it("still opens a shortcut", () => {
    const machine = startLockout()

    machine.sendEvent({ type: "shortcutPressed", shortcut: "call" })

    expect(machine.filterEffects("openShortcut")).toHaveLength(1)
  })

  it("doubles with the next failure", () => {
    const machine = startLockout()
    machine.advanceTime(30_000)

    machine.drawShape("O")

    expect(machine.state.counter.lockout).toMatchObject({ durationMs: 60_000 })
  })

  it("has ended at a wake after deep sleep, in which no timer runs", () => {
    const machine = startLockout()
    machine.changeStatus({ isScreenOn: false })
    machine.now.elapsedMs += 30_000

    machine.changeStatus({ isScreenOn: true })

    expect(machine.state.counter.lockout).toBeNull()
  })

  it("is not shortened by the replay of an earlier failure", () => {
    const machine = startLockout()
    const { lockout } = machine.state.counter
    const earlierFailure = { ...machine.now, elapsedMs: 0, id: "first", isAccepted: false }

    machine.sendEvent({ type: "fallbackAttemptsRead", fallbackAttempts: [earlierFailure] })

    expect(machine.state.counter.lockout).toEqual(lockout)
  })
})
