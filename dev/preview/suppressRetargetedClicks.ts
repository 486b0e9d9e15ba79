/**
 * A key responds on touch down and can close its screen. A browser then sends the click to whatever
 * is under the finger when it lifts, which Android never does.
 */
export function suppressRetargetedClicks(): void {
  let pressedNode: Node | null = null

  function handlePointerDown({ target }: PointerEvent): void {
    pressedNode = target instanceof Element ? target.closest("[role=button]") : null
  }

  function handleClick(event: MouseEvent): void {
    if (pressedNode?.isConnected === false) event.stopPropagation()
    pressedNode = null
  }

  addEventListener("pointerdown", handlePointerDown, { capture: true })
  addEventListener("click", handleClick, { capture: true })
}
