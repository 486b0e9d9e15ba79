import { AccessibilityInfo } from "react-native"
import { screen } from "@testing-library/react-native"

import {
  advanceTime,
  drawShape,
  pressButtons,
  pressKeys,
  turnScreenOffAndOn,
} from "@test/support/input"
import { renderLockScreen } from "@test/support/renderApp"

const ANY_WARNING = / wait$/
const LAST_ATTEMPT_WARNING = "1 attempt left before a 30-second wait"

function renderAfterFailures(failedCount: number) {
  return renderLockScreen({
    attempts: { failedCount },
    timePin: {},
    settings: { unlockMode: "both" },
  })
}

it("is absent while four attempts remain", async () => {
  await renderAfterFailures(6)

  expect(screen.queryByText(ANY_WARNING)).not.toBeOnTheScreen()
})

it("appears at the seventh failure", async () => {
  await renderAfterFailures(6)

  await drawShape("O")

  expect(screen.getByText("3 attempts left before a 30-second wait")).toBeOnTheScreen()
})

it.each(["Enter PIN", "Use recovery PIN"])("stays during an entry after %s", async (buttonName) => {
  await renderAfterFailures(9)

  await pressButtons(buttonName)
  await pressKeys("7")

  expect(screen.getByText(LAST_ATTEMPT_WARNING)).toBeOnTheScreen()
})

it("is shown again after the screen has turned off and on", async () => {
  const app = await renderAfterFailures(9)

  await turnScreenOffAndOn(app)

  expect(screen.getByText(LAST_ATTEMPT_WARNING)).toBeOnTheScreen()
})

it("is absent during a lockout", async () => {
  await renderAfterFailures(9)

  await drawShape("O")

  expect(screen.queryByText(ANY_WARNING)).not.toBeOnTheScreen()
})

it.each([
  [9, 30_000, "Another mistake means a 1-minute wait"],
  [10, 60_000, "Another mistake means a 2-minute wait"],
  [13, 300_000, "Another mistake means a 5-minute wait"],
])(
  "follows %i failures, one more and %i ms with: %s",
  async (failedCount, lockoutMs, expectedText) => {
    await renderAfterFailures(failedCount)
    await drawShape("O")

    await advanceTime(lockoutMs)

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  }
)

describe("TalkBack", () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility)

  it("speaks it after the failure's message", async () => {
    await renderAfterFailures(8)
    announce.mockClear()

    await drawShape("O")

    expect(announce.mock.calls.flat()).toEqual(["Not recognised. Try again.", LAST_ATTEMPT_WARNING])
  })

  it("speaks it once at a wake", async () => {
    const app = await renderAfterFailures(9)
    announce.mockClear()

    await turnScreenOffAndOn(app)

    expect(announce.mock.calls.flat()).toEqual([LAST_ATTEMPT_WARNING])
  })
})
