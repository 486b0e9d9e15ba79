import ImageResizer from "@bam.tech/react-native-image-resizer"
import { Images } from "react-native-nitro-image"

import { deviceImageReader } from "./deviceImageReader"

jest.mock("react-native-nitro-image", () => ({ Images: { loadFromFileAsync: jest.fn() } }))
jest.mock("@bam.tech/react-native-image-resizer", () => ({ createResizedImage: jest.fn() }))

function mockImage(pixelFormat = "RGBA") {
  const image = {
    width: 2400,
    height: 3200,
    dispose: jest.fn(),
    resizeAsync: async (width, height) => ({
      toRawPixelDataAsync: async () => ({
        buffer: new ArrayBuffer(width * height * 4),
        pixelFormat,
      }),
    }),
  }
  Images.loadFromFileAsync.mockResolvedValue(image)
  return image
}

it("returns the image's size with the resized pixels", async () => {
  mockImage()

  expect(await deviceImageReader.sampleImage("/files/photo", 2)).toEqual({
    size: { width: 2400, height: 3200 },
    pixels: new Uint8Array(16),
  })
})

it("rejects pixels in another byte order", async () => {
  mockImage("ABGR")

  await expect(deviceImageReader.sampleImage("/files/photo", 2)).rejects.toThrow("received ABGR")
})

it.each(["RGBA", "ABGR"])("frees the full-size bitmap after reading %s", async (pixelFormat) => {
  const image = mockImage(pixelFormat)

  await Promise.allSettled([deviceImageReader.sampleImage("/files/photo", 2)])

  expect(image.dispose).toHaveBeenCalledTimes(1)
})

it("passes a file URI and the short side of the size to the resizer", async () => {
  ImageResizer.createResizedImage.mockResolvedValue({ path: "/cache/copy" })

  await deviceImageReader.createScaledCopy("/files/photo", { width: 3000, height: 2000 })

  const resizerArguments = ImageResizer.createResizedImage.mock.lastCall
  expect(resizerArguments.slice(0, 3)).toEqual(["file:///files/photo", 2000, 2000])
})
