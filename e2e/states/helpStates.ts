import type { ScreenState } from "./ScreenState"

function createHelpState(
  name: string,
  buttonNames: string[],
  expectedText: string | RegExp
): ScreenState {
  return { name, navigate: (phone) => phone.tapButtons("Help", ...buttonNames), expectedText }
}

export const helpStates: ScreenState[] = [
  createHelpState("help", [], "I forgot my gesture"),
  createHelpState("help-forgotten-gesture", ["I forgot my gesture"], /^Your recovery PIN opens/),
  createHelpState("help-forgotten-pin", ["I forgot my gesture"], /^Nobody can reset/),
  createHelpState("help-missing-phone", ["My phone is missing"], /^Read this while/),
  createHelpState("help-missing-phone-end", ["My phone is missing"], /stop further alerts/),
  createHelpState("help-missing-lock", ["The lock didn’t appear"], /^Usually Android/),
  createHelpState("help-missing-alerts", ["Alerts don’t arrive"], /^The top of the Intruder tab/),
  createHelpState("help-missing-alerts-notes", ["Alerts don’t arrive"], /delay its alerts/),
  createHelpState("help-travel", ["Travelling with a time PIN"], /^Your PIN follows/),
  createHelpState("help-uninstall", ["Removing Paraph"], /^Paraph uninstalls/),
  createHelpState("licenses", ["Licences"], "Fonts and icons"),
  createHelpState("license-text", ["Licences", "Fraunces"], /^Copyright 2018/),
]
