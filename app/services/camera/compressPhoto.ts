import ImageResizer from "@bam.tech/react-native-image-resizer"

import { convertPathToUri } from "@/services/fileStore/filePaths"
import { removeFile } from "@/services/fileStore/fileRemoval"

const MAX_PHOTO_BYTES = 1_000_000

/** Tried in order. The last step fits even uncompressed: 560 × 560 × 3 is 940,800 bytes. */
const COMPRESSION_STEPS = [
  { maxEdgePx: 1920, quality: 85 },
  { maxEdgePx: 1280, quality: 70 },
  { maxEdgePx: 560, quality: 70 },
]

/** Resolves with the path of an upright JPEG copy of at most 1,000,000 bytes, without EXIF data. */
export async function compressPhoto(sourcePath: string): Promise<string> {
  // Given a path with no scheme, the resizer silently ignores the EXIF orientation.
  const sourceUri = convertPathToUri(sourcePath)

  for (const { maxEdgePx, quality } of COMPRESSION_STEPS) {
    const { path, size } = await ImageResizer.createResizedImage(
      sourceUri,
      maxEdgePx,
      maxEdgePx,
      "JPEG",
      quality,
      0, // rotation
      null, // outputPath
      false, // keepMeta
      { mode: "contain", onlyScaleDown: true }
    )
    if (size <= MAX_PHOTO_BYTES) return path
    await removeFile(path)
  }
  throw new Error(
    `No compression step reduced sourcePath ${sourcePath} to ${MAX_PHOTO_BYTES} bytes`
  )
}
