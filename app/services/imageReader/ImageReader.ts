import type { Size } from "@core/wallpaper/geometry"

export type ImageSample = {
  /** The size of the whole image in pixels. */
  size: Size
  /** The image stretched to a square, as RGBA bytes row by row. */
  pixels: Uint8Array
}

export interface ImageReader {
  /**
   * Decodes the file at `path` off the JavaScript thread, and resizes it to `sampleSize` pixels a
   * side. Rejects when the file is missing or is not an image.
   */
  sampleImage(path: string, sampleSize: number): Promise<ImageSample>
  /** Resolves with the temporary path of a copy that is scaled down to `size`, in pixels. */
  createScaledCopy(path: string, size: Size): Promise<string>
}
