import pLimit from "p-limit"

import type { Drawing } from "@core/gesture/drawing"
import type { Recording } from "@core/gesture/enrollment"
import { IncrementalValue } from "@core/gesture/IncrementalValue"
import { buildProfile, type Profile } from "@core/gesture/profile"
import type { Clock } from "@/services/clock/Clock"
import { logRejection } from "@/utils/logger"

/** About a third of a frame. */
const STEPS_PER_TASK = 4

type LoadProfile = (gesture: Recording & { learnedSamples: Drawing[] }) => () => Profile

/**
 * Builds profiles in the background, one short task at a time, so that they neither delay the
 * lock's start nor drop a frame. The returned getter finishes a profile that is needed sooner.
 */
export function createProfileLoader(clock: Clock): LoadProfile {
  const runExclusively = pLimit(1)

  async function computeInTasks(profile: IncrementalValue<Profile>): Promise<void> {
    while (!profile.isComputed) {
      await clock.waitFor(0)
      profile.runSteps(STEPS_PER_TASK)
    }
  }

  return (gesture) => {
    const profile = new IncrementalValue(buildProfile(gesture.samples, gesture))
    void logRejection("Building a gesture profile", runExclusively(computeInTasks, profile))
    return () => profile.getValue()
  }
}
