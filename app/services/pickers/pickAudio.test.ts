import { keepLocalCopy, pick } from "@react-native-documents/picker"
import RNFS from "react-native-fs"

import { pickAudio } from "./pickAudio"

jest.mock(
  "react-native-fs",
  () => jest.requireActual("../fileStore/__fixtures__/memoryFileSystem").memoryFileSystem
)
jest.mock("@react-native-documents/picker", () => ({
  errorCodes: { OPERATION_CANCELED: "OPERATION_CANCELED" },
  types: { audio: "audio/*" },
  isErrorWithCode: (error) => "code" in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}))

function setPickedDocument(overrides) {
  pick.mockResolvedValue([
    { uri: "content://media/42", name: "Bell.ogg", size: 5_000, ...overrides },
  ])
}

beforeEach(() => {
  RNFS.fileSizes.clear()
  setPickedDocument()
  keepLocalCopy.mockImplementation(async ({ files: [{ fileName }] }) => {
    RNFS.fileSizes.set(`/cache/copy/${fileName}`, 5_000)
    return [{ status: "success", localUri: `file:///cache/copy/${encodeURIComponent(fileName)}` }]
  })
})

it("describes the document without copying it", async () => {
  const audio = await pickAudio()

  expect(audio).toMatchObject({ name: "Bell.ogg", sizeBytes: 5_000 })
  expect(RNFS.listPaths()).toEqual([])
})

it.each([
  ["AC/DC 100% #1?.MP3", "/cache/copy/audio.mp3"],
  ["着信音 🎵.m4a", "/cache/copy/audio.m4a"],
  ["Voice memo", "/cache/copy/audio"],
])("copies %j to %s", async (name, expectedPath) => {
  setPickedDocument({ name })

  const audio = await pickAudio()

  expect(await audio.copyToCache()).toBe(expectedPath)
})

it("measures a document whose provider omits the size", async () => {
  setPickedDocument({ size: null })

  expect(await pickAudio()).toMatchObject({ sizeBytes: 5_000 })
})

it("removes the copy that it measured", async () => {
  setPickedDocument({ size: null })

  await pickAudio()

  expect(RNFS.listPaths()).toEqual([])
})

it("names a document after its URI when the provider omits the name", async () => {
  setPickedDocument({ name: null })

  expect(await pickAudio()).toMatchObject({ name: "42" })
})

it("rejects a failed copy", async () => {
  keepLocalCopy.mockResolvedValue([{ status: "error", copyError: "No data was copied" }])

  const audio = await pickAudio()

  await expect(audio.copyToCache()).rejects.toThrow("No data was copied")
})

it("resolves with null when the owner cancels", async () => {
  pick.mockRejectedValue({ code: "OPERATION_CANCELED" })

  expect(await pickAudio()).toBeNull()
})

it("rejects with any other picker error", async () => {
  pick.mockRejectedValue({ code: "UNABLE_TO_OPEN_FILE_TYPE" })

  await expect(pickAudio()).rejects.toEqual({ code: "UNABLE_TO_OPEN_FILE_TYPE" })
})
