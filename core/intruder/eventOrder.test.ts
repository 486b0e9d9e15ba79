import fc from "fast-check"

import { applyEventChanges } from "./eventOrder"

function insertEvents(events, newEvents) {
  const changes = newEvents.map((next) => ({ next }))
  return applyEventChanges(events, changes)
}

it("orders inserted events newest first", () => {
  const events = insertEvents([], [{ id: "b", occurredAt: 2 }])

  const result = insertEvents(events, [
    { id: "a", occurredAt: 1 },
    { id: "c", occurredAt: 3 },
  ])

  expect(result.map((event) => event.id)).toEqual(["c", "b", "a"])
})

it("gives the result of a full sort for any mix of changes, equal times included", () => {
  const entry = fc.record({
    occurredAt: fc.integer({ min: 0, max: 5 }),
    operation: fc.constantFrom("keep", "insert", "update", "remove"),
  })

  fc.assert(
    fc.property(fc.array(entry, { maxLength: 30 }), (entries) => {
      const pairs = entries.map(({ occurredAt, operation }, index) => {
        const event = { id: String(index), occurredAt }
        const next = { keep: event, insert: event, update: { ...event, isNew: true } }[operation]
        return { previous: operation === "insert" ? undefined : event, next }
      })
      const events = insertEvents(
        [],
        pairs.flatMap(({ previous }) => previous ?? [])
      )

      const result = applyEventChanges(
        events,
        pairs.filter(({ previous, next }) => previous !== next)
      )

      expect(result).toEqual(
        insertEvents(
          [],
          pairs.flatMap(({ next }) => next ?? [])
        )
      )
    }),
    { seed: 1 }
  )
})
