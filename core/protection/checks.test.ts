import {
  type CheckId,
  type CheckInput,
  findProblems,
  isPassing,
  runLockChecks,
  runRecommendedChecks,
  type SystemStatus,
} from "./checks"

const GRANTS = { overlay: true, accessibility: true, camera: true, notifications: true }
const STATUS: SystemStatus = {
  manufacturer: "Google",
  isServiceBound: true,
  lockTest: { isPassed: true, finishedAtMs: 1_000 },
  battery: "unrestricted",
  isDeviceSecure: true,
  lastSystemStopMs: null,
}
const CONFIRMATION = { lastSystemStopMs: null }

function createInput(status: Partial<SystemStatus>, overrides?: Partial<CheckInput>): CheckInput {
  return { grants: GRANTS, status: { ...STATUS, ...status }, confirmations: {}, ...overrides }
}

function getResult(checkId: CheckId, input: CheckInput) {
  const checks = [...runLockChecks(input), ...runRecommendedChecks(input)]
  return checks.find(({ id }) => id === checkId)?.result
}

function getProblemIds(input: CheckInput) {
  return findProblems(runLockChecks(input)).map(({ id }) => id)
}

it("finds no problem on a phone where everything is allowed", () => {
  expect(getProblemIds(createInput({}))).toEqual([])
})

it.each<[CheckId, string, Partial<SystemStatus>]>([
  ["accessibility", "stopped", { isServiceBound: false }],
  ["lockTest", "notRun", { lockTest: null }],
  ["lockTest", "failed", { lockTest: { isPassed: false, finishedAtMs: 1_000 } }],
  ["battery", "restricted", { battery: "restricted" }],
  ["neverSleeping", "unknown", { manufacturer: "samsung" }],
])("reports %s as a problem when it is %s", (id, result, status) => {
  expect(findProblems(runLockChecks(createInput(status)))).toEqual([{ id, result }])
})

it("finds no problem with Android's default battery setting", () => {
  expect(getProblemIds(createInput({ battery: "optimized" }))).toEqual([])
})

it("recommends changing Android's default battery setting", () => {
  const checks = runRecommendedChecks(createInput({ battery: "optimized" }))

  expect(findProblems(checks)).toEqual([{ id: "battery", result: "optimized" }])
})

it("reports a disabled service as off, not as stopped", () => {
  const grants = { ...GRANTS, accessibility: false }

  expect(getResult("accessibility", createInput({ isServiceBound: false }, { grants }))).toBe("off")
})

it("finds no problem when the owner declines every recommendation", () => {
  const grants = { ...GRANTS, camera: false, notifications: false }

  expect(getProblemIds(createInput({ isDeviceSecure: false }, { grants }))).toEqual([])
})

it("orders the lock test after the problems that can fail it", () => {
  const input = createInput({ manufacturer: "Xiaomi", lockTest: null, battery: "restricted" })

  expect(getProblemIds(input)).toEqual(["popupWindows", "autostart", "battery", "lockTest"])
})

it("reports every check as unknown when nothing can be read", () => {
  const input = { grants: null, status: null, confirmations: {} }

  const checks = [...runLockChecks(input), ...runRecommendedChecks(input)]

  expect(new Set(checks.map(({ result }) => result))).toEqual(new Set(["unknown"]))
})

describe("a confirmed maker step", () => {
  const confirmations = { popupWindows: CONFIRMATION, autostart: CONFIRMATION }

  it("is not a problem", () => {
    expect(getProblemIds(createInput({ manufacturer: "Xiaomi" }, { confirmations }))).toEqual([])
  })

  it("is not a passing result", () => {
    expect(isPassing("confirmed")).toBe(false)
  })

  it("is a problem again after a system stop that it should have prevented", () => {
    const status = { manufacturer: "Xiaomi", lastSystemStopMs: 3_000 }

    expect(getProblemIds(createInput(status, { confirmations }))).toEqual(["autostart"])
  })

  it("is not invalidated by a system stop that preceded it", () => {
    const status = { manufacturer: "Xiaomi", lastSystemStopMs: 9_000 }
    const autostart = { lastSystemStopMs: 9_000 }

    const result = getResult("autostart", createInput(status, { confirmations: { autostart } }))

    expect(result).toBe("confirmed")
  })
})
