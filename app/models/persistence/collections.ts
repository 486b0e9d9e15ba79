import { types } from "mobx-state-tree"

import { type Drawing, isDrawing, STROKE_MODES, type StrokeMode } from "@core/gesture/drawing"
import { SAMPLE_COUNT } from "@core/gesture/enrollment"
import { type IntruderEvent, PHOTO_FAILURES } from "@core/intruder/intruderEvent"
import { ALERT_STATUSES } from "@core/mail/mailAlert"
import { MAIL_FAILURE_KINDS } from "@core/mail/mailFailure"
import { ATTEMPT_METHODS } from "@core/unlock/attempt"

import { Timestamp } from "../helpers/propertyTypes"
import type { Collection } from "./Persistence"

export type Recording = { strokeMode: StrokeMode; samples: Drawing[] }

export type StoredGesture = Recording & {
  id: string
  name: string
  createdAt: number
  updatedAt: number
}

const GestureSchema = types.model({
  id: types.string,
  name: types.string,
  strokeMode: types.enumeration(STROKE_MODES),
  samples: types.refinement(
    types.frozen(),
    (samples) =>
      Array.isArray(samples) && samples.length === SAMPLE_COUNT && samples.every(isDrawing)
  ),
  createdAt: Timestamp,
  updatedAt: Timestamp,
})

const AlertSchema = types.model({
  id: types.string,
  photoPath: types.maybeNull(types.string),
  status: types.enumeration(ALERT_STATUSES),
  tryCount: types.integer,
  dueAt: Timestamp,
  lastFailure: types.maybeNull(types.enumeration(MAIL_FAILURE_KINDS)),
})

// types.array accepts an absent property, which the refinement rules out.
const IntruderEventSchema = types.refinement(
  types.model({
    id: types.string,
    occurredAt: Timestamp,
    method: types.enumeration(ATTEMPT_METHODS),
    attempts: types.integer,
    photoPaths: types.array(types.string),
    photoFailure: types.maybeNull(types.enumeration(PHOTO_FAILURES)),
    alerts: types.array(AlertSchema),
    seen: types.boolean,
  }),
  (event) => event.photoPaths !== undefined && event.alerts !== undefined
)

export const GESTURES: Collection<StoredGesture> = {
  name: "gesture",
  isEntry: (value): value is StoredGesture => GestureSchema.is(value),
}

export const INTRUDER_EVENTS: Collection<IntruderEvent> = {
  name: "intruderEvent",
  isEntry: (value): value is IntruderEvent => IntruderEventSchema.is(value),
}
