import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { endSession } from '@/stores/session';
import { signInAs } from './app';

export const press = async (name, role = 'button') => userEvent.press(await screen.findByRole(role, { name }));
export const heading = (name) => screen.findByRole('heading', { name });
// A section's title may bear the label too, before its field.
export const type = async (label, text) => fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);
export const go = (address) => act(() => router.navigate(address));
export const signOut = () => act(endSession);

/** Gives the member a new session, as after a 401 or a sign-out. */
export async function signInAgain(server, member) {
  const token = await globalThis.serverHelpers.openSession(server.db, member.id, Date.now());
  const again = { ...member, token, ...server.as(token) };
  await act(() => signInAs(again));
  return again;
}
