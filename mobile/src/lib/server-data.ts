import { experimental_createQueryPersister, type PersistedQuery } from '@tanstack/query-persist-client-core';
import { QueryClient } from '@tanstack/react-query';
import { DAY, MINUTE } from '@toptan/contract/calendar';
import { refusalIn } from '@/api/failure';
import { firstPages, isLongList } from './long-lists';
import { PRIVATE_SCOPE, privateKey } from './query-keys';
import { savedAnswers } from './saved-answers';

/** Raise it when an answer changes shape, and saved answers of the old shape are ignored. */
const FORMAT_VERSION = '1';

function serialize(saved: PersistedQuery): string {
  const { data } = saved.state;
  return JSON.stringify({ ...saved, state: { ...saved.state, data: isLongList(data) ? firstPages(data) : data } });
}

const persister = experimental_createQueryPersister({
  storage: savedAnswers,
  prefix: 'query',
  buster: FORMAT_VERSION,
  maxAge: 30 * DAY,
  refetchOnRestore: 'always',
  serialize,
});

export const serverData = new QueryClient({
  defaultOptions: {
    // Requests are tried even when the phone seems offline: only trying tells for sure. The client does the retrying.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: false,
      staleTime: MINUTE / 2,
      persister: persister.persisterFn,
    },
    mutations: { networkMode: 'always' },
  },
});

/** Spread into a query's options to keep its answers off the phone's storage. */
export const NOT_SAVED = { persister: undefined };

serverData.getQueryCache().subscribe((event) => {
  if (event.type !== 'updated' || !event.query.options.persister) return;
  const { action, query } = event;
  if (action.type === 'success' && action.manual) void persister.persistQuery(query);
  if (action.type === 'error' && refusalIn(action.error, 'NOT_FOUND')) {
    void savedAnswers.removeItem(`query-${query.queryHash}`);
  }
});

export async function wipePrivateData(): Promise<void> {
  serverData.removeQueries({ queryKey: privateKey() });
  // An answer that has just arrived is saved on the next tick, and must not outlive the wipe.
  await new Promise((resume) => setTimeout(resume));
  await savedAnswers.removeScope(PRIVATE_SCOPE);
}
