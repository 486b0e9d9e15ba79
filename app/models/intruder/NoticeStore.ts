import { getEnv, type Instance, types } from "mobx-state-tree"

import type { StoredValue } from "../persistence/StoredValue"
import type { IntruderLogStore } from "./IntruderLogStore"
import type { IntruderSettings } from "./intruderSettings"

export type IntruderNotice = { latestEventId: string; attemptCount: number }

type Dependencies = {
  intruderLogStore: IntruderLogStore
  intruderSettings: StoredValue<IntruderSettings>
}

/** The notice that the lock screen shows after an authentication. */
const NoticeModel = types
  .model("NoticeStore")
  .volatile(() => ({
    notice: null as IntruderNotice | null,
    /** The event that the settings should open, after View on the notice. */
    requestedEventId: null as string | null,
  }))
  .actions((self) => {
    const { intruderLogStore, intruderSettings } = getEnv<Dependencies>(self)
    return {
      /** Turns the unseen events into `notice`, and returns whether there were any. */
      consumeNotice(): boolean {
        const events = intruderSettings.value.notifyOnUnlock ? intruderLogStore.unseenEvents : []
        if (events.length === 0) return false
        const attemptCount = events.reduce((total, event) => total + event.attempts, 0)
        self.notice = { latestEventId: events[0].id, attemptCount }
        intruderLogStore.markEventsSeen(events)
        return true
      },
      setRequestedEventId(eventId: string | null): void {
        self.requestedEventId = eventId
      },
    }
  })

export type NoticeStore = Instance<typeof NoticeModel>

export function createNoticeStore(dependencies: Dependencies): NoticeStore {
  return NoticeModel.create({}, dependencies)
}
