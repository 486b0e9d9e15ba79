import fc from "fast-check"

import { createNotification, createNotifications } from "@dev/samples/notifications"

import {
  selectDisplayCandidates,
  selectIconNotifications,
  selectVisibleNotifications,
} from "./notifications"

function getKeys(notifications) {
  return notifications.map(({ key }) => key)
}

describe("selectVisibleNotifications", () => {
  it("returns nothing in the mode off", () => {
    expect(selectVisibleNotifications(createNotifications(3), "off")).toEqual([])
  })

  it("sorts the newest first", () => {
    const notifications = [
      createNotification(0, { key: "older", postTime: 1 }),
      createNotification(1, { key: "newer", postTime: 2 }),
    ]

    expect(getKeys(selectVisibleNotifications(notifications, "text"))).toEqual(["newer", "older"])
  })

  it.each([
    { appVisibility: "secret" },
    { visibilityOverride: "secret" },
    { appVisibility: "secret", visibilityOverride: "public" },
    { appVisibility: "public", visibilityOverride: "secret" },
    { isOngoing: true },
    { isSuppressed: true },
  ])("omits a notification with %j", (changes) => {
    expect(selectVisibleNotifications([createNotification(0, changes)], "text")).toEqual([])
  })

  it("keeps the texts in the mode text", () => {
    const notification = createNotification(0, { title: "Maya", text: "Hello" })

    expect(selectVisibleNotifications([notification], "text")).toMatchObject([
      { title: "Maya", text: "Hello" },
    ])
  })

  it("withholds the texts in the mode icons", () => {
    expect(selectVisibleNotifications([createNotification(0)], "icons")).toMatchObject([
      { title: "", text: "" },
    ])
  })

  it("withholds the texts of an app whose content the owner hides in Android", () => {
    const notification = createNotification(0, { visibilityOverride: "private" })

    expect(selectVisibleNotifications([notification], "text")).toMatchObject([
      { title: "", text: "" },
    ])
  })

  describe("with a group summary", () => {
    const summary = createNotification(0, { key: "summary", groupKey: "a", isGroupSummary: true })
    const member = createNotification(1, { key: "member", groupKey: "a" })

    it("omits the summary beside its members", () => {
      expect(getKeys(selectVisibleNotifications([summary, member], "text"))).toEqual(["member"])
    })

    it("omits the summary of secret members", () => {
      const secretMember = { ...member, appVisibility: "secret" }

      expect(selectVisibleNotifications([summary, secretMember], "text")).toEqual([])
    })

    it("keeps a summary that has no members", () => {
      expect(getKeys(selectVisibleNotifications([summary], "text"))).toEqual(["summary"])
    })
  })
})

describe("selectIconNotifications", () => {
  const notifications = ["chat", "chat", "mail", "chat", "bank"].map((packageName, index) =>
    createNotification(index, { packageName, key: `${packageName}-${index}` })
  )

  it("returns the first notification of each app", () => {
    expect(getKeys(selectIconNotifications(notifications, 5))).toEqual([
      "chat-0",
      "mail-2",
      "bank-4",
    ])
  })

  it("stops at maxCount apps", () => {
    expect(getKeys(selectIconNotifications(notifications, 2))).toEqual(["chat-0", "mail-2"])
  })
})

describe("selectDisplayCandidates", () => {
  it("keeps at most six of 500 notifications", () => {
    expect(selectDisplayCandidates(createNotifications(500))).toHaveLength(6)
  })

  it("gives the same icons as the full list after any number of cards", () => {
    const packageNameLists = fc.array(fc.constantFrom(..."abcde"), { maxLength: 12 })

    fc.assert(
      fc.property(packageNameLists, fc.nat(3), (packageNames, cardCount) => {
        const all = packageNames.map((packageName, index) =>
          createNotification(index, { packageName })
        )

        const candidates = selectDisplayCandidates(all)

        expect(selectIconNotifications(candidates.slice(cardCount), 3)).toEqual(
          selectIconNotifications(all.slice(cardCount), 3)
        )
      }),
      { seed: 1, numRuns: 500 }
    )
  })
})
