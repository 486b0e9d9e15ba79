import ImageResizer from "@bam.tech/react-native-image-resizer"
import RNFS from "react-native-fs"

import { TimeoutError } from "@/services/clock/applyTimeout"
import { captureLoggedErrors } from "@test/support/loggedErrors"

import { deviceCamera } from "./deviceCamera"

jest.mock("react-native", () => ({
  TurboModuleRegistry: {
    getEnforcing: () => ({
      getBootCount: () => 1,
      getElapsedMs: () => performance.now(),
      waitFor: (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs)),
    }),
  },
}))
jest.mock(
  "react-native-fs",
  () => jest.requireActual("../fileStore/__fixtures__/memoryFileSystem").memoryFileSystem
)
jest.mock("@bam.tech/react-native-image-resizer", () => ({ createResizedImage: jest.fn() }))
jest.mock("react-native-vision-camera", () => mockLoadLibrary())

jest.useFakeTimers()

const ORIGINAL_PATH = "/cache/VisionCamera_1.jpg"

let session
let output
let orientationManager

const mockLoadLibrary = jest.fn(() => ({
  VisionCamera: {
    createCameraSession: async () => session,
    createPhotoOutput: () => output,
    createOrientationManager: () => orientationManager,
  },
}))

beforeEach(() => {
  jest.clearAllMocks()
  jest.clearAllTimers()
  RNFS.fileSizes.clear()
  session = {
    configure: jest.fn(async () => []),
    addOnStartedListener: (listener) => (session.emitStarted = listener),
    addOnErrorListener: (listener) => (session.emitError = listener),
    start: jest.fn(async () => session.emitStarted()),
    stop: jest.fn(async () => {}),
    dispose: jest.fn(),
  }
  output = {
    capturePhotoToFile: jest.fn(async () => {
      RNFS.fileSizes.set(ORIGINAL_PATH, 3_000_000)
      return { filePath: ORIGINAL_PATH }
    }),
  }
  orientationManager = { startOrientationUpdates: jest.fn(), stopOrientationUpdates: jest.fn() }
  setResizedFileSizes([400_000])
})

function setResizedFileSizes(sizes) {
  ImageResizer.createResizedImage.mockImplementation(async () => {
    const size = sizes.shift()
    const path = `/cache/${size}.JPEG`
    RNFS.fileSizes.set(path, size)
    return { path, size }
  })
}

/** Resolves with the path or the error. */
function startCapture() {
  return deviceCamera.capturePhoto().catch((error) => error)
}

async function runCapture() {
  const outcome = startCapture()
  await jest.runAllTimersAsync()
  return outcome
}

function createPendingPromise() {
  return new Promise(() => {})
}

it("does not load the camera library on import", () => {
  jest.isolateModules(() => jest.requireActual("./deviceCamera"))

  expect(mockLoadLibrary).not.toHaveBeenCalled()
})

it("connects the front camera to only a photo output", async () => {
  await runCapture()

  expect(session.configure).toHaveBeenCalledWith([
    { input: "front", outputs: [{ output, mirrorMode: "off" }], constraints: [] },
  ])
})

it("captures with no flash or shutter sound", async () => {
  await runCapture()

  expect(output.capturePhotoToFile).toHaveBeenCalledWith(
    { flashMode: "off", enableShutterSound: false },
    {}
  )
})

it.each([
  [799, 0],
  [800, 1],
])("%d ms after the camera opens, has captured %d photos", async (elapsedMs, expectedCount) => {
  session.start.mockResolvedValue()
  startCapture()
  await jest.advanceTimersByTimeAsync(2_000)

  session.emitStarted()
  await jest.advanceTimersByTimeAsync(elapsedMs)

  expect(output.capturePhotoToFile).toHaveBeenCalledTimes(expectedCount)
})

it("orients the output like the device", async () => {
  orientationManager.startOrientationUpdates.mockImplementation((listener) => listener("left"))

  await runCapture()

  expect(output.outputOrientation).toBe("left")
})

it("gives the resizer a file URI, from which it reads the EXIF orientation", async () => {
  await runCapture()

  expect(ImageResizer.createResizedImage.mock.lastCall[0]).toBe(`file://${ORIGINAL_PATH}`)
})

it("compresses until the photo is at most 1,000,000 bytes", async () => {
  setResizedFileSizes([1_000_001, 1_000_000])

  expect(await runCapture()).toBe("/cache/1000000.JPEG")
})

it("leaves only the returned file", async () => {
  setResizedFileSizes([2_000_000, 1_200_000, 90_000])

  const path = await runCapture()

  expect(RNFS.listPaths()).toEqual([path])
})

it("disposes of the session after a capture", async () => {
  await runCapture()

  expect(session.dispose).toHaveBeenCalledTimes(1)
})

it("disposes of a session that fails to stop", async () => {
  captureLoggedErrors()
  session.stop.mockRejectedValue(new Error("Stop failed"))

  await runCapture()

  expect(session.dispose).toHaveBeenCalledTimes(1)
})

it("logs a failure to stop the session", async () => {
  const loggedErrors = captureLoggedErrors()
  session.stop.mockRejectedValue(new Error("Stop failed"))

  await runCapture()

  expect(loggedErrors).toEqual([expect.stringContaining("Closing the camera")])
})

it("returns the photo when the date moves forward during the capture", async () => {
  session.configure.mockImplementation(async () => jest.setSystemTime(Date.now() + 60_000))

  expect(await runCapture()).toBe("/cache/400000.JPEG")
})

it("returns the photo when the session hangs while stopping", async () => {
  captureLoggedErrors()
  session.stop.mockImplementation(createPendingPromise)

  expect(await runCapture()).toBe("/cache/400000.JPEG")
})

it("times out 6 seconds after the call, across all steps", async () => {
  session.start.mockImplementation(async () => setTimeout(session.emitStarted, 5_500))

  const outcome = startCapture()
  await jest.advanceTimersByTimeAsync(6_000)

  expect(await outcome).toBeInstanceOf(TimeoutError)
})

it("does not start a session that is configured after the timeout", async () => {
  session.configure.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 7_000)))

  await runCapture()

  expect(session.start).not.toHaveBeenCalled()
})

describe.each([
  [
    "the phone has no front camera",
    () => session.configure.mockRejectedValue(new Error("No camera")),
  ],
  ["the camera never opens", () => session.start.mockResolvedValue()],
  [
    "the camera is disabled",
    () => session.start.mockImplementation(async () => session.emitError(new Error("Disabled"))),
  ],
  [
    "the capture hangs after creating its file",
    () =>
      output.capturePhotoToFile.mockImplementation(() => {
        RNFS.fileSizes.set(ORIGINAL_PATH, 0)
        return createPendingPromise()
      }),
  ],
  [
    "the resizer fails",
    () => ImageResizer.createResizedImage.mockRejectedValue(new Error("ENOSPC")),
  ],
])("when %s", (_description, arrangeFailure) => {
  beforeEach(() => {
    arrangeFailure()
  })

  it("rejects", async () => {
    expect(await runCapture()).toBeInstanceOf(Error)
  })

  it("releases the hardware", async () => {
    await runCapture()

    expect(session.stop).toHaveBeenCalledTimes(1)
    expect(session.dispose).toHaveBeenCalledTimes(1)
    expect(orientationManager.stopOrientationUpdates).toHaveBeenCalledTimes(1)
  })

  it("leaves no file", async () => {
    await runCapture()

    expect(RNFS.listPaths()).toEqual([])
  })
})
