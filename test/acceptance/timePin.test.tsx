import { screen } from "@testing-library/react-native"

import { PIN_IDLE_TIMEOUT_MS } from "@core/unlock/pinInput"

import {
  advanceTime,
  pressButtons,
  pressControl,
  pressKeys,
  turnScreenOffAndOn,
} from "../support/input"
import { renderHome } from "../support/renderApp"

describe("acceptance check 5: time PIN, Reverse all", () => {
  async function lockWithReverseAll() {
    const app = await renderHome()
    await pressControl("radio", "Time PIN")
    await pressControl("radio", "Reverse all")
    await pressButtons("Save")
    await turnScreenOffAndOn(app)
    return app
  }

  it("unlocks with 5390 at 21:35", async () => {
    const app = await lockWithReverseAll()

    await pressKeys(..."5390")

    expect(app.device.isLocked).toBe(false)
  })

  it("stays locked with 0935 at 21:35", async () => {
    const app = await lockWithReverseAll()

    await pressKeys(..."0935")
    await advanceTime(PIN_IDLE_TIMEOUT_MS)

    expect(screen.getByText("Wrong PIN. Try again.")).toBeOnTheScreen()
    expect(app.device.isLocked).toBe(true)
  })
})

describe("acceptance check 6: custom time PIN", () => {
  async function buildPattern() {
    const app = await renderHome()
    await pressControl("radio", "Time PIN")
    await pressControl("radio", "Custom")
    await pressButtons("Remove Minute, part 2", "Add Filler", "Add Filler", "Add Minute")
    await pressButtons(...Array(8).fill("Filler digit: increase"))
    await pressButtons(...Array(4).fill("Length: increase"))
    return app
  }

  it("previews H, F, F, M with filler 8 as 09888835 at 9:35", async () => {
    await buildPattern()

    expect(screen.getByRole("img", { name: "PIN 09888835" })).toHaveTextContent(
      "09Hr88Fill88Fill35Min"
    )
  })

  it("unlocks with the previewed PIN", async () => {
    const app = await buildPattern()
    await pressButtons("Save")
    await turnScreenOffAndOn(app)

    await pressKeys(..."09888835")

    expect(app.device.isLocked).toBe(false)
  })
})
