import { TurboModuleRegistry } from "react-native"

const nativeWidgets = { getMediaSessions: jest.fn() }

function loadService() {
  // The spec looks its native module up when it is first loaded.
  jest.spyOn(TurboModuleRegistry, "getEnforcing").mockReturnValue(nativeWidgets)
  return jest.requireActual("./deviceMusic").deviceMusic
}

it.each([
  ["STATE_NONE", { state: 0 }, { playback: "stopped" }],
  ["STATE_STOPPED", { state: 1 }, { playback: "stopped" }],
  ["STATE_PAUSED", { state: 2 }, { playback: "paused" }],
  ["STATE_PLAYING", { state: 3 }, { playback: "playing" }],
  ["STATE_BUFFERING", { state: 6 }, { playback: "playing" }],
  ["STATE_ERROR", { state: 7 }, { playback: "stopped" }],
  ["ACTION_SKIP_TO_PREVIOUS", { actions: 16 }, { canSkipToPrevious: true, canSkipToNext: false }],
  ["ACTION_SKIP_TO_NEXT", { actions: 32 }, { canSkipToPrevious: false, canSkipToNext: true }],
])("reads %s", async (_name, changes, expectedFields) => {
  nativeWidgets.getMediaSessions.mockResolvedValue([{ state: 3, actions: 0, ...changes }])

  expect(await loadService().getSessions()).toMatchObject([expectedFields])
})
