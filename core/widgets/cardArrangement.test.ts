import fc from "fast-check"

import { arrangeCards } from "./cardArrangement"

const FULL_CONTENT = { hasMusic: true, notificationCount: 5, hasNotificationText: true }

it("hides the cards when there is no content", () => {
  const content = { ...FULL_CONTENT, hasMusic: false, notificationCount: 0 }

  expect(arrangeCards(content, 4)).toEqual({ kind: "hidden" })
})

it.each([0, -1])("hides the cards in %d rows", (rowCount) => {
  expect(arrangeCards(FULL_CONTENT, rowCount)).toEqual({ kind: "hidden" })
})

it("collapses music with notifications into a single row", () => {
  expect(arrangeCards(FULL_CONTENT, 1)).toEqual({ kind: "collapsed", notificationCardCount: 0 })
})

it("gives no card to notifications without text", () => {
  const content = { ...FULL_CONTENT, hasNotificationText: false }

  expect(arrangeCards(content, 9)).toEqual({ kind: "stacked", notificationCardCount: 0 })
})

it.each([
  [0, 0, 1, "stacked"],
  [1, 1, 2, "stacked"],
  [1, 2, 2, "collapsed"],
  [2, 2, 3, "stacked"],
  [2, 3, 3, "collapsed"],
  [3, 500, 5, "stacked"],
])(
  "gives a card to %d of %d notifications beside music in %d rows, %s",
  (notificationCardCount, notificationCount, rowCount, kind) => {
    const arrangement = arrangeCards({ ...FULL_CONTENT, notificationCount }, rowCount)

    expect(arrangement).toEqual({ kind, notificationCardCount })
  }
)

it("never uses more than rowCount rows", () => {
  const contents = fc.record({
    hasMusic: fc.boolean(),
    notificationCount: fc.nat(9),
    hasNotificationText: fc.boolean(),
  })

  fc.assert(
    fc.property(contents, fc.nat(7), (content, rowCount) => {
      expect(countRows(arrangeCards(content, rowCount), content)).toBeLessThanOrEqual(rowCount)
    }),
    { seed: 1 }
  )
})

function countRows({ kind, notificationCardCount }, { hasMusic, notificationCount }) {
  if (kind === "hidden") return 0
  const hasIconRow = kind === "stacked" && notificationCount > notificationCardCount
  return Number(hasMusic) + notificationCardCount + Number(hasIconRow)
}
