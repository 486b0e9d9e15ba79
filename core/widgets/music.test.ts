import { createMusicSession } from "@dev/samples/music"

import { selectMusicSession } from "./music"

const playingSession = createMusicSession(0, { id: "playing" })
const pausedSession = createMusicSession(1, { id: "paused", playback: "paused" })

it("prefers a playing session to a paused one of higher priority", () => {
  expect(selectMusicSession([pausedSession, playingSession])).toBe(playingSession)
})

it("selects the first paused session when none is playing", () => {
  const olderSession = { ...pausedSession, id: "older" }

  expect(selectMusicSession([pausedSession, olderSession])).toBe(pausedSession)
})

it("ignores a stopped session", () => {
  expect(selectMusicSession([createMusicSession(0, { playback: "stopped" })])).toBeNull()
})

it.each(["", " "])("ignores a session whose title is %j", (title) => {
  expect(selectMusicSession([{ ...playingSession, title }, pausedSession])).toBe(pausedSession)
})
