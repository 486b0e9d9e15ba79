import { getPromptStatus } from "./promptStatus"

it.each([undefined, "unanswered", "granted"] as const)(
  "does not treat an unanswered prompt as blocked after status %s",
  (previousStatus) => {
    expect(getPromptStatus("unanswered", previousStatus)).toBe("unanswered")
  }
)

it.each(["denied", "blocked"] as const)(
  "treats an unanswered prompt as blocked after status %s",
  (previousStatus) => {
    expect(getPromptStatus("unanswered", previousStatus)).toBe("blocked")
  }
)

it("clears the blocked status when Android shows the prompt again", () => {
  expect(getPromptStatus("denied", "blocked")).toBe("denied")
})
