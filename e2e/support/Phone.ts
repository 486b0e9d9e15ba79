import type { CDPSession, FrameLocator, Locator, Page } from "@playwright/test"

import { STROKE_TIMEOUT_MS } from "@core/gesture/gestureAttempt"
import { DOUBLE_TAP_TIMEOUT_MS, NEXT_KEY_TIMEOUT_MS } from "@/components/base/doubleTap"
import type { RootStore } from "@/models/RootStore"
import type { Services } from "@/services/Services"
import { durationsMs } from "@/theme/timing"
import type { Device } from "@dev/device"
import { createDrawing, type ShapeName, TOUCH_INTERVAL_MS } from "@dev/samples/drawings"

import { waitUntilRendered } from "./pageClock"

type Role = Parameters<Page["getByRole"]>[0]
type TouchPoint = { id?: number; x: number; y: number }

declare global {
  /** Set by dev/main.tsx, and usable inside `evaluate`. */
  const preview: {
    rootStore: RootStore
    services: Services
    saveDevice: () => Promise<void>
    updateDevice: (changes: Partial<Device>) => void
  }
}

const SHAPE_SIZE = 200
/** Chromium treats a finger that lifts sooner after moving as a fling, and ignores the next tap. */
const FLING_WINDOW_MS = 120
const WAIT_STEP_MS = 100
/** Shorter than the timeouts of the work that takes real time, such as decoding a file. */
const MAX_WAIT_MS = 2_000

/**
 * Operates the simulated phone with real touch events. The page's clock is paused, and each action
 * advances it by the time that a person would take.
 */
export class Phone {
  private session?: Promise<CDPSession>

  constructor(
    readonly page: Page,
    readonly screen: Page | FrameLocator = page
  ) {}

  getText(text: string | RegExp) {
    return this.screen.getByText(text, { exact: true }).filter({ visible: true }).last()
  }

  /** Finds the topmost control whose name is `name`, or else starts with it. */
  getControl(name: string, role: Role = "button") {
    const escapedName = name.replace(/[?()]/g, "\\$&")
    return this.screen.getByRole(role, { name: new RegExp(`^${escapedName}($|[ ,])`) }).last()
  }

  waitUntilRendered() {
    return this.screen.locator("body").evaluate(waitUntilRendered)
  }

  async advanceClock(durationMs: number) {
    // A render can start a timer or an animation.
    await this.waitUntilRendered()
    await this.page.clock.runFor(durationMs)
    await this.waitUntilRendered()
  }

  /** Advances the clock only while `element` is absent, so that a message cannot expire unseen. */
  async waitUntilVisible(element: Locator) {
    for (let elapsedMs = 0; elapsedMs < MAX_WAIT_MS; elapsedMs += WAIT_STEP_MS) {
      if (await element.isVisible()) return
      await this.advanceClock(WAIT_STEP_MS)
    }
    await element.waitFor()
  }

  async tapElement(element: Locator) {
    await this.waitUntilVisible(element)
    await element.tap()
    await this.advanceClock(DOUBLE_TAP_TIMEOUT_MS)
  }

  tapControl(name: string, role: Role = "button") {
    return this.tapElement(this.getControl(name, role))
  }

  tapText(text: string) {
    return this.tapElement(this.getText(text))
  }

  async tapButtons(...names: string[]) {
    for (const name of names) await this.tapControl(name)
  }

  /** Puts one more finger on each button in turn, and lifts none. */
  async holdButtons(...names: string[]) {
    const touchPoints = []
    for (const [id, name] of names.entries()) {
      touchPoints.push({ id, ...(await this.findCenter(name)) })
      await this.dispatchTouch("touchStart", touchPoints)
    }
  }

  async holdControl(name: string, role: Role, durationMs: number) {
    await this.dispatchTouch("touchStart", [await this.findCenter(name, role)])
    await this.advanceClock(durationMs)
  }

  /** Taps a button with a finger that moves `distance` dp before it lifts. */
  async tapWithSlip(name: string, distance: number) {
    const { x, y } = await this.findCenter(name)
    // Chromium detects a long press in real time, so no event waits for the one before it.
    await Promise.all([
      this.dispatchTouch("touchStart", [{ x, y }]),
      this.dispatchTouch("touchMove", [{ x: x + distance, y }]),
      this.endTouch(),
    ])
  }

  private async measureControl(name: string, role: Role) {
    await this.waitUntilVisible(this.getControl(name, role))
    await this.waitUntilRendered()
    const bounds = await this.getControl(name, role).boundingBox()
    if (!bounds) throw new Error(`The ${role} "${name}" is not visible`)
    return bounds
  }

  async openTab(name: string, ...buttonNames: string[]) {
    await this.tapControl(name, "tab")
    await this.tapButtons(...buttonNames)
  }

  async fillField(label: string, text: string) {
    await this.getControl(label, "textbox").fill(text)
  }

  async submitPin(pin: string) {
    await this.tapButtons(...pin, "Submit")
    await this.advanceClock(NEXT_KEY_TIMEOUT_MS)
  }

  async drawShape(
    shape: ShapeName,
    { variant = 3, shouldEndTouch = true, hasRestingFinger = false } = {}
  ) {
    const canvas = await this.measureControl("Drawing area", "img")
    const edgePoint = { id: 1, x: canvas.x + 4, y: canvas.y + canvas.height / 2 }
    const restingPoints = hasRestingFinger ? [edgePoint] : []
    if (hasRestingFinger) await this.dispatchTouch("touchStart", restingPoints)
    // In landscape, the lock screen keeps its right half free for drawing.
    const centerX = canvas.x + canvas.width * (canvas.width > 2 * canvas.height ? 0.75 : 0.5)
    const scale = Math.min(1, canvas.height / SHAPE_SIZE)
    for (const stroke of createDrawing(shape, variant)) {
      const positions = stroke.map(({ x, y }) => ({
        x: centerX + (x - SHAPE_SIZE / 2) * scale,
        y: canvas.y + canvas.height / 2 + (y - SHAPE_SIZE / 2) * scale,
      }))
      await this.moveFinger(positions, restingPoints)
      if (!shouldEndTouch) return
      await this.endTouch()
    }
    await this.finishDrawing()
  }

  async findCenter(name: string, role: Role = "button") {
    const { x, y, width, height } = await this.measureControl(name, role)
    return { x: x + width / 2, y: y + height / 2 }
  }

  async drawStroke(positions: TouchPoint[]) {
    await this.moveFinger(positions)
    await this.endTouch()
    await this.finishDrawing()
  }

  endTouch() {
    return this.dispatchTouch("touchEnd", [])
  }

  /** Lets the stroke timeout elapse, and then the unlock animation that may follow it. */
  async finishDrawing() {
    await this.advanceClock(STROKE_TIMEOUT_MS)
    await this.advanceClock(durationsMs.unlock)
  }

  private async moveFinger(positions: TouchPoint[], restingPoints: TouchPoint[] = []) {
    for (const [index, position] of positions.entries()) {
      const type = index === 0 ? "touchStart" : "touchMove"
      await this.dispatchTouch(type, [...restingPoints, { id: 0, ...position }])
      await this.page.clock.runFor(TOUCH_INTERVAL_MS)
    }
  }

  private async dispatchTouch(
    type: "touchStart" | "touchMove" | "touchEnd",
    touchPoints: TouchPoint[]
  ) {
    this.session ??= this.page.context().newCDPSession(this.page)
    const session = await this.session
    const timestamp = (Date.now() - (type === "touchEnd" ? 0 : FLING_WINDOW_MS)) / 1_000
    await session.send("Input.dispatchTouchEvent", { type, touchPoints, timestamp })
  }

  async recordSamples(...shapes: ShapeName[]) {
    for (const [variant, shape] of shapes.entries()) {
      await this.drawShape(shape, { variant })
      await this.tapControl("Done")
    }
  }
}
