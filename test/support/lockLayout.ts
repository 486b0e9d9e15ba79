import { fireEvent, screen } from "@testing-library/react-native"

import { runAndSettle } from "./input"
import type { OwnerOptions } from "./ownerState"
import { renderLockScreen } from "./renderApp"

const CLOCK_SIZE_COUNT = 3

/** Jest computes no layout, and the cards appear only once the room for them has been measured. */
export async function renderMeasuredLockScreen(options?: OwnerOptions, bodyHeight = 700) {
  const app = await renderLockScreen(options)
  await reportHeight("lock-body", bodyHeight)
  // A header that leaves no room for a card is measured again at each smaller clock size.
  for (let index = 0; index < CLOCK_SIZE_COUNT; index++) await reportHeight("lock-header", 190)
  return app
}

function reportHeight(testId: string, height: number) {
  const layout = { x: 0, y: 0, width: 328, height }
  return runAndSettle(() =>
    fireEvent(screen.getByTestId(testId), "layout", { nativeEvent: { layout } })
  )
}
