import { getEnv, types } from "mobx-state-tree"

import type { MailAlert } from "@core/mail/mailAlert"
import type { NetworkProblem } from "@core/mail/mailFailure"
import { listQueueItems, type QueueItem } from "@core/mail/mailQueue"

import type { Environment } from "../environment"
import type { StoredValue } from "../persistence/StoredValue"
import type { IntruderLogStore } from "./IntruderLogStore"
import type { IntruderSettings } from "./intruderSettings"

export type QueueStateDependencies = Environment & {
  intruderLogStore: IntruderLogStore
  intruderSettings: StoredValue<IntruderSettings>
}

type AlertUpdate = (alert: MailAlert) => MailAlert

/** The number of alerts that one task rewrites. It has to fit in a frame. */
const BATCH_SIZE = 40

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
      getItems(status: "queued" | "failed"): QueueItem[] {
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
    updateAlerts(items: QueueItem[], update: AlertUpdate): void {
      const eventIds = new Set(items.map(({ eventId }) => eventId))
      const alertIds = new Set(items.map(({ alert }) => alert.id))
      getEnv<QueueStateDependencies>(self).intruderLogStore.updateEvents(
        [...eventIds],
        ({ alerts }) => ({
          alerts: alerts.map((alert) => (alertIds.has(alert.id) ? update(alert) : alert)),
        })
      )
    },
  }))
  .actions((self) => ({
    async updateInBatches(items: QueueItem[], update: AlertUpdate): Promise<void> {
      for (let index = 0; index < items.length; index += BATCH_SIZE) {
        if (index > 0) await getEnv<QueueStateDependencies>(self).clock.waitFor(0)
        self.updateAlerts(items.slice(index, index + BATCH_SIZE), update)
      }
    },
  }))
