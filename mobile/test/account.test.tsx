import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { useSession } from '@/stores/session';
import { addMember, currentAddress, openApp, setAirplaneMode, signInAs, withMarketplace } from './support/app';
import { device } from './support/device';
import { press, type } from './support/user';

const server = withMarketplace();
const keychain = () => [...device.keychain.values()].join();

test('the token is kept in the keychain alone, and signing out revokes it', async () => {
  const account = { name: 'Ayşe Kaya', email: 'ayse@example.com', password: 'uzun-bir-parola' };
  await server.post('/auth/signup', account);
  openApp('/account');
  await press('Sign in');
  await type('E-mail', account.email);
  await type('Password', account.password);
  await press('Sign in');
  const signOut = await screen.findByRole('button', { name: 'Sign out' });

  const { token } = useSession.getState();
  await waitFor(() => expect(keychain()).toContain(token));
  expect([...device.storage.values()].join()).not.toContain(token);

  await userEvent.press(signOut);
  await waitFor(() => expect(keychain()).not.toContain(token));
  await waitFor(async () => expect((await server.as(token).get('/me')).status).toBe(401));
});

test('a 401 on the favourites clears the keychain and returns to Account', async () => {
  const member = await addMember(server);
  await signInAs(member);
  await member.post('/auth/logout');
  openApp('/favourites');
  expect(await screen.findByRole('button', { name: 'Sign up' })).toBeOnTheScreen();
  expect(currentAddress()).toBe('/account');
  await waitFor(() => expect(keychain()).not.toContain(member.token));
});

test('Account shows what the server now knows of the member', async () => {
  const member = await addMember(server);
  await signInAs(member);
  await server.db.updateTable('users').set({ name: 'Ayşe Demir' }).where('id', '=', member.id).execute();
  openApp('/account');
  expect(await screen.findByText('Ayşe Demir')).toBeOnTheScreen();
});

test('signing in needs a connection', async () => {
  openApp('/sign-in');
  await screen.findByLabelText('E-mail');
  setAirplaneMode(server, true);
  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
});
