import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { SavedAddress } from '@toptan/contract/addresses';
import { fetchSavedAddresses } from '@/api/endpoints/addresses';
import { addressesKey } from '@/lib/query-keys';
import { useMember } from '@/stores/session';

/** The member's addresses, newest first. A guest's query stays idle, without data. */
export function useSavedAddresses(): UseQueryResult<SavedAddress[]> {
  const member = useMember();
  return useQuery({
    queryKey: addressesKey(),
    queryFn: ({ signal }) => fetchSavedAddresses(signal),
    enabled: !!member,
  });
}
