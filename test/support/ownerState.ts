import { createEvent, type IntruderEvent } from "@core/intruder/intruderEvent"
import { encodeValue } from "@core/storage/storedFormat"
import { INITIAL_TIME_PIN_CONFIG, type TimePinConfig } from "@core/timePin/timePin"
import { type AttemptCounter, INITIAL_ATTEMPT_COUNTER } from "@core/unlock/attemptCounter"
import { type Appearance, DEFAULT_APPEARANCE } from "@/models/appearance/appearanceSettings"
import {
  DEFAULT_INTRUDER_SETTINGS,
  type IntruderSettings,
} from "@/models/intruder/intruderSettings"
import { DEFAULT_LOCK_SETTINGS, type LockSettings } from "@/models/lock/lockSettings"
import { DEFAULT_WIDGET_SETTINGS, type WidgetSettings } from "@/models/widgets/widgetSettings"
import type { PersistentState } from "@dev/device"
import { createSamples, createSignatureSamples, type ShapeName } from "@dev/samples/drawings"
import { ALL_GRANTS, SAMPLE_ACCOUNT, SAMPLE_RECOVERY_PIN_RECORD } from "@dev/samples/sampleOwner"

/** Friday 8 January 2027, 21:35. */
export const START_TIME = new Date(2027, 0, 8, 21, 35).getTime()
export const MINUTE_MS = 60_000
export const EMAIL_SETTINGS = { emailEnabled: true, email: "owner@example.com" }

export type OwnerOptions = Partial<PersistentState> & {
  shapes?: ShapeName[]
  signatureShapes?: ShapeName[]
  settings?: Partial<LockSettings>
  attempts?: Partial<AttemptCounter>
  timePin?: Partial<TimePinConfig>
  intruderSettings?: Partial<IntruderSettings>
  appearance?: Partial<Appearance>
  widgets?: Partial<WidgetSettings>
  events?: Partial<IntruderEvent>[]
}

/** Returns the phone of an owner who has finished setting up. By default, "Z" unlocks it. */
export function createOwnerState({
  shapes = ["Z"],
  signatureShapes = [],
  settings,
  attempts,
  timePin,
  intruderSettings,
  appearance,
  widgets,
  events = [],
  storage,
  ...deviceState
}: OwnerOptions = {}): Partial<PersistentState> {
  const gestures = [...shapes, ...signatureShapes].map((shape, index) =>
    createGesture(shape, index, index >= shapes.length)
  )
  const values = [
    ["settings", { ...DEFAULT_LOCK_SETTINGS, isOnboardingComplete: true, ...settings }],
    ["attempts", { ...INITIAL_ATTEMPT_COUNTER, ...attempts }],
    ["timePin", { config: timePin ? { ...INITIAL_TIME_PIN_CONFIG, ...timePin } : null }],
    ["intruderSettings", { ...DEFAULT_INTRUDER_SETTINGS, ...intruderSettings }],
    ["appearance", { ...DEFAULT_APPEARANCE, ...appearance }],
    ["widgets", { ...DEFAULT_WIDGET_SETTINGS, ...widgets }],
    ["gestureIndex", { ids: gestures.map((gesture) => gesture.id) }],
    ...gestures.map((gesture) => [`gesture/${gesture.id}`, gesture]),
    ...events.map(createStoredEvent).map((event) => [`intruderEvent/${event.id}`, event]),
  ]
  return {
    storage: {
      ...Object.fromEntries(values.map(([key, value]) => [key, encodeValue(value)])),
      ...storage,
    },
    secrets: { smtpAccount: encodeValue(SAMPLE_ACCOUNT) },
    recoveryPin: SAMPLE_RECOVERY_PIN_RECORD,
    grants: ALL_GRANTS,
    isLockEnabled: true,
    ...deviceState,
  }
}

function createGesture(shape: ShapeName, index: number, isMotionChecked: boolean) {
  const samples = isMotionChecked ? createSignatureSamples(shape) : createSamples(shape)
  const strokeMode = samples[0].length > 1 ? "multi" : "single"
  return {
    id: `gesture-${index}`,
    name: shape,
    strokeMode,
    isMotionChecked,
    samples,
    createdAt: index,
    updatedAt: index,
  }
}

function createStoredEvent(overrides: Partial<IntruderEvent>, index: number): IntruderEvent {
  const occurredAt = START_TIME - (index + 1) * 60 * MINUTE_MS
  return {
    ...createEvent(`event-${index}`, occurredAt, { gesture: 3 }),
    isNew: false,
    ...overrides,
  }
}
