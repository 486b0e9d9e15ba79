import { compareShallow } from "mobx"
import { getEnv, type Instance, types } from "mobx-state-tree"
import { nanoid } from "nanoid"
import pLimit from "p-limit"

import type { Recording } from "@core/gesture/enrollment"
import type { GestureMatch } from "@core/gesture/gestureAttempt"
import { type Profile, updateProfile } from "@core/gesture/profile"
import { roundDrawing } from "@core/gesture/transforms"

import type { Environment } from "../environment"
import type { StoredData } from "../persistence/storageKeys"
import { createProfileLoader } from "./profileLoader"

export const MAX_GESTURE_COUNT = 20
export const MAX_GESTURE_NAME_LENGTH = 30

/** Lets the lock screen close, and the settings open, before learning uses the thread. */
export const LEARNING_DELAY_MS = 1_000

export type StoredGesture = StoredData<"gesture">

/** `profile` is rebuilt from the samples, not stored, so the matcher can change between releases. */
export type Gesture = StoredGesture & { readonly profile: Profile }

const GestureModel = types
  .model("GestureStore")
  .volatile(() => ({
    /** Oldest first. */
    gestures: [] as Gesture[],
  }))
  .views((self) => ({
    get isFull(): boolean {
      return self.gestures.length >= MAX_GESTURE_COUNT
    },
    get ids(): string[] {
      return self.gestures.map((gesture) => gesture.id)
    },
    isNameInUse(name: string): boolean {
      return self.gestures.some((gesture) => gesture.name === name)
    },
    findGesture(id: string | undefined): Gesture | undefined {
      return self.gestures.find((gesture) => gesture.id === id)
    },
  }))
  .actions((self) => ({
    cacheGesture(storedGesture: StoredGesture, getProfile: () => Profile): void {
      const gesture = {
        ...storedGesture,
        get profile(): Profile {
          return getProfile()
        },
      }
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
    const loadProfile = createProfileLoader(clock)

    /** Reads one gesture a task, because a gesture can have thousands of points. */
    async function readGestures(ids: string[]): Promise<void> {
      for (const id of ids.filter((each) => !self.findGesture(each))) {
        const [gesture] = await collection.readEntries([id])
        if (gesture) self.cacheGesture(gesture, loadProfile(gesture))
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

    /** Without `profile`, a new one is built from the samples of `gesture`. */
    async function saveGesture(gesture: StoredGesture, profile?: Profile): Promise<void> {
      await collection.saveEntry(gesture, findStoredGesture(gesture.id))
      self.cacheGesture(gesture, profile ? () => profile : loadProfile(gesture))
      updateIndex()
    }

    function findStoredGesture(gestureId: string | undefined): StoredGesture | undefined {
      const gesture = self.findGesture(gestureId)
      if (!gesture) return undefined
      const { id, name, strokeMode, isMotionChecked, samples, learnedSamples } = gesture
      const { createdAt, updatedAt } = gesture
      return {
        id,
        name,
        strokeMode,
        isMotionChecked,
        samples,
        learnedSamples,
        createdAt,
        updatedAt,
      }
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
          await saveGesture({
            id: nanoid(),
            name,
            ...recording,
            learnedSamples: [],
            createdAt: now,
            updatedAt: now,
          })
        })
      },
      /** A new recording drops the learned samples. */
      updateGesture(id: string, changes: { name: string } | Recording): Promise<void> {
        return runExclusively(async () => {
          const gesture = findStoredGesture(id)
          if (!gesture) return
          const learnedSamples = "samples" in changes ? [] : gesture.learnedSamples
          await saveGesture({ ...gesture, ...changes, learnedSamples, updatedAt: clock.getTime() })
        })
      },
      /** Does nothing if the gesture has changed since the match. */
      async learnFromMatch(match: GestureMatch): Promise<void> {
        await clock.waitFor(LEARNING_DELAY_MS)
        await runExclusively(async () => {
          const gesture = findStoredGesture(
            self.gestures.find((each) => each === match.gesture)?.id
          )
          if (!gesture) return
          const profile = updateProfile(match.gesture.profile, match.strokes)
          if (profile.learnedSamples === match.gesture.profile.learnedSamples) return
          const learnedSamples = profile.learnedSamples.map(({ drawing }) => roundDrawing(drawing))
          await saveGesture({ ...gesture, learnedSamples }, profile)
        })
      },
      removeGesture(id: string): Promise<void> {
        return runExclusively(async () => {
          const gesture = findStoredGesture(id)
          if (!gesture) return
          await collection.deleteEntry(gesture)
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
