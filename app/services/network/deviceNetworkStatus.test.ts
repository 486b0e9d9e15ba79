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

it("reports a connected network again when its internet access is verified", () => {
  const listener = jest.fn()
  deviceNetworkStatus.addReconnectListener(listener)
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall

  for (const isInternetReachable of [false, true, true]) {
    emitState({ isConnected: true, isInternetReachable })
  }

  expect(listener).toHaveBeenCalledTimes(2)
})

it.each([
  ["isOnline", true],
  ["isInternetVerified", false],
] as const)("on a VPN without reported internet access, %s is %s", async (methodName, expected) => {
  jest.mocked(NetInfo.refresh).mockResolvedValue({ isConnected: true, isInternetReachable: false })

  expect(await deviceNetworkStatus[methodName]()).toBe(expected)
})
