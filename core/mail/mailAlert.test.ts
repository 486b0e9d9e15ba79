import { createAlert, getEmailStatus, isAlertDue } from "./mailAlert"

it.each([
  [[], "notSent"],
  [["sent", "sent"], "sent"],
  [["sent", "queued"], "queued"],
  [["queued", "failed", "sent"], "failed"],
])("summarises the statuses %j as %s", (statuses, expectedStatus) => {
  const alerts = statuses.map((status) => ({ ...createAlert("id", null, 0), status }))

  expect(getEmailStatus(alerts)).toBe(expectedStatus)
})

it("makes the first try even when the clock has been set back", () => {
  expect(isAlertDue(createAlert("id", null, 5_000), 0)).toBe(true)
})
