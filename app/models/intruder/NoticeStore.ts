import { compareStructural, when } from "mobx"
import { getEnv, type Instance, types } from "mobx-state-tree"

import {
  computeUnseenTotals,
  createEmptySummary,
  createNotice,
  isEventUncounted,
  isEventUnseen,
  type Notice,
  type UnseenTotals,
  updateUnseenTotals,
} from "@core/intruder/notice"
import type { MonotonicTime } from "@core/time/deadline"
import { filterInSlices } from "@/services/clock/slicedIteration"

import type { Environment } from "../environment"
import type { StoredValue } from "../persistence/StoredValue"
import type { IntruderLogStore } from "./IntruderLogStore"
import type { IntruderSettings } from "./intruderSettings"

type Dependencies = Environment & {
  intruderLogStore: IntruderLogStore
  intruderSettings: StoredValue<IntruderSettings>
}

/** The notice that the lock screen shows after an authentication. */
const NoticeModel = types
  .model("NoticeStore")
  .volatile(() => ({
    notice: null as Notice | null,
  }))
  .actions((self) => {
    const { clock, intruderLogStore, intruderSettings, persistence } = getEnv<Dependencies>(self)
    const summary = persistence.openValue("intruderNotice", createEmptySummary(0))

    function findLatestEventId(): string | null {
      const { noticeNumber, latestEventId } = summary.value
      const event = intruderLogStore.newEvents.find((event) => isEventUnseen(event, noticeNumber))
      return event?.id ?? latestEventId
    }

    function setTotals(totals: UnseenTotals): void {
      const latestEventId = totals.eventCount > 0 ? findLatestEventId() : null
      const nextSummary = { ...summary.value, ...totals, latestEventId }
      if (!compareStructural(nextSummary, { ...summary.value })) summary.updateValue(nextSummary)
    }

    return {
      async loadSummary(): Promise<void> {
        await summary.loadValue()
        intruderLogStore.addChangeListener((changes) =>
          setTotals(updateUnseenTotals(summary.value, changes))
        )
        // The notice shows this event's photo.
        const { latestEventId } = summary.value
        if (latestEventId) await intruderLogStore.loadEvent(latestEventId)
      },

      /** Rebuilds the summary from the loaded log, which takes precedence where they differ. */
      async reconcileSummary(): Promise<void> {
        await when(() => summary.isLoaded && intruderLogStore.isLoaded)
        // The totals visit every new event, so they get a task of their own.
        await clock.waitFor(0)
        const { newEvents } = intruderLogStore
        const { noticeNumber } = summary.value
        setTotals(computeUnseenTotals(newEvents, noticeNumber))

        const uncountedEvents = await filterInSlices(
          newEvents,
          (event) => isEventUncounted(event, noticeNumber),
          clock
        )
        await intruderLogStore.updateEventsInBatches(
          uncountedEvents.map(({ id }) => id),
          () => ({ noticeNumber: summary.value.noticeNumber })
        )
      },

      /** Includes the event in the next notice. `time` is that of its latest failure. */
      reportEvent(eventId: string, { bootCount, elapsedMs }: MonotonicTime): void {
        // reconcileSummary counts the events that precede the summary's loading.
        if (!summary.isLoaded) return
        intruderLogStore.updateEvent(eventId, () => ({ noticeNumber: summary.value.noticeNumber }))
        summary.updateValue({ latestFailure: { eventId, time: { bootCount, elapsedMs } } })
      },

      /** Turns the unseen events into `notice`, and returns whether there were any. */
      consumeNotice(): boolean {
        const isNoticeOn = intruderSettings.isLoaded && intruderSettings.value.notifyOnUnlock
        self.notice = isNoticeOn ? createNotice(summary.value, clock.getInstant()) : null
        if (self.notice) summary.updateValue(createEmptySummary(summary.value.noticeNumber + 1))
        return self.notice !== null
      },
    }
  })

export type NoticeStore = Instance<typeof NoticeModel>

export function createNoticeStore(dependencies: Dependencies): NoticeStore {
  return NoticeModel.create({}, dependencies)
}
