import type { CDPSession, FrameLocator, Page } from "@playwright/test"

import { DOUBLE_TAP_TIMEOUT_MS, NEXT_KEY_TIMEOUT_MS } from "@/components/base/doubleTap"
import type { RootStore } from "@/models/RootStore"
import type { Services } from "@/services/Services"
import type { Device } from "@dev/device"
import { createDrawing, type ShapeName } from "@dev/samples/drawings"

type Role = Parameters<Page["getByRole"]>[0]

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

/** Operates the simulated phone with real touch events. */
export class Phone {
  private session?: CDPSession
  private lastTapMs = 0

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

  async tapControl(name: string, role: Role = "button") {
    await this.waitForDoubleTapTimeout()
    await this.getControl(name, role).tap()
    this.lastTapMs = Date.now()
  }

  /** A script taps faster than a person, and the app would take two taps for a double tap. */
  private waitForDoubleTapTimeout() {
    return this.page.waitForTimeout(
      Math.max(this.lastTapMs + DOUBLE_TAP_TIMEOUT_MS - Date.now(), 0)
    )
  }

  async tapButtons(...names: string[]) {
    for (const name of names) await this.tapControl(name)
  }

  /** Puts one more finger on each button in turn, and lifts none. */
  async holdButtons(...names: string[]) {
    const touchPoints = []
    for (const [id, name] of names.entries()) {
      const { x, y, width, height } = await this.measureControl(name, "button")
      touchPoints.push({ id, x: x + width / 2, y: y + height / 2 })
      await this.dispatchTouch("touchStart", touchPoints)
    }
  }

  private async measureControl(name: string, role: Role) {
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
    await this.page.waitForTimeout(NEXT_KEY_TIMEOUT_MS)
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
      for (const [index, point] of stroke.entries()) {
        const x = centerX + (point.x - SHAPE_SIZE / 2) * scale
        const y = canvas.y + canvas.height / 2 + (point.y - SHAPE_SIZE / 2) * scale
        const type = index === 0 ? "touchStart" : "touchMove"
        await this.dispatchTouch(type, [...restingPoints, { id: 0, x, y }])
      }
      if (!shouldEndTouch) return
      await this.endTouch()
    }
  }

  async findCenter(name: string, role: Role = "button") {
    const { x, y, width, height } = await this.measureControl(name, role)
    return { x: x + width / 2, y: y + height / 2 }
  }

  async drawStroke(positions: { x: number; y: number }[], { shouldEndTouch = true } = {}) {
    for (const [index, position] of positions.entries()) {
      await this.dispatchTouch(index === 0 ? "touchStart" : "touchMove", [position])
    }
    if (shouldEndTouch) await this.endTouch()
  }

  async endTouch() {
    await this.page.waitForTimeout(FLING_WINDOW_MS)
    await this.dispatchTouch("touchEnd", [])
  }

  private async dispatchTouch(
    type: "touchStart" | "touchMove" | "touchEnd",
    touchPoints: { id?: number; x: number; y: number }[]
  ) {
    this.session ??= await this.page.context().newCDPSession(this.page)
    await this.session.send("Input.dispatchTouchEvent", { type, touchPoints })
  }

  async recordSamples(...shapes: ShapeName[]) {
    for (const [variant, shape] of shapes.entries()) {
      await this.drawShape(shape, { variant })
      await this.tapControl("Done")
    }
  }
}
