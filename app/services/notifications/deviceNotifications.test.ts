import { TurboModuleRegistry } from "react-native"

const nativeWidgets = { getNotifications: jest.fn(), getNotificationSender: jest.fn() }

const NATIVE_NOTIFICATION = {
  flags: 0x10,
  visibility: 0,
  visibilityOverride: -1000,
  suppressedEffects: 0,
  isAmbient: false,
  isSuspended: false,
  hasMediaSession: false,
}

function loadService() {
  // The spec looks its native module up when it is first loaded.
  jest.spyOn(TurboModuleRegistry, "getEnforcing").mockReturnValue(nativeWidgets)
  return jest.requireActual("./deviceNotifications").deviceNotifications
}

it.each([
  [{}, { appVisibility: "private", visibilityOverride: null }],
  [{}, { isGroupSummary: false, isOngoing: false, isSuppressed: false }],
  [{ visibility: 1 }, { appVisibility: "public" }],
  [{ visibility: -1 }, { appVisibility: "secret" }],
  [{ visibility: 7 }, { appVisibility: "secret" }],
  [{ visibilityOverride: -1 }, { visibilityOverride: "secret" }],
  [{ visibilityOverride: 0 }, { visibilityOverride: "private" }],
  [{ flags: 0x210 }, { isGroupSummary: true }],
  [{ flags: 0x2 }, { isOngoing: true }],
  [{ flags: 0x40 }, { isOngoing: true }],
  [{ hasMediaSession: true }, { isOngoing: true }],
  [{ isAmbient: true }, { isSuppressed: true }],
  [{ isSuspended: true }, { isSuppressed: true }],
  [{ suppressedEffects: 0x1ff }, { isSuppressed: true }],
  [{ suppressedEffects: 0xff }, { isSuppressed: false }],
])("reads Android's %j as %j", async (changes, expectedFields) => {
  nativeWidgets.getNotifications.mockResolvedValue([{ ...NATIVE_NOTIFICATION, ...changes }])

  expect(await loadService().getNotifications()).toMatchObject([expectedFields])
})

it.each([
  [0, null],
  [0xff0088cc | 0, "#0088CC"],
])("reads the colour %d as %s", async (color, expectedColor) => {
  nativeWidgets.getNotificationSender.mockResolvedValue({ appName: "Chat", iconUri: null, color })

  expect((await loadService().getSender("key")).color).toBe(expectedColor)
})
