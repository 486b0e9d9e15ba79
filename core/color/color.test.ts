import { computeContrast, parseHexColor } from "./color"

describe("parseHexColor", () => {
  it.each(["fff", "#FFF", " #fff ", "# ff ff ff", "FFFFFF\u00A0"])("reads %j as white", (input) => {
    expect(parseHexColor(input)).toBe("#FFFFFF")
  })

  it("doubles each digit of the short form", () => {
    expect(parseHexColor("1a3")).toBe("#11AA33")
  })

  it.each(["", "#ff", "#ffff", "purple", "#12345g", "#11223344"])("rejects %j", (input) => {
    expect(parseHexColor(input)).toBeNull()
  })
})

describe("computeContrast", () => {
  it.each([
    ["#000000", 21],
    ["#767676", 4.54],
  ])("rates %s on white as %d", (color, expectedRatio) => {
    expect(computeContrast(color, "#FFFFFF")).toBeCloseTo(expectedRatio)
  })
})
