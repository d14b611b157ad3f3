import { setImmediate as breathe, setTimeout as sleep } from 'node:timers/promises';
import { DAY } from '@toptan/contract/calendar';
import type { Marketplace } from '../marketplace';
import { followUpCardAttempts } from '../payments/cards';
import { moveShipments } from './moves';
import { eraseFinishedAddresses } from './ownership';
import { cancelUnpaidOrders } from './unpaid';

const PAUSE_MS = 15_000;
const BATCH = 200;
const DELIVERED_AFTER = 14 * DAY;

/** Does one batch of what is due and tells how much that was. Safe to run from several processes at once. */
type Job = (market: Marketplace) => Promise<number>;

/** An order whose card page was opened is left to `followUpCardAttempts`, which asks the bank first. */
const releaseExpired: Job = async (market) => {
  const expired = await market.db
    .selectFrom('stockHolds')
    .leftJoin('cardAttempts', 'cardAttempts.orderId', 'stockHolds.orderId')
    .select('stockHolds.orderId as id')
    .where('expiresAt', '<=', market.now())
    .where('cardAttempts.orderId', 'is', null)
    .limit(BATCH)
    .execute();
  return (await cancelUnpaidOrders(market, expired, 'expiry')).length;
};

const deliverOverdue: Job = async ({ db, now }) => {
  const overdue = await db
    .selectFrom('shipments')
    .select('id')
    .where('shippedAt', '<=', now() - DELIVERED_AFTER)
    .where('deliveredAt', 'is', null)
    .limit(BATCH)
    .execute();
  if (overdue.length === 0) return 0;
  return (await moveShipments(db, 'deliver', { ids: overdue.map(({ id }) => id) }, now())).length;
};

const eraseAddresses: Job = ({ db }) => eraseFinishedAddresses(db).then(() => 0);

const JOBS = { releaseExpired, followUpCardAttempts, deliverOverdue, eraseAddresses };

async function finish(job: Job, market: Marketplace, stop?: AbortSignal): Promise<void> {
  // SQLite answers without leaving the event loop's turn, so requests get theirs between batches.
  while (!stop?.aborted && (await job(market)) > 0) await breathe();
}

/** Does everything that is due now. */
export async function runTimedWork(market: Marketplace): Promise<void> {
  for (const job of Object.values(JOBS)) await finish(job, market);
}

/** Starts the work that runs by the clock. The returned function stops it and waits for a run under way. */
export function startTimedWork(market: Marketplace): () => Promise<void> {
  const stopper = new AbortController();
  const { signal } = stopper;
  // Each job has its own loop, so that a slow bank holds up no other.
  const loops = Object.entries(JOBS).map(async ([name, job]) => {
    while (!signal.aborted) {
      await finish(job, market, signal).catch((error: Error) => {
        market.log.error({ job: name, stack: error.stack }, 'timed work failed');
      });
      await sleep(PAUSE_MS, undefined, { signal }).catch(() => undefined);
    }
  });
  return async () => {
    stopper.abort();
    await Promise.all(loops);
  };
}
