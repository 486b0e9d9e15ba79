import { setUpTests } from "react-native-reanimated"

setUpTests()

// A warning is a defect. A test that expects one replaces the implementation of that method.
beforeEach(() => {
  for (const method of ["error", "warn"] as const) {
    jest.spyOn(console, method).mockImplementation((...parts) => {
      throw new Error(`Unexpected console.${method}: ${parts.join(" ")}`)
    })
  }
})
