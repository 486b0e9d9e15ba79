import { when } from "mobx"
import { getEnv, type Instance, types } from "mobx-state-tree"

import { getPhotoEventId } from "@core/intruder/photoNames"
import { filterInSlices, forEachInSlices } from "@/services/clock/slicedIteration"

import type { Environment } from "../environment"
import { getKeyKind, QUARANTINE_PREFIX } from "../persistence/storageKeys"
import type { CaptureStore } from "./CaptureStore"
import type { IntruderLogStore } from "./IntruderLogStore"
import type { WrongDrawingStore } from "./WrongDrawingStore"

/** Lets the lock screen close before the clean-up uses the thread. */
export const CLEANUP_DELAY_MS = 2_000

type Dependencies = Environment & {
  captureStore: CaptureStore
  intruderLogStore: IntruderLogStore
  wrongDrawingStore: WrongDrawingStore
}

/** Removes the photos and drawings that a killed process has left without an event. */
const CleanupModel = types.model("CleanupStore").actions((self) => {
  const { captureStore, clock, fileStore, intruderLogStore, persistence, wrongDrawingStore } =
    getEnv<Dependencies>(self)
  const { protectedKeys, quarantinedKeys } = persistence.reader

  /** False when storage could not list its keys, so that any file may have an event. */
  function isLogListed(): boolean {
    return !protectedKeys.has("intruderEvent/")
  }

  async function listUnreferencedPhotos(): Promise<string[]> {
    const paths = await fileStore.listFiles("photos")
    await when(() => captureStore.pendingPhotoEventIds.length === 0)
    const referencedPaths = new Set<string>()
    await forEachInSlices(
      intruderLogStore.events,
      ({ photos }) => photos.forEach(({ path }) => referencedPaths.add(path)),
      clock
    )
    return filterInSlices(paths, (path) => !referencedPaths.has(path), clock)
  }

  /** Keeps what may belong to the unread events that are stored under `unreadKeys`. */
  async function removeOrphansExcept(unreadKeys: string[]): Promise<void> {
    if (!isLogListed()) return

    const unreadIds = getEventIds(unreadKeys)
    await wrongDrawingStore.removeDrawingsExcept(
      (eventId) => unreadIds.has(eventId) || intruderLogStore.findEvent(eventId) !== undefined
    )
    for (const path of await listUnreferencedPhotos()) {
      const eventId = getPhotoEventId(path)
      const isKept = eventId === null ? unreadIds.size > 0 : unreadIds.has(eventId)
      if (!isKept) await fileStore.removeFile(path)
    }
  }

  /** Call it once the phone is unlocked: listing the photos of a long log blocks the thread. */
  async function removeOrphans(): Promise<void> {
    await Promise.all([when(() => intruderLogStore.isLoaded), clock.waitFor(CLEANUP_DELAY_MS)])
    await removeOrphansExcept([...protectedKeys.keys(), ...quarantinedKeys])
  }

  /** Includes the photos and drawings of quarantined events, which nothing else deletes. */
  async function deleteAllEvents(): Promise<void> {
    await when(() => intruderLogStore.isLoaded)
    await intruderLogStore.deleteEvents(intruderLogStore.events)
    await removeOrphansExcept([...protectedKeys.keys()])
  }

  return { deleteAllEvents, removeOrphans }
})

function getEventIds(keys: string[]): Set<string> {
  const eventKeys = keys.filter((key) => getKeyKind(key) === "intruderEvent")
  return new Set(eventKeys.map((key) => key.replace(QUARANTINE_PREFIX, "").split("/")[1]))
}

export type CleanupStore = Instance<typeof CleanupModel>

export function createCleanupStore(dependencies: Dependencies): CleanupStore {
  return CleanupModel.create({}, dependencies)
}
