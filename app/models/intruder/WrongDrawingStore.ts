import { observable, runInAction } from "mobx"
import { getEnv, type Instance, types } from "mobx-state-tree"

import type { Drawing } from "@core/gesture/drawing"
import { filterInSlices } from "@/services/clock/slicedIteration"

import type { Environment } from "../environment"
import type { IntruderLogStore } from "./IntruderLogStore"

type Dependencies = Environment & { intruderLogStore: IntruderLogStore }

/** The wrong drawings of each event. They are read only when the owner opens its record. */
const WrongDrawingModel = types.model("WrongDrawingStore").extend((self) => {
  const { clock, intruderLogStore, persistence } = getEnv<Dependencies>(self)
  const collection = persistence.openCollection("wrongDrawings")
  const drawingsByEventId = observable.map<string, Drawing[]>([], { deep: false })

  function removeDrawings(eventId: string): void {
    runInAction(() => drawingsByEventId.delete(eventId))
    collection.removeEntry(eventId)
  }

  return {
    views: {
      /** Oldest first. It is empty until loadDrawings or setDrawings has run for the event. */
      getDrawings(eventId: string): Drawing[] {
        return drawingsByEventId.get(eventId) ?? []
      },
    },
    actions: {
      afterCreate(): void {
        intruderLogStore.addChangeListener((changes) => {
          for (const change of changes) {
            if (change.next === undefined) removeDrawings(change.previous.id)
          }
        })
      },
      setDrawings(eventId: string, drawings: Drawing[]): void {
        drawingsByEventId.set(eventId, drawings)
        if (drawings.length > 0) collection.writeEntry({ id: eventId, drawings })
        else collection.removeEntry(eventId)
      },
      async loadDrawings(eventId: string): Promise<void> {
        const [entry] = await collection.readEntries([eventId])
        // Drawings that are already in memory are newer than their stored copy.
        if (!entry || drawingsByEventId.has(eventId)) return
        runInAction(() => drawingsByEventId.set(eventId, entry.drawings))
      },
      async removeDrawingsExcept(isEventKept: (eventId: string) => boolean): Promise<void> {
        const ids = await collection.listIds()
        const orphanIds = await filterInSlices(ids, (id) => !isEventKept(id), clock)
        orphanIds.forEach(removeDrawings)
      },
    },
  }
})

export type WrongDrawingStore = Instance<typeof WrongDrawingModel>

export function createWrongDrawingStore(dependencies: Dependencies): WrongDrawingStore {
  return WrongDrawingModel.create({}, dependencies)
}
