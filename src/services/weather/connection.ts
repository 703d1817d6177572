import { addEventListener, configure } from '@react-native-community/netinfo';

/** Calls back each time a lost connection returns. */
export function onReconnect(listener: () => void): () => void {
  // Left alone, the library probes a Google address.
  configure({ reachabilityShouldRun: () => false });
  let offline = false;
  return addEventListener(({ isConnected }) => {
    if (offline && isConnected) listener();
    offline = isConnected === null ? offline : !isConnected;
  });
}
