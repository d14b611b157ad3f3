import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { profileRoute } from '@toptan/contract/account';
import { searchRoute } from '@toptan/contract/search';
import { callRoute } from '@/api/client';
import { privateKey } from '@/lib/query-keys';
import { serverData } from '@/lib/server-data';
import { chooseLanguage } from '@/stores/language';
import { useSession } from '@/stores/session';
import { addMember, currentAddress, openApp, setAirplaneMode, signInAs, withMarketplace } from './support/app';
import { device } from './support/device';

const server = withMarketplace();
const everythingStored = () => JSON.stringify([...device.storage, ...device.keychain]);

test("the app speaks the phone's language until another is chosen", async () => {
  device.language = 'tr';
  openApp();
  await userEvent.press(await screen.findByRole('tab', { name: 'Siparişler' }));
  expect(currentAddress()).toBe('/orders');

  act(() => chooseLanguage('en'));
  expect(await screen.findByRole('tab', { name: 'Orders' })).toBeSelected();
});

test('a revoked token ends the session, wipes private data and leads to Account', async () => {
  const member = await addMember(server);
  await signInAs(member);
  openApp();
  await screen.findByRole('tab', { name: 'Home' });
  await serverData.fetchQuery({ queryKey: privateKey('whoami'), queryFn: () => callRoute(profileRoute) });
  await waitFor(() => expect([...device.storage.values()].join()).toContain(member.email));
  expect([...device.storage.values()].join()).not.toContain(member.token);

  await member.post('/auth/logout');
  await expect(callRoute(profileRoute)).rejects.toMatchObject({ refusal: { code: 'SIGN_IN_REQUIRED' } });

  await waitFor(() => expect(currentAddress()).toBe('/account'));
  await waitFor(() => expect(everythingStored()).not.toContain(member.email));
  expect(everythingStored()).not.toContain(member.token);
  expect(serverData.getQueryData(privateKey('whoami'))).toBeUndefined();
});

test('an answer from before the signal was lost leaves the banner up', async () => {
  openApp();
  await screen.findByRole('tab', { name: 'Home' });
  const onItsWay = callRoute(searchRoute);
  setAirplaneMode(server, true);
  await onItsWay;
  expect(onlineManager.isOnline()).toBe(false);
});

test('losing the signal shows the banner and signs no one out', async () => {
  const member = await addMember(server);
  await signInAs(member);
  openApp();
  await screen.findByRole('tab', { name: 'Home' });
  setAirplaneMode(server, true);
  await expect(callRoute(profileRoute)).rejects.toMatchObject({ kind: 'offline' });
  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(useSession.getState().token).toBe(member.token);

  setAirplaneMode(server, false);
  await waitFor(() => expect(screen.queryByText('Offline')).not.toBeOnTheScreen());
});
