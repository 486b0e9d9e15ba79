import { when } from "mobx"
import { getEnv, type Instance, types } from "mobx-state-tree"

import { getPhotoEventId } from "@core/intruder/photoNames"
import { filterInSlices, forEachInSlices } from "@/services/clock/slicedIteration"

import type { Environment } from "../environment"
import { getKeyKind, QUARANTINE_PREFIX } from "../persistence/storageKeys"
import type { CaptureStore } from "./CaptureStore"
import type { IntruderLogStore } from "./IntruderLogStore"
import type { WrongDrawingStore } from "./WrongDrawingStore"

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

  /** Keeps the photos that may belong to the events in `unreadIds`. */
  async function removeUnreferencedPhotos(unreadIds: Set<string>): Promise<void> {
    for (const path of await listUnreferencedPhotos()) {
      const eventId = getPhotoEventId(path)
      const isKept = eventId === null ? unreadIds.size > 0 : unreadIds.has(eventId)
      if (!isKept) await fileStore.removeFile(path)
    }
  }

  async function removeOrphans(): Promise<void> {
    await when(() => intruderLogStore.isLoaded)
    if (!isLogListed()) return
    const unreadIds = getEventIds([...protectedKeys.keys(), ...quarantinedKeys])
    await wrongDrawingStore.removeDrawingsExcept(
      (eventId) => unreadIds.has(eventId) || intruderLogStore.findEvent(eventId) !== undefined
    )
    await removeUnreferencedPhotos(unreadIds)
  }

  /** Also removes the photos of quarantined events, which the owner has no other way to delete. */
  async function deleteAllEvents(): Promise<void> {
    await when(() => intruderLogStore.isLoaded)
    await intruderLogStore.deleteEvents(intruderLogStore.events)
    if (isLogListed()) await removeUnreferencedPhotos(getEventIds([...protectedKeys.keys()]))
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
