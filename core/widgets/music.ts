export type MusicCommand = "play" | "pause" | "previous" | "next"

export type MusicSession = {
  id: string
  playback: "playing" | "paused" | "stopped"
  title: string
  artist: string
  artworkUri: string | null
  canSkipToPrevious: boolean
  canSkipToNext: boolean
}

/**
 * Returns the session that the lock screen controls: the first that is playing, or else the first
 * that is paused. `sessions` is in Android's order of priority. Calls also publish sessions, but
 * without a title.
 */
export function selectMusicSession(sessions: MusicSession[]): MusicSession | null {
  const titledSessions = sessions.filter(({ title }) => title.trim() !== "")
  return (
    titledSessions.find(({ playback }) => playback === "playing") ??
    titledSessions.find(({ playback }) => playback === "paused") ??
    null
  )
}
