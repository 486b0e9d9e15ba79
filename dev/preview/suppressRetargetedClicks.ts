import { MAX_PRESS_DISTANCE } from "@/components/gesture/useControlPress"

/**
 * A browser sends two clicks that Android never does. One follows a key that has closed its screen
 * on touch down, and goes to whatever is under the finger when it lifts. The other follows a mouse
 * drag, and goes to the button on which the drag started.
 */
export function suppressRetargetedClicks(): void {
  let press: { button: Element; x: number; y: number; isDrag: boolean } | null = null

  function handlePointerDown({ target, x, y }: PointerEvent): void {
    const button = target instanceof Element && target.closest("[role=button], [role=switch]")
    press = button ? { button, x, y, isDrag: false } : null
  }

  function handlePointerMove({ x, y }: PointerEvent): void {
    if (press && Math.hypot(x - press.x, y - press.y) > MAX_PRESS_DISTANCE) press.isDrag = true
  }

  function handleClick(event: MouseEvent): void {
    if (press && (press.isDrag || !press.button.isConnected)) event.stopPropagation()
    press = null
  }

  addEventListener("pointerdown", handlePointerDown, { capture: true })
  addEventListener("pointermove", handlePointerMove, { capture: true })
  addEventListener("click", handleClick, { capture: true })
}
