import type { Profile, SignedIn } from '@toptan/contract/account';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { keptOnDevice } from '@/lib/device-storage';
import { secretStorage } from '@/lib/secret-storage';
import { wipePrivateData } from '@/lib/server-data';

export const useSession = create<Partial<SignedIn>>()(persist(() => ({}), keptOnDevice('session', 1, secretStorage)));

/** Who is signed in, or `undefined` for a guest. */
export const useMember = (): Profile | undefined => useSession((session) => session.user);

/** Null for a guest. */
export const useMemberId = (): number | null => useMember()?.id ?? null;
export const currentMemberId = (): number | null => useSession.getState().user?.id ?? null;

export async function beginSession({ token, user }: SignedIn): Promise<void> {
  await wipePrivateData();
  useSession.setState({ token, user });
}

/** Takes a newer profile of whoever is signed in. */
export function refreshMember(user: Profile): void {
  if (useSession.getState().user?.id === user.id) useSession.setState({ user });
}

export async function endSession(): Promise<void> {
  useSession.setState({ token: undefined, user: undefined });
  await wipePrivateData();
}
