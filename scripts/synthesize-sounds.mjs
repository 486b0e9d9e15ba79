// Writes the sounds that app/config/sounds.ts names. Run: node scripts/synthesize-sounds.mjs
import { mkdirSync, writeFileSync } from "node:fs"
import { join } from "node:path"

const OUTPUT_DIRECTORY = join(import.meta.dirname, "../android/app/src/main/res/raw")
const SAMPLE_RATE_HZ = 48_000
const BYTES_PER_SAMPLE = 2

const TARGET_LOUDNESS_DBFS = -21
const LOUDNESS_WINDOW_MS = 100
/** A phone speaker reproduces little below this frequency. */
const SPEAKER_CUTOFF_HZ = 400

/** Silence at both ends keeps the audio output's start and stop from truncating a sound. */
const LEADING_SILENCE_MS = 15
const TRAILING_SILENCE_MS = 60
const FADE_OUT_MS = 25

// A timbre is a list of partials: [multiple of the fundamental frequency, amplitude].
const SOFT = [
  [1, 1],
  [2, 0.15],
]
const BELL = [
  [1, 1],
  [2, 0.3],
  [3, 0.08],
  [4.2, 0.04],
]
const WOOD = [
  [1, 1],
  [1.58, 0.6],
  [2.31, 0.4],
  [3.9, 0.15],
]
const REED = [
  [1, 0.4],
  [2, 0.8],
  [3, 1],
  [4, 0.6],
  [5, 0.45],
  [6, 0.2],
  [7, 0.1],
]

// A sound is a list of notes. renderNote describes their fields.
const SOUNDS = {
  lock_click: [
    { timbre: WOOD, frequencyHz: 1500, durationMs: 70, attackMs: 1.5, gain: 0.7 },
    { timbre: SOFT, frequencyHz: 940, durationMs: 130, attackMs: 2, startMs: 12 },
  ],
  lock_latch: [
    { timbre: WOOD, frequencyHz: 1250, durationMs: 80, attackMs: 1.5, gain: 0.75 },
    { timbre: WOOD, frequencyHz: 830, durationMs: 170, attackMs: 1.5, startMs: 65 },
  ],
  lock_thud: [{ timbre: WOOD, frequencyHz: 470, endFrequencyHz: 240, durationMs: 280 }],
  unlock_chime: [
    { timbre: BELL, frequencyHz: 784, durationMs: 450, gain: 0.85 },
    { timbre: BELL, frequencyHz: 1175, durationMs: 600, startMs: 95 },
  ],
  unlock_sparkle: [
    { timbre: BELL, frequencyHz: 1047, durationMs: 260 },
    { timbre: BELL, frequencyHz: 1319, durationMs: 280, startMs: 55, gain: 0.9 },
    { timbre: BELL, frequencyHz: 1568, durationMs: 320, startMs: 110, gain: 0.8 },
    { timbre: BELL, frequencyHz: 2093, durationMs: 460, startMs: 165, gain: 0.7 },
  ],
  unlock_bubble: [
    { timbre: SOFT, frequencyHz: 520, endFrequencyHz: 1150, durationMs: 120, decayDb: 26 },
    {
      timbre: SOFT,
      frequencyHz: 740,
      endFrequencyHz: 1750,
      durationMs: 150,
      decayDb: 34,
      startMs: 95,
    },
  ],
  error_knock: [
    { timbre: WOOD, frequencyHz: 540, durationMs: 190, attackMs: 2 },
    { timbre: WOOD, frequencyHz: 500, durationMs: 220, attackMs: 2, startMs: 140 },
  ],
  error_buzz: [
    { timbre: REED, frequencyHz: 196, durationMs: 105, attackMs: 10, decayDb: 4 },
    { timbre: REED, frequencyHz: 185, durationMs: 150, attackMs: 10, decayDb: 8, startMs: 145 },
  ],
  error_drop: [
    { timbre: SOFT, frequencyHz: 740, durationMs: 160, attackMs: 8, decayDb: 22 },
    {
      timbre: SOFT,
      frequencyHz: 554,
      endFrequencyHz: 440,
      durationMs: 300,
      attackMs: 8,
      decayDb: 36,
      startMs: 130,
    },
  ],
}

function countSamples(durationMs) {
  return Math.round((durationMs * SAMPLE_RATE_HZ) / 1000)
}

function convertDecibelsToGain(decibels) {
  return 10 ** (decibels / 20)
}

/** Returns a raised cosine from 0 to 1. Its slope is 0 at both ends, so it causes no click. */
function computeRamp(progress) {
  return (1 - Math.cos(Math.PI * Math.min(progress, 1))) / 2
}

/**
 * Returns the samples of a note. Over `durationMs`, its pitch glides from `frequencyHz` to
 * `endFrequencyHz` and its fundamental decays by `decayDb`. Higher partials decay faster.
 */
function renderNote({
  timbre,
  frequencyHz,
  endFrequencyHz = frequencyHz,
  durationMs,
  attackMs = 4,
  decayDb = 60,
  gain = 1,
}) {
  const samples = new Float64Array(countSamples(durationMs))
  let phase = 0
  for (let index = 0; index < samples.length; index++) {
    const progress = index / samples.length
    const timeMs = progress * durationMs
    const envelope =
      computeRamp(timeMs / attackMs) * computeRamp((durationMs - timeMs) / FADE_OUT_MS)
    for (const [multiple, amplitude] of timbre) {
      const decay = convertDecibelsToGain(-decayDb * progress * Math.sqrt(multiple))
      samples[index] += gain * envelope * amplitude * decay * Math.sin(phase * multiple)
    }
    const currentFrequencyHz = frequencyHz * (endFrequencyHz / frequencyHz) ** progress
    phase += (2 * Math.PI * currentFrequencyHz) / SAMPLE_RATE_HZ
  }
  return samples
}

function mixNotes(notes) {
  const endMs = Math.max(...notes.map(({ startMs = 0, durationMs }) => startMs + durationMs))
  const samples = new Float64Array(countSamples(LEADING_SILENCE_MS + endMs + TRAILING_SILENCE_MS))
  for (const { startMs = 0, ...note } of notes) {
    const offset = countSamples(LEADING_SILENCE_MS + startMs)
    for (const [index, sample] of renderNote(note).entries()) samples[offset + index] += sample
  }
  return samples
}

/** Applies a first-order high-pass filter at SPEAKER_CUTOFF_HZ. */
function applySpeakerFilter(samples) {
  const coefficient = 1 / (1 + (2 * Math.PI * SPEAKER_CUTOFF_HZ) / SAMPLE_RATE_HZ)
  const output = new Float64Array(samples.length)
  for (let index = 1; index < samples.length; index++) {
    output[index] = coefficient * (output[index - 1] + samples[index] - samples[index - 1])
  }
  return output
}

/** Returns the highest RMS amplitude over any window of LOUDNESS_WINDOW_MS. */
function measureLoudness(samples) {
  const windowLength = countSamples(LOUDNESS_WINDOW_MS)
  let energy = 0
  let maxEnergy = 0
  for (let index = 0; index < samples.length; index++) {
    energy += samples[index] ** 2
    if (index >= windowLength) energy -= samples[index - windowLength] ** 2
    maxEnergy = Math.max(maxEnergy, energy)
  }
  return Math.sqrt(maxEnergy / windowLength)
}

function normalizeLoudness(samples) {
  const loudness = measureLoudness(applySpeakerFilter(samples))
  const gain = convertDecibelsToGain(TARGET_LOUDNESS_DBFS) / loudness
  return samples.map((sample) => sample * gain)
}

/** Encodes mono 16-bit PCM. A sample outside -1 to 1 throws a RangeError instead of clipping. */
function encodeWav(samples) {
  const data = Buffer.alloc(samples.length * BYTES_PER_SAMPLE)
  for (const [index, sample] of samples.entries()) {
    data.writeInt16LE(Math.round(sample * 32_767), index * BYTES_PER_SAMPLE)
  }

  const header = Buffer.alloc(44)
  header.write("RIFF", 0)
  header.writeUInt32LE(36 + data.length, 4) // size of the rest of the file
  header.write("WAVEfmt ", 8)
  header.writeUInt32LE(16, 16) // size of the format chunk
  header.writeUInt16LE(1, 20) // format: PCM
  header.writeUInt16LE(1, 22) // channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24)
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28) // byte rate
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32) // block alignment
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34) // bit depth
  header.write("data", 36)
  header.writeUInt32LE(data.length, 40)
  return Buffer.concat([header, data])
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true })
for (const [name, notes] of Object.entries(SOUNDS)) {
  const samples = normalizeLoudness(mixNotes(notes))
  writeFileSync(join(OUTPUT_DIRECTORY, `${name}.wav`), encodeWav(samples))
}
