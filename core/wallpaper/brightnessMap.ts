import { z } from "zod"

import { decodeGamma, encodeGamma, LUMINANCE_WEIGHTS } from "../color/color"
import { clampValue } from "../math/math"
import { type Brightness, mergeBrightness } from "./brightness"
import { type Rect } from "./geometry"

/** A picture is measured after it has been resized to a square with this many pixels a side. */
export const SAMPLE_SIZE = 128

const COLUMN_COUNT = 16
const ROW_COUNT = 32
const CELL_COUNT = COLUMN_COUNT * ROW_COUNT

const CELL_WIDTH = SAMPLE_SIZE / COLUMN_COUNT
const CELL_HEIGHT = SAMPLE_SIZE / ROW_COUNT
const BYTES_PER_PIXEL = 4

/** A sample averages a few pixels, so a busy cell's range is widened by this share on each side. */
const SPREAD_MARGIN = 0.3

const LINEAR_CHANNELS = Array.from({ length: 256 }, (_, channel) => decodeGamma(channel))

const CellLevelsSchema = z.array(z.number().min(0).max(255)).length(CELL_COUNT)

/** `min` and `max` of Brightness for each cell of a grid over a picture, row by row. */
export const BrightnessMapSchema = z.object({ min: CellLevelsSchema, max: CellLevelsSchema })
type BrightnessMap = z.infer<typeof BrightnessMapSchema>

/** `pixels` holds SAMPLE_SIZE rows of SAMPLE_SIZE pixels, as RGBA bytes. */
export function computeBrightnessMap(pixels: Uint8Array): BrightnessMap {
  const expectedLength = SAMPLE_SIZE * SAMPLE_SIZE * BYTES_PER_PIXEL
  if (pixels.length !== expectedLength) {
    throw new RangeError(`pixels.length must be ${expectedLength}, received ${pixels.length}`)
  }
  const cells = Array.from({ length: CELL_COUNT }, (_, index) =>
    measureCell(pixels, index % COLUMN_COUNT, Math.floor(index / COLUMN_COUNT))
  )
  return { min: cells.map((cell) => cell.min), max: cells.map((cell) => cell.max) }
}

/** Returns the brightness of the cells that `area`, in fractions of the picture, touches. */
export function getMapBrightness(map: BrightnessMap, area: Rect): Brightness {
  const columns = listCellIndices(area.left, area.width, COLUMN_COUNT)
  const cells = listCellIndices(area.top, area.height, ROW_COUNT).flatMap((row) =>
    columns.map((column) => {
      const min = map.min[row * COLUMN_COUNT + column]
      const max = map.max[row * COLUMN_COUNT + column]
      return { min, max, mean: (min + max) / 2 }
    })
  )
  return mergeBrightness(cells)
}

function measureCell(pixels: Uint8Array, column: number, row: number): Omit<Brightness, "mean"> {
  const { red: redWeight, green: greenWeight, blue: blueWeight } = LUMINANCE_WEIGHTS
  let minLuma = 255
  let maxLuma = 0
  let maxLuminance = 0
  for (let y = row * CELL_HEIGHT; y < (row + 1) * CELL_HEIGHT; y++) {
    for (let x = column * CELL_WIDTH; x < (column + 1) * CELL_WIDTH; x++) {
      const offset = (y * SAMPLE_SIZE + x) * BYTES_PER_PIXEL
      const red = pixels[offset]
      const green = pixels[offset + 1]
      const blue = pixels[offset + 2]
      const luma = redWeight * red + greenWeight * green + blueWeight * blue
      const luminance =
        redWeight * LINEAR_CHANNELS[red] +
        greenWeight * LINEAR_CHANNELS[green] +
        blueWeight * LINEAR_CHANNELS[blue]
      if (luma < minLuma) minLuma = luma
      if (luma > maxLuma) maxLuma = luma
      if (luminance > maxLuminance) maxLuminance = luminance
    }
  }
  const margin = SPREAD_MARGIN * (maxLuma - minLuma)
  return {
    min: Math.round(Math.max(minLuma - margin, 0)),
    max: Math.round(Math.min(encodeGamma(maxLuminance) + margin, 255)),
  }
}

/** Returns at least one index, also for a span outside 0 to 1. */
function listCellIndices(start: number, length: number, cellCount: number): number[] {
  const firstIndex = clampValue(Math.floor(start * cellCount), 0, cellCount - 1)
  const lastIndex = clampValue(
    Math.ceil((start + length) * cellCount) - 1,
    firstIndex,
    cellCount - 1
  )
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => firstIndex + offset)
}
