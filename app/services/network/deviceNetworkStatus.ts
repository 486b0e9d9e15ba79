import NetInfo, { type NetInfoState } from "@react-native-community/netinfo"

import type { NetworkStatus } from "./NetworkStatus"

// Android reports reachability itself. NetInfo's own probe would contact a Google server.
NetInfo.configure({ reachabilityShouldRun: () => false })

export const deviceNetworkStatus: NetworkStatus = {
  // fetch() returns a cached state, which can be stale after time in the background.
  isOnline: async () => isOnlineState(await NetInfo.refresh()),

  addReconnectListener(listener) {
    let wasOnline = false
    // NetInfo also calls its listeners on every refresh(), with an unchanged state.
    return NetInfo.addEventListener((state) => {
      const hasReconnected = isOnlineState(state) && !wasOnline
      wasOnline = isOnlineState(state)
      if (hasReconnected) listener()
    })
  },
}

function isOnlineState(state: NetInfoState): boolean {
  return state.isConnected === true && state.isInternetReachable !== false
}
