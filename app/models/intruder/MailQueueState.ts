import { getEnv, types } from "mobx-state-tree"

import type { MailAlert } from "@core/mail/mailAlert"
import type { NetworkProblem } from "@core/mail/mailFailure"
import { listQueueItems, type QueueItem } from "@core/mail/mailQueue"

import type { Environment } from "../environment"
import type { StoredValue } from "../persistence/StoredValue"
import type { UnsentStatus } from "./EventIndex"
import type { EventUpdate, IntruderLogStore } from "./IntruderLogStore"
import type { IntruderSettings } from "./intruderSettings"

export type QueueStateDependencies = Environment & {
  intruderLogStore: IntruderLogStore
  intruderSettings: StoredValue<IntruderSettings>
}

type AlertUpdate = (alert: MailAlert) => MailAlert

/** The observable part of MailQueueStore. */
export const MailQueueStateModel = types
  .model("MailQueueStore")
  .volatile(() => ({
    sendingAlertId: null as string | null,
    /** Null unless the latest run found no usable network. */
    networkProblem: null as NetworkProblem | null,
  }))
  .views((self) => {
    const { intruderLogStore, intruderSettings } = getEnv<QueueStateDependencies>(self)
    return {
      getItems(status: UnsentStatus): QueueItem[] {
        return listQueueItems(intruderLogStore.getEventsWithAlerts(status), status)
      },
      get unsentItems(): QueueItem[] {
        return [...this.getItems("queued"), ...this.getItems("failed")]
      },
      /** Whether `alert` is being sent, or waits only for its capture or for another send. */
      isSending({ id, status, retryDeadline }: MailAlert): boolean {
        const canSend = intruderSettings.value.emailEnabled && self.networkProblem === null
        return status === "queued" && (id === self.sendingAlertId || (canSend && !retryDeadline))
      },
    }
  })
  .actions((self) => ({
    setSendingAlertId(id: string | null): void {
      self.sendingAlertId = id
    },
    setNetworkProblem(problem: NetworkProblem | null): void {
      self.networkProblem = problem
    },
  }))
  .actions((self) => {
    const { intruderLogStore } = getEnv<QueueStateDependencies>(self)

    return {
      updateAlerts(items: QueueItem[], update: AlertUpdate): void {
        intruderLogStore.updateEvents(getEventIds(items), createEventUpdate(items, update))
      },

      /** The remaining alerts keep their state when a batch cannot be stored. */
      updateAlertsInBatches(items: QueueItem[], update: AlertUpdate): Promise<void> {
        return intruderLogStore.updateEventsInBatches(
          getEventIds(items),
          createEventUpdate(items, update)
        )
      },
    }
  })

function getEventIds(items: QueueItem[]): string[] {
  return [...new Set(items.map(({ eventId }) => eventId))]
}

/** Applies `update` to those alerts of an event that are among `items`. */
function createEventUpdate(items: QueueItem[], update: AlertUpdate): EventUpdate {
  const alertIds = new Set(items.map(({ alert }) => alert.id))
  return ({ alerts }) => ({
    alerts: alerts.map((alert) => (alertIds.has(alert.id) ? update(alert) : alert)),
  })
}
