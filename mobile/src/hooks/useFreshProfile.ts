import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { fetchOwnProfile } from '@/api/endpoints/account';
import { useIsOnline } from '@/hooks/useIsOnline';
import { refreshMember, useSession } from '@/stores/session';

/** Reads the profile again whenever the screen comes into view, since the operator can change a role or a store. */
export function useFreshProfile(): void {
  const token = useSession((session) => session.token);
  const online = useIsOnline();
  useFocusEffect(
    useCallback(() => {
      // On a failure the saved profile stays. The client itself ends a session that was revoked.
      if (token && online) fetchOwnProfile().then(refreshMember, () => undefined);
    }, [token, online]),
  );
}
