import Sound from "react-native-sound"

import { deviceSoundPlayer } from "./deviceSoundPlayer"

jest.mock("react-native-sound", () => Object.assign(jest.fn(), { setCategory: jest.fn() }))

/** Like the library's player, it ignores `release()` while it is loading. */
function createPlayer(_source, _basePath, onLoad) {
  return {
    state: "loading",
    finishLoading(error = null) {
      this.state = error ? "failed" : "loaded"
      onLoad(error)
    },
    play(onEnd) {
      this.state = "playing"
      this.finishPlayback = onEnd
    },
    release() {
      if (this.state !== "loading") this.state = "released"
    },
  }
}

function requestSound(source) {
  const result = deviceSoundPlayer.playSound(source)
  return { result, player: Sound.mock.results.at(-1).value }
}

function startSound(source) {
  const { player } = requestSound(source)
  player.finishLoading()
  return player
}

beforeEach(() => {
  jest.clearAllMocks()
  Sound.mockImplementation(createPlayer)
})

it("mixes with other audio on a stream that silent mode mutes", () => {
  requestSound("lock_click")

  expect(Sound.setCategory).toHaveBeenCalledWith("Ambient", true)
})

it.each(["lock_click", "/files/sounds/Ab_1.mp3"])("loads %s with no base path", (source) => {
  requestSound(source)

  expect(Sound).toHaveBeenCalledWith(source, "", expect.any(Function))
})

it("resolves when playback starts", async () => {
  const { player, result } = requestSound("lock_click")

  player.finishLoading()
  await result

  expect(player.state).toBe("playing")
})

it("rejects a source that cannot be decoded", async () => {
  const { player, result } = requestSound("/files/corrupt.mp3")

  player.finishLoading({ what: 1, extra: -2147483648 })

  await expect(result).rejects.toThrow("Cannot load source /files/corrupt.mp3")
})

it("releases the player when playback ends", () => {
  const player = startSound("lock_click")

  player.finishPlayback()

  expect(player.state).toBe("released")
})

it("releases the player on stopSound", () => {
  const player = startSound("lock_click")

  deviceSoundPlayer.stopSound()

  expect(player.state).toBe("released")
})

it("releases the player when another sound is requested", () => {
  const player = startSound("lock_click")

  requestSound("error_buzz")

  expect(player.state).toBe("released")
})

it("does not play a sound that was stopped while loading", async () => {
  const { player, result } = requestSound("lock_click")

  deviceSoundPlayer.stopSound()
  player.finishLoading()
  await result

  expect(player.state).toBe("released")
})

it("keeps the newer sound when an older one loads later", () => {
  const { player: olderPlayer } = requestSound("lock_click")
  const newerPlayer = startSound("error_buzz")

  olderPlayer.finishLoading()

  expect([olderPlayer.state, newerPlayer.state]).toEqual(["released", "playing"])
})
