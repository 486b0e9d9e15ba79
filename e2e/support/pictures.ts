import type { Frame, Page } from "@playwright/test"

const BEACH_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="1040" height="780">
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#8EC8F8"/><stop offset="1" stop-color="#EAF6FE"/></linearGradient>
  <linearGradient id="sea" x2="0" y2="1"><stop stop-color="#1AB4C8"/><stop offset="1" stop-color="#A8F0E4"/></linearGradient>
  <rect width="1040" height="440" fill="url(#sky)"/>
  <circle cx="626" cy="330" r="34" fill="#FFFBE6"/>
  <rect y="440" width="1040" height="170" fill="url(#sea)"/>
  <path d="M0 590Q180 560 360 582T720 578T1040 570V780H0Z" fill="#FFE6B0" stroke="#FFF" stroke-width="12"/>
  <path d="M504 360V456H546Z" fill="#FFF"/>
  <path d="M498 382V456H468Z" fill="#FF6B5E"/>
  <path d="M472 462H540L528 476H484Z" fill="#24415F"/>
</svg>`

/** A sunny photo in landscape format. */
export const BEACH_URI = `data:image/svg+xml;base64,${btoa(BEACH_SVG)}`

export const TEST_PATTERNS = [
  "white",
  "black",
  "midGrey",
  "whiteAboveBlack",
  "blackAboveWhite",
  "whiteBesideBlack",
  "fineNoise",
  "coarseNoise",
] as const

/** Returns the URI of a bitmap that is hard to put text on. It is the same on every run. */
export function createPatternUri(page: Page, pattern: (typeof TEST_PATTERNS)[number]) {
  return page.evaluate((patternName) => {
    const size = 780
    const computeNoise = (seed: number) => 255 * (Math.abs(Math.sin(seed) * 43758.5453) % 1)
    const getChannel = {
      white: () => 255,
      black: () => 0,
      midGrey: () => 128,
      whiteAboveBlack: (_x, y) => (y < size / 2 ? 255 : 0),
      blackAboveWhite: (_x, y) => (y < size / 2 ? 0 : 255),
      whiteBesideBlack: (x) => (x < size / 2 ? 255 : 0),
      fineNoise: (x, y) => computeNoise(x + y * size),
      coarseNoise: (x, y, channel) => computeNoise(((x >> 3) + (y >> 3) * size) * 3 + channel),
    }[patternName]

    const pixels = new Uint8ClampedArray(size * size * 4).map((_, offset) => {
      const [pixelIndex, channel] = [offset >> 2, offset % 4]
      return channel === 3
        ? 255
        : getChannel(pixelIndex % size, Math.floor(pixelIndex / size), channel)
    })
    const canvas = Object.assign(document.createElement("canvas"), { width: size, height: size })
    canvas.getContext("2d").putImageData(new ImageData(pixels, size), 0, 0)
    return canvas.toDataURL()
  }, pattern)
}

/** Imports, measures and sets the picture at `uri`, as the wallpaper picker does. */
export function setPhotoWallpaper(page: Page, uri: string) {
  return page.evaluate(async (imageUrl) => {
    const { photoImportStore, wallpaperStore } = preview.rootStore.appearance
    const draft = await photoImportStore.importUnsplashPhoto({ id: "test", imageUrl }, screen)
    await wallpaperStore.savePhoto({ ...draft, credit: null })
  }, uri)
}

/** Makes the gallery picker return the picture at `uri`. */
export function stubGalleryPhoto(page: Frame | Page, uri: string) {
  return page.evaluate((imageUrl) => {
    const { fileStore, pickers } = preview.services
    pickers.pickImage = () => fileStore.downloadFile(imageUrl, () => undefined)
  }, uri)
}
