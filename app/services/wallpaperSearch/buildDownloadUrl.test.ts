import { buildDownloadUrl } from "./buildDownloadUrl"

const IMAGE_URL = "https://images.unsplash.com/photo-1?fit=max&fm=jpg&ixid=M3w%2Bx==&w=1080"
const SCREEN = { width: 1080, height: 2400 }

it.each([SCREEN, { width: 2400, height: 1080 }])(
  "requests the portrait height of the screen %j",
  (screen) => {
    const photo = { imageUrl: IMAGE_URL, size: { width: 4000, height: 6000 } }

    expect(buildDownloadUrl(photo, screen)).toBe(
      "https://images.unsplash.com/photo-1?fm=jpg&ixid=M3w%2Bx==&fit=max&w=1600&h=2400"
    )
  }
)

it.each([{ width: 12_000, height: 3000 }, null])(
  "keeps a photo of size %j within 32 MB of decoded pixels",
  (size) => {
    const { searchParams } = new URL(buildDownloadUrl({ imageUrl: IMAGE_URL, size }, SCREEN))

    expect(searchParams.get("w") * searchParams.get("h") * 4).toBeLessThanOrEqual(32_000_000)
  }
)

it("leaves a URL without parameters unchanged", () => {
  const imageUrl = "https://images.example.com/photo.jpg"

  expect(buildDownloadUrl({ imageUrl, size: null }, SCREEN)).toBe(imageUrl)
})
