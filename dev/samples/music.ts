import type { MusicSession } from "@core/widgets/music"

import { createSvgUri } from "./pictures"

const TRACKS = [
  { title: "Night Ferry", artist: "The Lanterns", artworkUri: createArtworkUri(20) },
  {
    title: "Variations on a Slow Tide, Op. 12: III. Andante",
    artist: "Harbour Street Chamber Orchestra",
    artworkUri: createArtworkUri(290),
  },
  { title: "Voice memo 14", artist: "", artworkUri: null },
]

export const SAMPLE_TRACK_COUNT = TRACKS.length

export function createMusicSession(
  trackIndex: number,
  changes: Partial<MusicSession> = {}
): MusicSession {
  return {
    ...TRACKS[trackIndex],
    id: "example.player",
    playback: "playing",
    canSkipToPrevious: true,
    canSkipToNext: trackIndex < SAMPLE_TRACK_COUNT - 1,
    ...changes,
  }
}

function createArtworkUri(hue: number): string {
  return createSvgUri(
    "0 0 100 100",
    `<linearGradient id="sky" x2="0" y2="1">
       <stop stop-color="hsl(${hue - 110} 70% 55%)"/><stop offset="0.7" stop-color="hsl(${hue} 95% 70%)"/>
     </linearGradient>
     <rect width="100" height="100" fill="url(#sky)"/>
     <circle cx="50" cy="64" r="22" fill="white" opacity="0.9"/>
     <rect y="68" width="100" height="32" fill="hsl(${hue - 120} 55% 26%)"/>`
  )
}
