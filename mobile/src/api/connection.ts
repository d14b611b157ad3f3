import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { AppState } from 'react-native';
import { serverOrigin } from './origin';

const PROBE_EVERY = 3000;
const PROBE_TIMEOUT = 8000;

/** Keeps TanStack Query's online and focus state true to the phone. Online means that our server answers. */
export function watchConnection(): () => void {
  const healthUrl = `${serverOrigin()}/api/health`;
  let probing = false;

  async function probe(): Promise<void> {
    if (probing || !focusManager.isFocused()) return;
    probing = true;
    const answer = await axios.get(healthUrl, { timeout: PROBE_TIMEOUT, validateStatus: null }).catch(() => undefined);
    probing = false;
    onlineManager.setOnline(answer !== undefined);
  }

  NetInfo.configure({ reachabilityUrl: healthUrl, reachabilityTest: () => Promise.resolve(true) });
  const stopNetInfo = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    if (isConnected === false) onlineManager.setOnline(false);
    else if (isInternetReachable === false || !onlineManager.isOnline()) void probe();
  });
  const timer = setInterval(() => !onlineManager.isOnline() && void probe(), PROBE_EVERY);
  const appState = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));

  return () => {
    stopNetInfo();
    clearInterval(timer);
    appState.remove();
  };
}
