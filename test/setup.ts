import { setUpTests } from "react-native-reanimated"

setUpTests()
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest")
)

// react-native-zoom-toolkit passes dependency arrays, which Reanimated needs only in a browser.
const ZOOM_TOOLKIT_WARNING = "[Reanimated] Dependencies should only be used on the web"

// A warning or a logged error fails its test. A test that expects one calls captureLoggedErrors.
let unexpectedMessages: string[] = []

beforeEach(() => {
  unexpectedMessages = []
  for (const method of ["error", "warn"] as const) {
    jest.spyOn(console, method).mockImplementation((...parts) => {
      if (String(parts[0]).startsWith(ZOOM_TOOLKIT_WARNING)) return
      unexpectedMessages.push(`console.${method}: ${parts.join(" ")}`)
    })
  }
})

afterEach(() => {
  if (unexpectedMessages.length > 0) throw new Error(`Unexpected ${unexpectedMessages[0]}`)
})
