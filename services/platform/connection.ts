import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/**
 * Calls `listener` when the network comes or goes, and when the app returns to the foreground. These are only hints
 * to try the server: the answer to that call decides whether the device counts as offline.
 */
export function onChanceToSync(server: string, listener: () => void): () => void {
  // Unless it is configured before its first listener, NetInfo polls a Google host.
  NetInfo.configure({
    reachabilityUrl: `${server}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async ({ ok, headers }) => ok && Boolean(headers.get('content-type')?.includes('json')),
    // The phone's own verdict is about the internet, and the server may be in the site office.
    useNativeReachability: false,
    shouldFetchWiFiSSID: false,
  });

  let last: boolean | null = null;
  const stopNetwork = NetInfo.addEventListener(({ isInternetReachable: reachable }) => {
    if (reachable === null) return;
    if (last !== null && reachable !== last) listener();
    last = reachable;
  });
  const foreground = AppState.addEventListener('change', (status) => status === 'active' && listener());

  return () => {
    stopNetwork();
    foreground.remove();
  };
}
