import { z } from "zod"

import { STROKE_MODES } from "@core/gesture/drawing"
import { DrawingSchema } from "@core/gesture/drawingSchema"
import { SAMPLE_COUNT, SIGNATURE_SAMPLE_COUNT } from "@core/gesture/enrollment"
import { MAX_LEARNED_SAMPLE_COUNT } from "@core/gesture/profile"
import { ConfirmationsSchema } from "@core/protection/checks"
import { TimestampSchema } from "@core/time/timestamp"
import { TimePinConfigSchema } from "@core/timePin/timePin"
import { AttemptCounterSchema } from "@core/unlock/attemptCounter"
import { UNLOCK_MODES } from "@core/unlock/unlockMode"

export const LOCK_SCHEMAS = {
  settings: z.object({
    isOnboardingComplete: z.boolean(),
    unlockMode: z.enum(UNLOCK_MODES),
    orientationLock: z.boolean(),
    shuffleKeypad: z.boolean(),
    /** Quarantined keys that the owner has been told about. */
    acknowledgedKeys: z.array(z.string()),
    makerStepConfirmations: ConfirmationsSchema.default({}),
    /** Applies until the owner chooses a format. Release 1.0.0 showed 12-hour time until then. */
    usesPhoneHourFormat: z.boolean().default(false),
  }),
  timePin: z.object({ config: TimePinConfigSchema.nullable() }),
  attempts: AttemptCounterSchema,
  gesture: z.object({
    id: z.string(),
    name: z.string(),
    strokeMode: z.enum(STROKE_MODES),
    /** True for a signature. */
    isMotionChecked: z.boolean().default(false),
    samples: z.array(DrawingSchema).min(SAMPLE_COUNT).max(SIGNATURE_SAMPLE_COUNT),
    learnedSamples: z.array(DrawingSchema).max(MAX_LEARNED_SAMPLE_COUNT).default([]),
    createdAt: TimestampSchema,
    updatedAt: TimestampSchema,
  }),
  /** Lets the lock read its gestures without listing every key. null means not yet built. */
  gestureIndex: z.object({ ids: z.array(z.string()).nullable() }),
}
