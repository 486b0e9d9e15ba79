import type { MusicSession } from "@core/widgets/music"
import NativeWidgets, { type NativeMediaSession } from "@specs/NativeWidgets"

import { addSourceListener } from "../widgetSource/deviceWidgetSource"
import type { Music } from "./Music"

// The constants of android.media.session.PlaybackState.
const STATE_NONE = 0
const STATE_STOPPED = 1
const STATE_PAUSED = 2
const STATE_ERROR = 7
const ACTION_SKIP_TO_PREVIOUS = 0x10
const ACTION_SKIP_TO_NEXT = 0x20

export const deviceMusic: Music = {
  getSessions: async () => (await NativeWidgets.getMediaSessions()).map(parseSession),
  sendCommand: (sessionId, command) => NativeWidgets.sendMediaCommand(sessionId, command),
  addChangeListener: (listener) => addSourceListener("music", listener),
}

function parseSession({ state, actions, ...session }: NativeMediaSession): MusicSession {
  return {
    ...session,
    playback: parsePlayback(state),
    canSkipToPrevious: (actions & ACTION_SKIP_TO_PREVIOUS) !== 0,
    canSkipToNext: (actions & ACTION_SKIP_TO_NEXT) !== 0,
  }
}

/** Buffering, seeking and skipping count as playing, so the card stays between tracks. */
function parsePlayback(state: number): MusicSession["playback"] {
  if ([STATE_NONE, STATE_STOPPED, STATE_ERROR].includes(state)) return "stopped"
  return state === STATE_PAUSED ? "paused" : "playing"
}
