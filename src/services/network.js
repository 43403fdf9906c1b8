import NetInfo from '@react-native-community/netinfo';

export function createNetwork(apiUrl) {
  // The default reachability check contacts Google.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 200,
    useNativeReachability: false,
  });

  return {
    /** Calls `listener(isOnline)` with the current state and on each change. */
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        // Both values are null until NetInfo has an answer.
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
