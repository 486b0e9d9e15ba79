import { type MachineOptions, TestMachine } from "@test/support/unlockMachine"

function failGesture(options?: MachineOptions) {
  const machine = new TestMachine({ shapes: ["Z"], ...options })
  machine.drawShape("O")
  return machine
}

function unlockWithRecoveryPin(machine: TestMachine) {
  machine.submitRecoveryPin(machine.options.recoveryPin)
  machine.completeVerifications()
  return machine
}

describe("the offer to record the gesture again", () => {
  it.each(["recovery", "timePin"] as const)(
    "follows a failed gesture and the recovery PIN on the %s keypad",
    (method) => {
      const machine = failGesture()

      machine.selectMethod(method)
      machine.typeDigits(machine.options.recoveryPin)
      machine.sendEvent({ type: "submitPressed" })
      machine.completeVerifications()

      expect(machine.state).toMatchObject({ phase: "notice", noticeItems: ["rerecordOffer"] })
    }
  )

  it("does not follow the time PIN", () => {
    const machine = failGesture()

    machine.selectMethod("timePin")
    machine.typeDigits("0935")

    expect(machine.state.phase).toBe("dismissing")
  })

  it("does not follow a wrong PIN alone", () => {
    const machine = new TestMachine()
    machine.submitRecoveryPin("7777")
    machine.completeVerifications()

    unlockWithRecoveryPin(machine)

    expect(machine.state.phase).toBe("dismissing")
  })

  it("is not made in Time PIN mode", () => {
    const machine = failGesture({ activeMethods: ["timePin"] })

    unlockWithRecoveryPin(machine)

    expect(machine.state.phase).toBe("dismissing")
  })

  it("follows a gesture that failed before the screen turned off", () => {
    const machine = failGesture()
    machine.changeStatus({ isScreenOn: false })
    machine.changeStatus({ isScreenOn: true })

    unlockWithRecoveryPin(machine)

    expect(machine.state.noticeItems).toEqual(["rerecordOffer"])
  })

  it("follows a gesture that failed before a process restart", () => {
    const machine = failGesture()
    machine.restartProcess()

    unlockWithRecoveryPin(machine)

    expect(machine.state.noticeItems).toEqual(["rerecordOffer"])
  })

  it("ignores a gesture that failed before the previous unlock", () => {
    const machine = failGesture()
    machine.drawShape("Z")
    machine.changeStatus({ lockId: 2 })

    unlockWithRecoveryPin(machine)

    expect(machine.state.phase).toBe("dismissing")
  })

  it("ends when the screen turns off with the lock disabled", () => {
    const machine = unlockWithRecoveryPin(failGesture())
    machine.changeStatus({ lockId: null, isEnabled: false })

    machine.changeStatus({ isScreenOn: false })

    expect(machine.state.phase).toBe("dismissing")
  })

  it("is absent from the next unlock's notice", () => {
    const machine = unlockWithRecoveryPin(failGesture())
    machine.changeStatus({ lockId: 2 })

    unlockWithRecoveryPin(machine)
    machine.sendEvent({ type: "intruderNoticeCreated" })

    expect(machine.state.noticeItems).toEqual(["intruder"])
  })
})

it("shows no notice before an authentication", () => {
  const machine = new TestMachine()

  machine.sendEvent({ type: "intruderNoticeCreated" })

  expect(machine.state.phase).toBe("input")
})

it("stays locked when a deletion finishes during the next lock", () => {
  const machine = new TestMachine()

  machine.sendEvent({ type: "intruderEventDeleted" })

  expect(machine.state.phase).toBe("input")
})
