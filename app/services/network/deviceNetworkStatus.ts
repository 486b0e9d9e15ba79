import NetInfo, { type NetInfoState } from "@react-native-community/netinfo"

import type { NetworkStatus } from "./NetworkStatus"

// Android reports reachability itself. NetInfo's own probe would contact a Google server.
NetInfo.configure({ reachabilityShouldRun: () => false })

export const deviceNetworkStatus: NetworkStatus = {
  // fetch() returns a cached state, which can be stale after time in the background.
  isOnline: async () => isOnline(await NetInfo.refresh()),
  isInternetVerified: async () => isInternetVerified(await NetInfo.refresh()),

  addReconnectListener(listener) {
    let wasOnline = false
    let wasVerified = false
    // NetInfo also calls its listeners on every refresh(), with an unchanged state.
    return NetInfo.addEventListener((state) => {
      const hasReconnected =
        (isOnline(state) && !wasOnline) || (isInternetVerified(state) && !wasVerified)
      wasOnline = isOnline(state)
      wasVerified = isInternetVerified(state)
      if (hasReconnected) listener()
    })
  },
}

function isOnline(state: NetInfoState): boolean {
  return state.isConnected === true
}

function isInternetVerified(state: NetInfoState): boolean {
  return isOnline(state) && state.isInternetReachable === true
}
