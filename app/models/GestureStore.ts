import { type Instance, types } from "mobx-state-tree"
import { nanoid } from "nanoid"

import { createTemplate, type Template } from "@core/gesture/matcher"

import { getEnvironment } from "./helpers/environment"
import { GESTURES, type Recording, type StoredGesture } from "./persistence/collections"

export const MAX_GESTURE_COUNT = 20
export const MAX_GESTURE_NAME_LENGTH = 30

/** `template` is rebuilt from `samples`, not stored, so the matcher can change between releases. */
export type Gesture = StoredGesture & { template: Template }

export const GestureStoreModel = types
  .model("GestureStore", { storedGestures: types.map(types.frozen<StoredGesture>()) })
  .volatile(() => ({
    /** Oldest first. It is rebuilt on each change, so that no attempt waits for a template. */
    gestures: [] as Gesture[],
  }))
  .views((self) => ({
    get isFull(): boolean {
      return self.gestures.length >= MAX_GESTURE_COUNT
    },
  }))
  .actions((self) => {
    const { clock, persistence } = getEnvironment(self)

    function rebuildGestures(): void {
      self.gestures = [...self.storedGestures.values()]
        .sort((first, second) => first.createdAt - second.createdAt)
        .map((gesture) => ({ ...gesture, template: createTemplate(gesture.samples) }))
    }

    function saveGesture(gesture: StoredGesture): void {
      self.storedGestures.set(gesture.id, gesture)
      persistence.writeEntry(GESTURES, gesture)
      rebuildGestures()
    }

    return {
      restoreGestures(gestures: StoredGesture[]): void {
        gestures.forEach((gesture) => self.storedGestures.set(gesture.id, gesture))
        rebuildGestures()
      },
      addGesture(name: string, recording: Recording): void {
        if (self.isFull) throw new RangeError(`gestures.length is limited to ${MAX_GESTURE_COUNT}`)
        const now = clock.getTime()
        saveGesture({ id: nanoid(), name, ...recording, createdAt: now, updatedAt: now })
      },
      updateGesture(id: string, changes: { name: string } | Recording): void {
        const gesture = self.storedGestures.get(id)
        if (gesture) saveGesture({ ...gesture, ...changes, updatedAt: clock.getTime() })
      },
      removeGesture(id: string): void {
        self.storedGestures.delete(id)
        persistence.removeEntry(GESTURES, id)
        rebuildGestures()
      },
    }
  })
  .actions((self) => ({
    async loadGestures(): Promise<void> {
      self.restoreGestures(await getEnvironment(self).persistence.readEntries(GESTURES))
    },
  }))

export type GestureStore = Instance<typeof GestureStoreModel>
