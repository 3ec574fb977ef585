import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../network';

export function createNetworkMonitor(): NetworkMonitor {
  // The library's reachability check polls a Google host; the app probes its own server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: listener =>
      // `isConnected` is null while the state is unknown.
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
