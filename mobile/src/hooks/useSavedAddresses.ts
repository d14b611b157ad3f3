import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { SavedAddress } from '@toptan/contract/addresses';
import { fetchSavedAddresses } from '@/api/endpoints/addresses';
import { privateKey } from '@/lib/query-keys';
import { useMember } from '@/stores/session';

export const SAVED_ADDRESSES_KEY = privateKey('addresses');

/** The member's addresses, newest first. A guest's query stays idle, without data. */
export function useSavedAddresses(): UseQueryResult<SavedAddress[]> {
  const member = useMember();
  return useQuery({
    queryKey: SAVED_ADDRESSES_KEY,
    queryFn: ({ signal }) => fetchSavedAddresses(signal),
    enabled: !!member,
  });
}
