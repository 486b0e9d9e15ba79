import {
  computeAcceptedPins,
  computeTimePin,
  INITIAL_TIME_PIN_CONFIG,
  type TimePinConfig,
} from "./timePin"

function createConfig(overrides: Partial<TimePinConfig> = {}) {
  return { ...INITIAL_TIME_PIN_CONFIG, ...overrides }
}

function createDate(time: string) {
  return new Date(`2027-01-08T${time}`)
}

describe("computeTimePin", () => {
  it.each([
    ["normal", "0935"],
    ["swap", "3509"],
    ["revHour", "9035"],
    ["revMinute", "0953"],
    ["revAll", "5390"],
    ["h24", "2135"],
    ["custom", "09888835"],
  ] as const)("gives the %s preset at 9:35 pm as %s", (preset, expectedPin) => {
    const config = createConfig({
      preset,
      parts: ["H", "F", "F", "M"],
      fillerDigit: "8",
      length: 8,
    })

    expect(computeTimePin(config, createDate("21:35"))).toBe(expectedPin)
  })

  it.each([
    ["12:00", false, "1200"],
    ["00:00", false, "1200"],
    ["00:00", true, "0000"],
  ])("gives %s with use24h %s as %s", (time, use24h, expectedPin) => {
    expect(computeTimePin(createConfig({ use24h }), createDate(time))).toBe(expectedPin)
  })

  it("applies use24h to a reversed preset", () => {
    expect(
      computeTimePin(createConfig({ preset: "revAll", use24h: true }), createDate("21:35"))
    ).toBe("5312")
  })

  it("uses single digits when padding is off", () => {
    const config = createConfig({
      preset: "custom",
      parts: ["H", "F", "F", "M"],
      fillerDigit: "8",
      padding: false,
    })

    expect(computeTimePin(config, createDate("09:05"))).toBe("9885")
  })
})

describe("computeAcceptedPins", () => {
  it.each([
    ["0935", "21:35:59", "normal"],
    ["0934", "21:35:59", "normal"],
    ["1159", "12:00:10", "normal"],
    ["1159", "00:00:10", "normal"],
    ["2359", "00:00:10", "h24"],
  ] as const)("accepts %s at %s with the %s preset", (pin, time, preset) => {
    expect(computeAcceptedPins(createConfig({ preset }), createDate(time))).toContain(pin)
  })

  it.each([
    ["two minutes ago", "0933"],
    ["the next minute", "0936"],
  ])("refuses the PIN of %s", (_name, pin) => {
    expect(computeAcceptedPins(createConfig(), createDate("21:35:00"))).not.toContain(pin)
  })

  // The tests run in Europe/London.
  it.each([
    ["starts", "2027-03-28T01:00:20Z", "0059"],
    ["ends", "2027-10-31T01:00:20Z", "0159"],
  ])("accepts the previous minute when daylight saving %s", (_name, instant, pin) => {
    expect(computeAcceptedPins(createConfig({ preset: "h24" }), new Date(instant))).toContain(pin)
  })
})
