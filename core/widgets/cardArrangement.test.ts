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
  expect(arrangeCards(FULL_CONTENT, 1)).toEqual({ kind: "collapsed" })
})

it("gives no card to notifications without text", () => {
  const content = { ...FULL_CONTENT, hasNotificationText: false }

  expect(arrangeCards(content, 9)).toEqual({ kind: "stacked", notificationCardCount: 0 })
})

it.each([
  [0, 0, 1],
  [1, 1, 2],
  [0, 2, 2],
  [2, 2, 3],
  [1, 3, 3],
  [3, 500, 9],
])(
  "gives a card to %d of %d notifications beside music in %d rows",
  (notificationCardCount, notificationCount, rowCount) => {
    const arrangement = arrangeCards({ ...FULL_CONTENT, notificationCount }, rowCount)

    expect(arrangement).toEqual({ kind: "stacked", notificationCardCount })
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
  if (kind === "collapsed") return 1
  const hasIconRow = notificationCount > notificationCardCount
  return Number(hasMusic) + notificationCardCount + Number(hasIconRow)
}
