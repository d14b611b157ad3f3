import { dayOf } from '@toptan/contract/calendar';
import type { Kurus } from '@toptan/contract/money';
import { sumOf } from '@toptan/contract/shares';
import { sql } from 'kysely';
import type { Db } from '../../db/connect';
import type { Marketplace } from '../../marketplace';

/** Keeps a payout's transaction short. A store with more gets several payouts. */
const MAX_SHIPMENTS_PER_PAYOUT = 2000;

const isPayable = sql<boolean>`("deliveredAt" is not null and "payoutId" is null and held = 0 and "refundedAt" is null)`;
const isOwedBack = sql<boolean>`("refundedAt" is not null and "payoutId" is not null and "clawbackPayoutId" is null)`;

/** What a store's next payout would be. It is below zero while refunds outweigh deliveries. */
export interface Balance {
  storeId: number;
  store: string;
  net: Kurus;
}

export async function readBalances(db: Db): Promise<Balance[]> {
  const netOf = sql<number>`coalesce(sum(gross - commission), 0)`.as('net');
  const own = db.selectFrom('shipments').select(netOf).whereRef('storeId', '=', sql.ref('stores.id'));
  const rows = await db
    .selectFrom('stores')
    .select([
      'id as storeId',
      'name as store',
      sql<number>`${own.where(isPayable)} - ${own.where(isOwedBack)}`.as('net'),
    ])
    .orderBy('nameKey')
    .execute();
  return rows.filter(({ net }) => net !== 0);
}

/** Undoes a payout's transaction. */
class NothingToPay extends Error {}

/** Shipments are claimed by a conditional update, so each is in one payout however many commands run at once. */
async function fillPayout(trx: Db, storeId: number, deliveredBefore: number, createdAt: number): Promise<number> {
  const { id } = await trx
    .insertInto('payouts')
    .values({ storeId, createdAt, periodStart: '', periodEnd: '', gross: 0, commission: 0, refunds: 0, net: 0 })
    .returning('id')
    .executeTakeFirstOrThrow();
  const due = trx
    .selectFrom('shipments')
    .select('id')
    .where('storeId', '=', storeId)
    .where(isPayable)
    .where('deliveredAt', '<', deliveredBefore)
    .orderBy('id')
    .limit(MAX_SHIPMENTS_PER_PAYOUT);
  const sales = await trx
    .updateTable('shipments')
    .set({ payoutId: id })
    .where('id', 'in', due)
    .where(isPayable)
    .returning(['gross', 'commission', 'deliveredAt'])
    .$narrowType<{ deliveredAt: number }>()
    .execute();
  if (sales.length === 0) throw new NothingToPay();
  const takenBack = await trx
    .updateTable('shipments')
    .set({ clawbackPayoutId: id })
    .where('storeId', '=', storeId)
    .where(isOwedBack)
    .returning(['gross', 'commission'])
    .execute();

  const gross = sumOf(sales, (sale) => sale.gross);
  const commission = sumOf(sales, (sale) => sale.commission);
  const refunds = sumOf(takenBack, (sale) => sale.gross - sale.commission);
  const net = gross - commission - refunds;
  if (net < 0) throw new NothingToPay();
  const times = sales.map((sale) => sale.deliveredAt);
  const period = { periodStart: dayOf(Math.min(...times)), periodEnd: dayOf(Math.max(...times)) };
  await trx
    .updateTable('payouts')
    .set({ ...period, gross, commission, refunds, net })
    .where('id', '=', id)
    .execute();
  return id;
}

export interface PayoutScope {
  storeId?: number;
  deliveredBefore?: number;
}

/**
 * Schedules what each store has earned, and returns the new payouts' ids.
 * A store whose refunds outweigh its deliveries gets none: both wait for the next run.
 */
export async function generatePayouts({ db, now }: Marketplace, scope: PayoutScope = {}): Promise<number[]> {
  const { deliveredBefore = Number.MAX_SAFE_INTEGER } = scope;
  const earners = db.selectFrom('shipments').select('storeId').distinct().where(isPayable).orderBy('storeId');
  const stores = scope.storeId === undefined ? await earners.execute() : [{ storeId: scope.storeId }];
  const ids = [];
  for (const { storeId } of stores) {
    try {
      for (;;) ids.push(await db.transaction().execute((trx) => fillPayout(trx, storeId, deliveredBefore, now())));
    } catch (error) {
      if (!(error instanceof NothingToPay)) throw error;
    }
  }
  return ids;
}
