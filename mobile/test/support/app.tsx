import { act, render } from '@testing-library/react-native';
import { profile } from '@toptan/contract/account';
import { ExpoRoot } from 'expo-router';
import { store } from 'expo-router/build/global-state/router-store';
import { getMockContext } from 'expo-router/testing-library';
import { serverData } from '@/lib/server-data';
import { beginSession } from '@/stores/session';
import { device } from './device';

const { startMarketplace, seed } = globalThis.serverHelpers;

export const { addStore, addProduct, addMember } = seed;

// An unused query's clean-up timer would keep Jest running.
serverData.setDefaultOptions({
  queries: { ...serverData.getDefaultOptions().queries, gcTime: Infinity },
  mutations: { ...serverData.getDefaultOptions().mutations, gcTime: Infinity },
});

/** One real `toptan serve` for the file's tests. The returned object is filled in before the first of them. */
export function withMarketplace(settings = {}) {
  const server = {};
  beforeAll(async () => void Object.assign(server, await startMarketplace(settings)));
  beforeEach(() => void (device.serverUrl = server.origin));
  afterAll(() => server.close());
  return server;
}

/** Starts the whole app at an address. */
export function openApp(address = '/') {
  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
  return render(<ExpoRoot context={getMockContext('./app')} location={address} />);
}

export const currentAddress = () => store.getRouteInfo().pathnameWithParams;

/** Signs in a member that `addMember` made. */
export async function signInAs(member) {
  await beginSession({ token: member.token, user: profile.parse((await member.get('/me')).body) });
}

/** In airplane mode, requests go to a loopback port where nothing listens. */
export function setAirplaneMode(server, on) {
  device.serverUrl = on ? 'http://127.0.0.1:1' : server.origin;
  act(() => device.networkListeners.forEach((listener) => listener({ isConnected: !on, isInternetReachable: !on })));
}
