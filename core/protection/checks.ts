import { z } from "zod"

import { findMaker, MAKER_STEPS, type MakerStep } from "./makers"

/** Whether the lock screen came forward after the latest screen-off that locked the phone. */
type LockTest = { isPassed: boolean; finishedAtMs: number }

/** What Android reports about the conditions that the lock depends on. */
export type SystemStatus = {
  manufacturer: string
  isServiceBound: boolean
  lockTest: LockTest | null
  battery: "unrestricted" | "optimized" | "restricted"
  isDeviceSecure: boolean
  lastSystemStopMs: number | null
}

/** The maker steps that the owner has marked as done, with the latest system stop at that time. */
export const ConfirmationsSchema = z.partialRecord(
  z.enum(MAKER_STEPS),
  z.object({ lastSystemStopMs: z.number().nullable() }).nullable()
)
export type Confirmations = z.infer<typeof ConfirmationsSchema>

type PermissionCheckId = "overlay" | "accessibility" | "camera" | "notifications"
export type CheckId = PermissionCheckId | MakerStep | "lockTest" | "battery" | "screenLock"

const PASSING_RESULTS = ["allowed", "running", "passed", "unrestricted", "set"] as const
type FailingResult = "off" | "stopped" | "failed" | "notRun" | "optimized" | "restricted" | "notSet"

/** "unknown" could not be read. "confirmed" could not be read either, but the owner marked it as done. */
export type CheckResult = (typeof PASSING_RESULTS)[number] | FailingResult | "unknown" | "confirmed"

export type Check = { id: CheckId; result: CheckResult }

/** `grants` and `status` are null when they could not be read. */
export type CheckInput = {
  grants: Record<PermissionCheckId, boolean> | null
  status: SystemStatus | null
  confirmations: Confirmations
}

/** Returns the checks that decide whether the lock holds, in display order. */
export function runLockChecks(input: CheckInput): Check[] {
  const { status } = input
  const makerSteps = findMaker(status?.manufacturer ?? "")?.steps ?? []
  const battery = checkBattery(input)
  return [
    { id: "overlay", result: checkPermission("overlay", input) },
    { id: "accessibility", result: checkService(input) },
    { id: "lockTest", result: checkLockTest(input) },
    ...makerSteps.map((step) => ({ id: step, result: checkMakerStep(step, input) })),
    ...(battery.result === "restricted" ? [battery] : []),
  ]
}

/** Returns the checks that the lock works without, so that the owner may decline them. */
export function runRecommendedChecks(input: CheckInput): Check[] {
  const battery = checkBattery(input)
  return [
    { id: "screenLock", result: checkScreenLock(input) },
    ...(battery.result === "restricted" ? [] : [battery]),
    { id: "notifications", result: checkPermission("notifications", input) },
    { id: "camera", result: checkPermission("camera", input) },
  ]
}

export function isPassing(result: CheckResult): boolean {
  return PASSING_RESULTS.some((passingResult) => passingResult === result)
}

/** Returns the checks to fix. The lock test is last, because each of the others can fail it. */
export function findProblems(checks: Check[]): Check[] {
  const problems = checks.filter(({ result }) => !isPassing(result) && result !== "confirmed")
  return [
    ...problems.filter(({ id }) => id !== "lockTest"),
    ...problems.filter(({ id }) => id === "lockTest"),
  ]
}

function checkPermission(id: PermissionCheckId, { grants }: CheckInput): CheckResult {
  if (grants === null) return "unknown"
  return grants[id] ? "allowed" : "off"
}

function checkService({ grants, status }: CheckInput): CheckResult {
  if (grants?.accessibility === false) return "off"
  if (status === null) return "unknown"
  return status.isServiceBound ? "running" : "stopped"
}

function checkLockTest({ status }: CheckInput): CheckResult {
  if (status === null) return "unknown"
  if (status.lockTest === null) return "notRun"
  return status.lockTest.isPassed ? "passed" : "failed"
}

/** "optimized" is Android's default for every app, so only "restricted" counts against the lock. */
function checkBattery({ status }: CheckInput): Check {
  return { id: "battery", result: status?.battery ?? "unknown" }
}

function checkScreenLock({ status }: CheckInput): CheckResult {
  if (status === null) return "unknown"
  return status.isDeviceSecure ? "set" : "notSet"
}

/** A new system stop invalidates the confirmation of a step that should have prevented it. */
function checkMakerStep(step: MakerStep, { status, confirmations }: CheckInput): CheckResult {
  const confirmation = confirmations[step]
  if (!confirmation) return "unknown"
  const lastSystemStopMs = status?.lastSystemStopMs ?? null
  const hasNewStop = lastSystemStopMs !== null && lastSystemStopMs !== confirmation.lastSystemStopMs
  const shouldPreventStops = step !== "popupWindows"
  return hasNewStop && shouldPreventStops ? "unknown" : "confirmed"
}
