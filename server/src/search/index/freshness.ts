import { setImmediate as yieldToOthers } from 'node:timers/promises';
import type { Marketplace } from '../../marketplace';
import { Thesaurus } from '../query/thesaurus';
import { listSynonyms } from '../synonyms';
import type { ChangeKind } from '../tables';
import { changeLogOf, type Change } from './change-log';
import { readListings, readProductIds, readStoreNames } from './listings';
import { SearchIndex } from './search-index';

const BATCH_SIZE = 500;

/** Catching up between searches too keeps an import from piling up work for the next buyer. */
const IDLE_CATCH_UP_MS = 250;

export interface LiveIndex {
  /** The index, holding everything that was committed before the call. */
  current: () => Promise<SearchIndex>;
  close: () => Promise<void>;
}

/** Makes callers share runs of `work`, one at a time. Each gets a run that started after it called. */
function sharedRuns<Result>(work: () => Promise<Result>): () => Promise<Result> {
  let latest: Promise<unknown> = Promise.resolve();
  let waiting: Promise<Result> | undefined;
  const start = (): Promise<Result> => {
    waiting = undefined;
    return work();
  };
  return () => {
    if (!waiting) latest = waiting = latest.then(start, start);
    return waiting;
  };
}

/** Builds the index from the database, and keeps it up to date from the change log. */
export async function openLiveIndex(market: Marketplace): Promise<LiveIndex> {
  const { db } = market;
  const index = new SearchIndex();
  const log = changeLogOf(market);

  async function reloadProducts(ids: number[]): Promise<void> {
    for (let from = 0; from < ids.length; from += BATCH_SIZE) {
      if (from > 0) await yieldToOthers();
      const batch = ids.slice(from, from + BATCH_SIZE);
      const listings = await readListings(db, batch);
      for (const id of batch) index.update(id, listings.get(id));
    }
  }
  async function reloadStoreNames(): Promise<void> {
    index.renameStores(await readStoreNames(db));
  }
  async function reloadSynonyms(): Promise<void> {
    index.thesaurus = new Thesaurus((await listSynonyms(db)).map((group) => group.phrases));
    index.vocabulary.version++;
  }

  async function apply(changes: Change[]): Promise<void> {
    const subjects = (kind: ChangeKind): number[] => changes.filter((c) => c.kind === kind).map((c) => c.subject);
    const stores = subjects('storeStatus');
    const ofStores = stores.length > 0 ? await readProductIds(db, stores) : [];
    await reloadProducts([...new Set([...subjects('product'), ...ofStores])]);
    if (subjects('storeName').length > 0) await reloadStoreNames();
    if (subjects('synonyms').length > 0) await reloadSynonyms();
  }

  // The bookmark comes first: what changes during the build is then read again.
  let bookmark = await log.end();
  await reloadProducts(await readProductIds(db));
  await Promise.all([reloadStoreNames(), reloadSynonyms()]);
  index.prepare();

  const current = sharedRuns(async () => {
    const unseen = await log.since(bookmark);
    if (unseen.changes.length > 0) await apply(unseen.changes);
    bookmark = unseen.bookmark;
    return index;
  });

  let idleRun: Promise<unknown> | undefined;
  const timer = setInterval(() => {
    idleRun ??= current()
      .catch((error: Error) => market.log.debug({ reason: error.message }, 'could not read the change log'))
      .finally(() => (idleRun = undefined));
  }, IDLE_CATCH_UP_MS).unref();

  return {
    current,
    close: async () => {
      clearInterval(timer);
      await idleRun;
    },
  };
}
