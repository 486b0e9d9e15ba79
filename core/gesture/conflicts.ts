import type { Drawing } from "./drawing"
import { type EnrolledGesture, selectComparedStrokes } from "./gestureAttempt"
import { compareAttempt, createProfile, type Profile } from "./profile"
import { createVariants, type ShapeVariant } from "./shapeSearch"

export type GestureConflict = {
  /** "contains": an early stroke of the drawing matches `gesture`. "containedIn" is the reverse. */
  relation: "sameShape" | "contains" | "containedIn"
  gesture: EnrolledGesture
}

/**
 * Finds a gesture that the lock could not tell from a new one with the sample `drawing`. Motion is
 * left out, because a plain gesture with a signature's shape would bypass its motion check.
 */
export function findConflict(
  drawing: Drawing,
  gestures: EnrolledGesture[]
): GestureConflict | null {
  const variants = createVariants(drawing)
  const strokeVariants = createStrokeVariants(drawing)
  const newProfile = createProfile([drawing], { isMotionChecked: false })

  function findRelation(gesture: EnrolledGesture): GestureConflict["relation"] | null {
    if (gesture.strokeMode === "single") {
      if (!strokeVariants.some((each) => isShapeAccepted(each, gesture.profile))) return null
      return drawing.length === 1 ? "sameShape" : "contains"
    }
    if (isShapeAccepted(variants, gesture.profile)) return "sameShape"
    if (drawing.length > 1) return null
    const otherVariants = createStrokeVariants(gesture.profile.recordedSamples[0].drawing)
    return otherVariants.some((each) => isShapeAccepted(each, newProfile)) ? "containedIn" : null
  }

  for (const gesture of gestures) {
    const relation = findRelation(gesture)
    if (relation) return { relation, gesture }
  }
  return null
}

function createStrokeVariants(drawing: Drawing): ShapeVariant[][] {
  return selectComparedStrokes(drawing).map((stroke) => createVariants([stroke]))
}

function isShapeAccepted(variants: ShapeVariant[], profile: Profile): boolean {
  return compareAttempt(variants, { ...profile, signatureThreshold: null }).isAccepted
}
