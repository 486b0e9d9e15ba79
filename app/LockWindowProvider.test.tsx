import { fireEvent, renderHook, screen } from "@testing-library/react-native"
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context"

import { LockWindowProvider } from "./LockWindowProvider"

function createMetrics(width: number, height: number) {
  return {
    frame: { x: 0, y: 0, width, height },
    insets: { top: 32, right: 0, bottom: 16, left: 0 },
  }
}

function renderProvider() {
  const readMetrics = jest.fn(() => createMetrics(360, 780))
  const { result } = renderHook(
    () => ({ frame: useSafeAreaFrame(), insets: useSafeAreaInsets() }),
    {
      wrapper: ({ children }) => (
        <LockWindowProvider readMetrics={readMetrics}>{children}</LockWindowProvider>
      ),
    }
  )
  return { readMetrics, result }
}

it("provides the metrics before any native event", () => {
  const { result } = renderProvider()

  expect(result.current).toEqual(createMetrics(360, 780))
})

it("does not re-render for a layout that leaves the display unchanged", () => {
  const { result } = renderProvider()
  const firstResult = result.current

  fireEvent(screen.getByTestId("lock-window"), "layout")

  expect(result.current).toBe(firstResult)
})

it("follows a rotation", () => {
  const { readMetrics, result } = renderProvider()
  readMetrics.mockReturnValue(createMetrics(780, 360))

  fireEvent(screen.getByTestId("lock-window"), "layout")

  expect(result.current).toEqual(createMetrics(780, 360))
})
