import type { Page } from "@playwright/test"

const START_TIME = new Date("2027-01-08T21:35:00Z")

/**
 * Stops the clock of the documents that `page` loads from now on, so that no timeout, countdown or
 * animation depends on the machine's speed. Only `Phone.advanceClock` moves it.
 */
export async function pauseClock(page: Page) {
  await page.context().addInitScript(saveNativeTimers)
  await page.clock.install({ time: 0 })
  await page.clock.pauseAt(START_TIME)
  await page.context().addInitScript(restoreRenderingTimers)
}

function saveNativeTimers() {
  const nativeTimers = { setTimeout, clearTimeout, requestAnimationFrame, cancelAnimationFrame }
  Object.assign(window, { nativeTimers })
}

/** Playwright also pauses frames and timers without a delay, which react-native-web lays out in. */
function restoreRenderingTimers() {
  const { setTimeout: setPausedTimeout, clearTimeout: clearPausedTimeout } = window
  const { setTimeout, clearTimeout, requestAnimationFrame, cancelAnimationFrame } =
    window.nativeTimers
  Object.assign(window, {
    setTimeout: (callback, delayMs, ...args) =>
      (delayMs > 0 ? setPausedTimeout : setTimeout)(callback, delayMs, ...args),
    clearTimeout(timerId) {
      clearPausedTimeout(timerId)
      clearTimeout(timerId)
    },
    requestAnimationFrame: (callback) => requestAnimationFrame(() => callback(performance.now())),
    cancelAnimationFrame,
  })
}

/**
 * Runs in the page, and resolves once `root` has not changed for two frames. react-native-web
 * reports a layout a frame late, and each report can cause another render.
 */
export async function waitUntilRendered(root: Element) {
  let stableFrameCount = 0
  while (stableFrameCount < 2) {
    const markup = root.innerHTML
    // A ResizeObserver reports after this frame's layout, and so after the app's own observer.
    await new Promise((resolve) => {
      new ResizeObserver((_entries, observer) => {
        observer.disconnect()
        setTimeout(resolve)
      }).observe(root)
    })
    // A background task runs only after the tasks in which React renders.
    await scheduler.postTask(() => undefined, { priority: "background" })
    stableFrameCount = root.innerHTML === markup ? stableFrameCount + 1 : 0
  }
}
