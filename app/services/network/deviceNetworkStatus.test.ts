import NetInfo from "@react-native-community/netinfo"

import { deviceNetworkStatus } from "./deviceNetworkStatus"

jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock")
)

it("reports only the changes from offline to online", () => {
  const listener = jest.fn()
  deviceNetworkStatus.addReconnectListener(listener)
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall

  for (const isConnected of [true, true, false, false, true]) emitState({ isConnected })

  expect(listener).toHaveBeenCalledTimes(2)
})

it("treats a network without internet access as offline", async () => {
  jest.mocked(NetInfo.refresh).mockResolvedValue({ isConnected: true, isInternetReachable: false })

  expect(await deviceNetworkStatus.isOnline()).toBe(false)
})
