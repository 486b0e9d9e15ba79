import { getEnv, type Instance, types } from "mobx-state-tree"

import type { IntruderEvent } from "@core/intruder/intruderEvent"
import { createRequestTracker } from "@/utils/createRequestTracker"
import { logRejection } from "@/utils/logger"

import type { Environment } from "../environment"
import { composeSharedContent } from "./composeSharedContent"
import type { IntruderLogStore } from "./IntruderLogStore"

/** The receiving app may read a photo only when its message is sent, and does not report that. */
export const SHARED_COPY_LIFETIME_MS = 60 * 60_000

type Dependencies = Environment & { intruderLogStore: IntruderLogStore }

/** Shares a record. The copies of its photos last an hour, or until a deletion or a restart. */
const SharingModel = types.model("SharingStore").actions((self) => {
  const { clock, fileStore, intruderLogStore, sharing } = getEnv<Dependencies>(self)
  const beginShare = createRequestTracker()
  let hasShared = false

  function removeCopies(): Promise<void> {
    return logRejection("Removing shared photos", sharing.removeSharedCopies())
  }

  async function removeCopiesLater(): Promise<void> {
    const isLatest = beginShare()
    await clock.waitFor(SHARED_COPY_LIFETIME_MS)
    if (isLatest()) await removeCopies()
  }

  /** Leaves out the photos whose files are missing. */
  async function shareEvent(event: IntruderEvent): Promise<void> {
    const hasFiles = await Promise.all(event.photos.map(({ path }) => fileStore.hasFile(path)))
    const photos = event.photos.filter((_photo, index) => hasFiles[index])
    hasShared = true
    void removeCopiesLater()
    await sharing.shareContent(composeSharedContent({ ...event, photos }))
  }

  function afterCreate(): void {
    intruderLogStore.addChangeListener((changes) => {
      if (hasShared && changes.some(({ next }) => next === undefined)) void removeCopies()
    })
  }

  return { afterCreate, removeCopies, shareEvent }
})

export type SharingStore = Instance<typeof SharingModel>

export function createSharingStore(dependencies: Dependencies): SharingStore {
  return SharingModel.create({}, dependencies)
}
