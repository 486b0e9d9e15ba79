import { screen } from "@testing-library/react-native"

import { createDrawing } from "@dev/samples/drawings"
import { createNotifications } from "@dev/samples/notifications"
import { fireCanvasTouch } from "@test/support/canvasTouch"
import { runAndSettle, startTouch } from "@test/support/input"
import { renderMeasuredLockScreen } from "@test/support/lockLayout"

/** Returns the elements that a touch move renders, which React gives a new props object. */
async function listRenderedElements() {
  await renderMeasuredLockScreen({
    widgets: { isMusicEnabled: true, notificationMode: "text" },
    player: { trackIndex: 0, playback: "playing" },
    notifications: createNotifications(5),
  })
  await startTouch(createDrawing("Z")[0])
  const previousProps = new Set(listElements(screen.UNSAFE_root).map(({ props }) => props))

  await runAndSettle(() => fireCanvasTouch("move", { id: 0, x: 190, y: 200 }))

  return listElements(screen.UNSAFE_root).filter(({ props }) => !previousProps.has(props))
}

function listElements(root) {
  return root.findAll(() => true)
}

it("renders the trail on a touch move", async () => {
  expect((await listRenderedElements()).length).toBeGreaterThan(0)
})

it("renders nothing outside the trail on a touch move", async () => {
  const renderedElements = await listRenderedElements()

  const trailElements = listElements(screen.getByTestId("trail"))
  const otherElements = renderedElements.filter((element) => !trailElements.includes(element))
  expect(otherElements.map(({ type }) => type)).toEqual([])
})
