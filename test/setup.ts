import { setUpTests } from "react-native-reanimated"

setUpTests()
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest")
)

// A warning or a logged error fails its test. A test that expects one calls captureLoggedErrors.
let unexpectedMessages: string[] = []

beforeEach(() => {
  unexpectedMessages = []
  for (const method of ["error", "warn"] as const) {
    jest.spyOn(console, method).mockImplementation((...parts) => {
      unexpectedMessages.push(`console.${method}: ${parts.join(" ")}`)
    })
  }
})

afterEach(() => {
  if (unexpectedMessages.length > 0) throw new Error(`Unexpected ${unexpectedMessages[0]}`)
})
