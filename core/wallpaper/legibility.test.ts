import fc from "fast-check"

import { computeLuminance, computeLuminanceRatio, convertHexToRgb } from "../color/color"
import { computeColorBrightness, mergeBrightness } from "./brightness"
import {
  computeLegibility,
  computeMinContrast,
  CONTROL_FILL_OPACITY,
  TEXT_COLORS,
} from "./legibility"

function createRegion(colors: string[], top = 0) {
  return {
    area: { left: 0, top, width: 360, height: 150 },
    brightness: mergeBrightness(colors.map(convertHexToRgb).map(computeColorBrightness)),
    content: "text",
  }
}

function blendColor(color, level, opacity) {
  return color.map((channel) => channel + (level - channel) * opacity)
}

describe("computeLegibility", () => {
  it.each([
    ["white", "#FFFFFF", "dark"],
    ["a pastel", "#FBC2EB", "dark"],
    ["a clear sky", "#8EC8F8", "dark"],
    ["black", "#000000", "light"],
    ["deep teal", "#0B3B44", "light"],
  ])("needs no scrim on %s", (_name, color, textShade) => {
    expect(computeLegibility([createRegion([color])])).toMatchObject([
      { textShade, scrimOpacity: 0 },
    ])
  })

  it("covers black and white with the least scrim for light text", () => {
    const [legibility] = computeLegibility([createRegion(["#000000", "#FFFFFF"])])

    expect(legibility).toMatchObject({ textShade: "light", scrimOpacity: expect.closeTo(0.54) })
  })

  it("chooses a shade for the top and the bottom separately", () => {
    const regions = [createRegion(["#FFFFFF"]), createRegion(["#000000"], 600)]

    expect(computeLegibility(regions).map(({ textShade }) => textShade)).toEqual(["dark", "light"])
  })

  it("gives adjacent regions the same shade", () => {
    const regions = [createRegion(["#FFFFFF"]), createRegion(["#000000"], 160)]

    const [first, second] = computeLegibility(regions)

    expect(first.textShade).toBe(second.textShade)
  })

  it.each([
    [["#000000", "#FFFFFF"], true],
    [["#000000", "#11504B"], false],
  ])("gives icon buttons on %j no scrim, and a dark fill: %s", (colors, isFillRequired) => {
    const [legibility] = computeLegibility([{ ...createRegion(colors), content: "icons" }])

    expect(legibility).toMatchObject({ scrimOpacity: 0, isFillRequired })
  })

  it("gives keys on a busy area a fill and no scrim", () => {
    const region = { ...createRegion(["#000000", "#FFFFFF"]), content: "keys" }

    expect(computeLegibility([region])).toMatchObject([{ scrimOpacity: 0, isFillRequired: true }])
  })

  it("keeps dark text on a clear sky above keys on a busy area", () => {
    const keys = { ...createRegion(["#000000", "#000000", "#FFFFFF"], 160), content: "keys" }

    const [sky] = computeLegibility([createRegion(["#8EC8F8"]), keys])

    expect(sky).toMatchObject({ textShade: "dark", scrimOpacity: 0 })
  })

  it("gives text 4.5:1 on every colour of a region, also on a control", () => {
    const channel = fc.integer({ min: 0, max: 255 })
    const palette = fc.array(fc.tuple(channel, channel, channel), { minLength: 1, maxLength: 4 })

    const property = fc.property(palette, fc.boolean(), (colors, hasControls) => {
      const brightness = mergeBrightness(colors.map(computeColorBrightness))
      const [{ textShade, scrimOpacity }] = computeLegibility([
        { ...createRegion([]), brightness, content: hasControls ? "controls" : "text" },
      ])

      const textLuminance = computeLuminance(convertHexToRgb(TEXT_COLORS[textShade]))
      const contrasts = colors
        .map((color) => blendColor(color, textShade === "light" ? 0 : 255, scrimOpacity))
        .flatMap((color) => [color, blendColor(color, 255, hasControls ? CONTROL_FILL_OPACITY : 0)])
        .map((color) => computeLuminanceRatio(textLuminance, computeLuminance(color)))
      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5)
    })

    fc.assert(property, { seed: 1, numRuns: 3_000 })
  })
})

describe("computeMinContrast", () => {
  it("rates a colour against the nearest part of the background", () => {
    const { brightness } = createRegion(["#000000", "#767676"])

    expect(computeMinContrast("#FFFFFF", brightness)).toBeCloseTo(4.54)
  })

  it("rates a colour within the background's range as 1", () => {
    const { brightness } = createRegion(["#000000", "#FFFFFF"])

    expect(computeMinContrast("#767676", brightness)).toBe(1)
  })
})
