import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Suggestions } from '@toptan/contract/search';
import { fetchSuggestions } from '@/api/endpoints/search';
import { NOT_SAVED } from '@/lib/server-data';

/** Ways to go on with a text. The last ones stay until the next are in. */
export function useSuggestions(text: string): Suggestions | undefined {
  const enabled = text.trim() !== '';
  const { data } = useQuery({
    ...NOT_SAVED,
    queryKey: ['suggestions', text],
    queryFn: ({ signal }) => fetchSuggestions(text, signal),
    enabled,
    placeholderData: keepPreviousData,
  });
  return enabled ? data : undefined;
}
