import { compareShallow } from "mobx"
import { getEnv, type Instance, types } from "mobx-state-tree"
import { nanoid } from "nanoid"
import pLimit from "p-limit"

import { createTemplate, type Template } from "@core/gesture/matcher"

import type { Environment } from "../environment"
import type { StoredData } from "../persistence/storageKeys"

export const MAX_GESTURE_COUNT = 20
export const MAX_GESTURE_NAME_LENGTH = 30

export type StoredGesture = StoredData<"gesture">
export type Recording = Pick<StoredGesture, "strokeMode" | "samples">

/** `template` is rebuilt from `samples`, not stored, so the matcher can change between releases. */
export type Gesture = StoredGesture & { template: Template }

const GestureModel = types
  .model("GestureStore")
  .volatile(() => ({
    /** Oldest first. Templates are built on loading and saving, so no attempt waits for one. */
    gestures: [] as Gesture[],
  }))
  .views((self) => ({
    get isFull(): boolean {
      return self.gestures.length >= MAX_GESTURE_COUNT
    },
    get ids(): string[] {
      return self.gestures.map((gesture) => gesture.id)
    },
    findGesture(id: string | undefined): Gesture | undefined {
      return self.gestures.find((gesture) => gesture.id === id)
    },
  }))
  .actions((self) => ({
    cacheGesture(storedGesture: StoredGesture): void {
      const gesture = { ...storedGesture, template: createTemplate(storedGesture.samples) }
      const gesturesById = new Map([...self.gestures, gesture].map((each) => [each.id, each]))
      self.gestures = [...gesturesById.values()].sort(
        (first, second) => first.createdAt - second.createdAt
      )
    },
    evictGesture(id: string): void {
      self.gestures = self.gestures.filter((gesture) => gesture.id !== id)
    },
  }))
  .actions((self) => {
    const { clock, persistence } = getEnv<Environment>(self)
    const collection = persistence.openCollection("gesture")
    const index = persistence.openValue("gestureIndex", { ids: null })
    const runExclusively = pLimit(1)

    /** Reads one gesture a task, because a gesture can have thousands of points. */
    async function readGestures(ids: string[]): Promise<void> {
      for (const id of ids.filter((each) => !self.findGesture(each))) {
        const [gesture] = await collection.readEntries([id], 1)
        if (gesture) self.cacheGesture(gesture)
      }
    }

    function updateIndex(): void {
      if (!compareShallow(index.value.ids, self.ids)) index.updateValue({ ids: self.ids })
    }

    async function loadGestures(): Promise<void> {
      await index.loadValue()
      await readGestures(index.value.ids ?? (await collection.listIds()))
    }

    /** The index is a cache: a process killed between two writes leaves a gesture out of it. */
    async function rebuildIndex(): Promise<void> {
      const ids = await collection.listIds()
      await runExclusively(() => readGestures(ids))
      if (persistence.reader.protectedKeys.size === 0) updateIndex()
    }

    async function saveGesture(gesture: StoredGesture): Promise<void> {
      await collection.saveEntry(gesture, findStoredGesture(gesture.id))
      self.cacheGesture(gesture)
      updateIndex()
    }

    function findStoredGesture(id: string): StoredGesture | undefined {
      const gesture = self.findGesture(id)
      if (!gesture) return undefined
      const { name, strokeMode, samples, createdAt, updatedAt } = gesture
      return { id, name, strokeMode, samples, createdAt, updatedAt }
    }

    // Each change resolves once it is stored. Otherwise it rejects and changes nothing.
    return {
      loadGestures,
      rebuildIndex,
      addGesture(name: string, recording: Recording): Promise<void> {
        return runExclusively(async () => {
          if (self.isFull)
            throw new RangeError(`gestures.length is limited to ${MAX_GESTURE_COUNT}`)
          const now = clock.getTime()
          await saveGesture({ id: nanoid(), name, ...recording, createdAt: now, updatedAt: now })
        })
      },
      updateGesture(id: string, changes: { name: string } | Recording): Promise<void> {
        return runExclusively(async () => {
          const gesture = findStoredGesture(id)
          if (gesture) await saveGesture({ ...gesture, ...changes, updatedAt: clock.getTime() })
        })
      },
      removeGesture(id: string): Promise<void> {
        return runExclusively(async () => {
          const gesture = findStoredGesture(id)
          if (!gesture) return
          await collection.deleteEntries([gesture])
          self.evictGesture(id)
          updateIndex()
        })
      },
    }
  })

export type GestureStore = Instance<typeof GestureModel>

export function createGestureStore(environment: Environment): GestureStore {
  return GestureModel.create({}, environment)
}
