import type { IntruderEvent } from "@core/intruder/intruderEvent"
import { INITIAL_TIME_PIN_CONFIG, type TimePinConfig } from "@core/timePin/timePin"
import { type Appearance, AppearanceStoreModel } from "@/models/AppearanceStore"
import { IntruderSettingsStoreModel } from "@/models/IntruderSettingsStore"
import { SettingsStoreModel } from "@/models/SettingsStore"
import { encodeValue } from "@/services/storage/storedFormat"
import type { PersistentState } from "@dev/device"
import { createSamples, type ShapeName } from "@dev/samples/drawings"
import { ALL_GRANTS, SAMPLE_ACCOUNT, SAMPLE_RECOVERY_PIN_RECORD } from "@dev/samples/sampleOwner"

/** Friday 8 January 2027, 21:35. */
export const START_TIME = new Date(2027, 0, 8, 21, 35).getTime()
export const MINUTE_MS = 60_000
export const EMAIL_SETTINGS = { emailEnabled: true, email: "owner@example.com" }

export type OwnerOptions = Partial<PersistentState> & {
  shapes?: ShapeName[]
  settings?: Parameters<typeof SettingsStoreModel.create>[0]
  timePin?: Partial<TimePinConfig>
  intruderSettings?: Parameters<typeof IntruderSettingsStoreModel.create>[0]
  appearance?: Partial<Appearance>
  events?: Partial<IntruderEvent>[]
}

/** Returns the phone of an owner who has finished setting up. By default, "Z" unlocks it. */
export function createOwnerState({
  shapes = ["Z"],
  settings,
  timePin,
  intruderSettings,
  appearance,
  events = [],
  storage,
  ...deviceState
}: OwnerOptions = {}): Partial<PersistentState> {
  const values = [
    ["settings", SettingsStoreModel.create({ isOnboardingComplete: true, ...settings })],
    ["timePassword", { config: timePin ? { ...INITIAL_TIME_PIN_CONFIG, ...timePin } : null }],
    ["intruderSettings", IntruderSettingsStoreModel.create(intruderSettings)],
    ["appearance", AppearanceStoreModel.create(appearance)],
    ...shapes.map(createGesture).map((gesture) => [`gesture/${gesture.id}`, gesture]),
    ...events.map(createEvent).map((event) => [`intruderEvent/${event.id}`, event]),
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

function createGesture(shape: ShapeName, index: number) {
  const samples = createSamples(shape)
  const strokeMode = samples[0].length > 1 ? "multi" : "single"
  return {
    id: `gesture-${index}`,
    name: shape,
    strokeMode,
    samples,
    createdAt: index,
    updatedAt: index,
  }
}

function createEvent(overrides: Partial<IntruderEvent>, index: number): IntruderEvent {
  return {
    id: `event-${index}`,
    occurredAt: START_TIME - (index + 1) * 60 * MINUTE_MS,
    method: "gesture",
    attempts: 3,
    photoPaths: [],
    photoFailure: null,
    alerts: [],
    seen: true,
    ...overrides,
  }
}
