import {env} from '@config/env';
import NetInfo from '@react-native-community/netinfo';
import {create} from 'zustand';
import {onWake} from './wake';

/** Online means that our server answers: a phone out of data still shows a connection. */
export const connectivityStore = create<{online: boolean}>(() => ({online: true}));

export function useOnline(): boolean {
  return connectivityStore(state => state.online);
}

let watching = false;

/** Probes the server now, for a Retry button or a dropped socket. */
export function recheckConnectivity(): void {
  // Until it is configured, NetInfo would probe its own default, a third party's address.
  if (watching) void NetInfo.refresh();
}

/** Keeps the store current until the returned function is called. */
export function watchConnectivity(): () => void {
  watching = true;
  NetInfo.configure({
    reachabilityUrl: `${env.serverUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.status === 200,
    reachabilityShouldRun: () => watching,
    reachabilityShortTimeout: 3_000,
    useNativeReachability: false,
  });
  const stopListening = NetInfo.addEventListener(({isConnected, isInternetReachable}) => {
    // Null is "not yet known": the last verdict stands until the probe ends.
    if (isConnected === false) connectivityStore.setState({online: false});
    else if (isConnected && isInternetReachable !== null) {
      connectivityStore.setState({online: isInternetReachable});
    }
  });
  const stopWaking = onWake(recheckConnectivity);
  return () => {
    watching = false;
    stopListening();
    stopWaking();
    // NetInfo drops its probe timer only when it next reads the state.
    void NetInfo.refresh();
  };
}
