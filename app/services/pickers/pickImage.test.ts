import { Dimensions } from "react-native"
import ImageResizer from "@bam.tech/react-native-image-resizer"
import RNFS from "react-native-fs"
import { launchImageLibrary } from "react-native-image-picker"

import { pickImage } from "./pickImage"

jest.mock(
  "react-native-fs",
  () => jest.requireActual("../fileStore/__fixtures__/memoryFileSystem").memoryFileSystem
)
jest.mock("react-native-image-picker", () => ({ launchImageLibrary: jest.fn() }))
jest.mock("@bam.tech/react-native-image-resizer", () => ({ createResizedImage: jest.fn() }))

const PICKED_URI = "file:///cache/rn_image_picker_lib_temp_1.jpg"

beforeEach(() => {
  RNFS.fileSizes.clear()
  jest.spyOn(Dimensions, "get").mockReturnValue({ width: 360, height: 800, scale: 3 })
  launchImageLibrary.mockImplementation(async () => {
    RNFS.fileSizes.set("/cache/rn_image_picker_lib_temp_1.jpg", 15_000_000)
    RNFS.fileSizes.set("/cache/rn_image_picker_lib_temp_2.jpg", 15_000_000)
    return { assets: [{ uri: PICKED_URI, width: 6120, height: 8160 }] }
  })
  ImageResizer.createResizedImage.mockImplementation(async () => {
    RNFS.fileSizes.set("/cache/resized.JPEG", 900_000)
    return { path: "/cache/resized.JPEG" }
  })
})

it("requests the image with no conversion by the picker", async () => {
  await pickImage()

  expect(launchImageLibrary).toHaveBeenLastCalledWith({
    mediaType: "photo",
    assetRepresentationMode: "current",
  })
})

it("scales the image down to cover the screen's physical pixels in both orientations", async () => {
  await pickImage()

  const resizerArguments = ImageResizer.createResizedImage.mock.lastCall
  expect(resizerArguments.slice(0, 4)).toEqual([PICKED_URI, 2400, 2400, "JPEG"])
  expect(resizerArguments.at(-1)).toEqual({ mode: "cover", onlyScaleDown: true })
})

it("keeps a panorama within 32 MB of decoded pixels", async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: PICKED_URI, width: 16_000, height: 4000 }],
  })

  await pickImage()

  const height = ImageResizer.createResizedImage.mock.lastCall[2]
  expect(height * (4 * height) * 4).toBeLessThanOrEqual(32_000_000)
})

it("leaves only the returned file", async () => {
  const path = await pickImage()

  expect(RNFS.listPaths()).toEqual([path])
})

it("leaves no file when the resizer fails", async () => {
  ImageResizer.createResizedImage.mockRejectedValue(new Error("Unable to resize image"))

  await expect(pickImage()).rejects.toThrow("Unable to resize image")

  expect(RNFS.listPaths()).toEqual([])
})

it("resolves with null when the owner cancels", async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true })

  expect(await pickImage()).toBeNull()
})

it("rejects with the picker's error message", async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: "others", errorMessage: "Activity error" })

  await expect(pickImage()).rejects.toThrow("Activity error")
})

it("rejects an image that cannot be decoded", async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: PICKED_URI, width: -1, height: -1 }] })

  await expect(pickImage()).rejects.toThrow("cannot be decoded")
})
