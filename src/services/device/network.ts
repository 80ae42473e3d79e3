import NetInfo from '@react-native-community/netinfo';
import { API_ADDRESS } from './apiAddress';

// Left alone, NetInfo would probe an address of Google's.
NetInfo.configure({
  reachabilityUrl: `${API_ADDRESS}/health`,
  reachabilityMethod: 'GET',
  reachabilityTest: async (response) => response.ok,
});

/** Calls `listener` when a connection returns. It is a hint to try again, never a reason not to try. */
export function onReconnect(listener: () => void): () => void {
  let connected = true;
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected && !connected) listener();
    connected = isConnected !== false;
  });
}
