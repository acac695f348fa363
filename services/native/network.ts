import { addEventListener, configure } from "@react-native-community/netinfo";

import type { NetworkMonitor } from "@/services/device";

export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  // By default NetInfo probes a Google host.
  configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: "GET",
    reachabilityTest: async (response) => response.ok,
  });
  return {
    addListener: (listener) =>
      // Both fields are null while unknown.
      addEventListener((state) => listener(state.isConnected !== false && state.isInternetReachable !== false)),
  };
}
