import { type Asset, launchImageLibrary } from "react-native-image-picker"

import { computePhotoSize } from "@core/wallpaper/photoSize"
import { removeCacheFiles } from "@/services/fileStore/fileRemoval"
import { scaleImage } from "@/services/imageReader/scaleImage"
import { getScreenPixelSize } from "@/utils/getScreenPixelSize"

/** The picker copies each image into the cache twice, and returns the URI of only one copy. */
const PICKER_COPY_PREFIX = "rn_image_picker_lib_temp_"

export async function pickImage(): Promise<string | null> {
  try {
    // The picker's own resizing and HEIC conversion decode the image at full size, so both are off.
    const { assets, didCancel, errorCode, errorMessage } = await launchImageLibrary({
      mediaType: "photo",
      assetRepresentationMode: "current",
    })
    if (didCancel) return null
    if (!assets)
      throw new Error(`The image picker failed with errorCode ${errorCode}: ${errorMessage}`)
    return await scaleToScreen(assets[0])
  } finally {
    await removeCacheFiles(PICKER_COPY_PREFIX)
  }
}

function scaleToScreen({ uri, width = 0, height = 0 }: Asset): Promise<string> {
  if (!uri || width <= 0 || height <= 0) {
    throw new Error(`The image at uri ${uri} cannot be decoded: width ${width}, height ${height}`)
  }
  const screen = getScreenPixelSize()
  // Covering a square keeps the photo sharp in landscape too, and leaves room to zoom in.
  const sideLength = Math.max(screen.width, screen.height)
  const size = computePhotoSize({ width, height }, { width: sideLength, height: sideLength })
  return scaleImage(uri, size)
}
