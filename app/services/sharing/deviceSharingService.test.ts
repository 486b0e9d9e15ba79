import RNFS from "react-native-fs"
import Share from "react-native-share"

import { deviceSharingService } from "./deviceSharingService"

jest.mock("react-native-fs", () => ({
  CachesDirectoryPath: "/cache",
  mkdir: jest.fn(),
  copyFile: jest.fn(),
  unlink: jest.fn(),
}))
jest.mock("react-native-share", () => ({ open: jest.fn() }))

async function sharePhotos(photoCount) {
  const photos = Array.from({ length: photoCount }, (_, index) => ({
    path: `/files/photos/${index}.jpeg`,
    name: `photo-${index}.jpg`,
  }))
  await deviceSharingService.shareContent({ subject: "Subject", message: "Message", photos })
  return Share.open.mock.lastCall[0]
}

it("shares a copy in the directory that the file provider serves", async () => {
  const { url } = await sharePhotos(1)

  expect(url).toMatch(/^file:\/\/\/cache\/shared\/[\w-]+\/photo-0\.jpg$/)
  expect(RNFS.copyFile).toHaveBeenCalledWith("/files/photos/0.jpeg", url.replace("file://", ""))
})

it("shares several photos together", async () => {
  expect((await sharePhotos(3)).urls).toHaveLength(3)
})

it("shares only the text when there is no photo", async () => {
  expect(await sharePhotos(0)).toEqual({
    subject: "Subject",
    message: "Message",
    failOnCancel: false,
  })
})

it("uses a new URI for each share", async () => {
  const firstOptions = await sharePhotos(1)

  const secondOptions = await sharePhotos(1)

  expect(secondOptions.url).not.toBe(firstOptions.url)
})

it("removes the directory of copies", async () => {
  await deviceSharingService.removeSharedCopies()

  expect(RNFS.unlink).toHaveBeenCalledWith("/cache/shared")
})
