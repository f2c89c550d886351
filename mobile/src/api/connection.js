import NetInfo from '@react-native-community/netinfo';
import { offlineSet } from '../store/connectionSlice';

const PROBE_MS = 3000;

/**
 * Decides whether the app is offline. The network's own word is only a hint, since a phone can be connected to a
 * network that leads nowhere: what counts is whether calls get through.
 */
export function createConnection({ store, serverUrl, probe, onBack }) {
  let timer;
  let isStopped = false;
  const isOffline = () => store.getState().connection.isOffline;
  const checkReachability = () => probe().catch(() => {});

  function setReachable(isReachable) {
    if (isStopped) return;
    clearTimeout(timer);
    if (!isReachable) timer = setTimeout(checkReachability, PROBE_MS);
    if (isOffline() !== isReachable) return;
    store.dispatch(offlineSet(!isReachable));
    if (isReachable) onBack();
  }

  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/api/health`,
    reachabilityTest: async response => response.ok,
    reachabilityShouldRun: () => false,
  });
  const unsubscribe = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) setReachable(false);
    else if (isOffline()) checkReachability();
  });

  return {
    isOffline,
    setReachable,
    checkReachability,
    stop() {
      isStopped = true;
      clearTimeout(timer);
      unsubscribe();
    },
  };
}
