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
  .model("GestureStore")
  .volatile(() => ({
    /** Oldest first. Templates are built on loading and saving, so no attempt waits for one. */
    gestures: [] as Gesture[],
  }))
  .views((self) => ({
    get isFull(): boolean {
      return self.gestures.length >= MAX_GESTURE_COUNT
    },
    findGesture(id: string | undefined): Gesture | undefined {
      return self.gestures.find((gesture) => gesture.id === id)
    },
  }))
  .actions((self) => {
    const { clock, persistence } = getEnvironment(self)

    return {
      restoreGestures(gestures: StoredGesture[]): void {
        self.gestures = gestures
          .map(attachTemplate)
          .sort((first, second) => first.createdAt - second.createdAt)
      },
      addGesture(name: string, recording: Recording): void {
        if (self.isFull) throw new RangeError(`gestures.length is limited to ${MAX_GESTURE_COUNT}`)
        const now = clock.getTime()
        const gesture = { id: nanoid(), name, ...recording, createdAt: now, updatedAt: now }
        self.gestures = [...self.gestures, attachTemplate(gesture)]
        persistence.writeEntry(GESTURES, gesture)
      },
      updateGesture(id: string, changes: { name: string } | Recording): void {
        const previousGesture = self.findGesture(id)
        if (!previousGesture) return
        const { name, strokeMode, samples, createdAt } = previousGesture
        const gesture = {
          id,
          name,
          strokeMode,
          samples,
          createdAt,
          updatedAt: clock.getTime(),
          ...changes,
        }
        self.gestures = self.gestures.map((other) =>
          other.id === id ? attachTemplate(gesture) : other
        )
        persistence.writeEntry(GESTURES, gesture)
      },
      removeGesture(id: string): void {
        self.gestures = self.gestures.filter((gesture) => gesture.id !== id)
        persistence.removeEntry(GESTURES, id)
      },
    }
  })
  .actions((self) => ({
    async loadGestures(): Promise<void> {
      self.restoreGestures(await getEnvironment(self).persistence.readEntries(GESTURES))
    },
  }))

export type GestureStore = Instance<typeof GestureStoreModel>

function attachTemplate(gesture: StoredGesture): Gesture {
  return { ...gesture, template: createTemplate(gesture.samples) }
}
