import { computeContrast } from "@core/color/color"

import { darkColors, lightColors } from "./colors"

describe.each([
  ["light", lightColors],
  ["dark", darkColors],
])("the %s theme", (_name, colors) => {
  it.each([
    ["text", "background"],
    ["textSecondary", "background"],
    ["textSecondary", "card"],
    ["onFill", "primaryFill"],
    ["onFill", "errorFill"],
    ["primary", "primaryTint"],
    ["warning", "warningTint"],
    ["error", "errorTint"],
  ] as const)("gives %s on %s a contrast of 4.5:1", (foreground, background) => {
    expect(computeContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5)
  })
})
