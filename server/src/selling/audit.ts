import { sql } from 'kysely';
import { auditRatings } from '../community/audit';
import type { Db } from '../db/connect';

// Each check is one statement, which sees the data at one moment even while the server runs.

async function auditPayoutSums(db: Db): Promise<string[]> {
  const { rows } = await sql<{ id: number }>`
    select payouts.id from payouts
    left join (
      select "payoutId" as id, sum(gross) as gross, sum(commission) as commission
      from shipments where "payoutId" is not null group by "payoutId"
    ) sales on sales.id = payouts.id
    left join (
      select "clawbackPayoutId" as id, sum(gross - commission) as net
      from shipments where "clawbackPayoutId" is not null group by "clawbackPayoutId"
    ) refunded on refunded.id = payouts.id
    where sales.id is null or payouts.gross <> sales.gross or payouts.commission <> sales.commission
      or payouts.refunds <> coalesce(refunded.net, 0)
      or payouts.net <> payouts.gross - payouts.commission - payouts.refunds
    order by payouts.id`.execute(db);
  return rows.map(({ id }) => `Payout ${id} is not the sum of its shipments`);
}

async function auditPaidShipments(db: Db): Promise<string[]> {
  const { rows } = await sql<{ id: number }>`
    select shipments.id from shipments
    left join payouts paying on paying.id = "payoutId" and paying."storeId" = shipments."storeId"
    left join payouts taking on taking.id = "clawbackPayoutId" and taking."storeId" = shipments."storeId"
    where ("payoutId" is not null and (paying.id is null or status <> 'delivered'))
      or ("clawbackPayoutId" is not null and (taking.id is null or "payoutId" is null or "refundedAt" is null))
    order by shipments.id`.execute(db);
  return rows.map(({ id }) => `Shipment ${id} is in a payout that it doesn't belong in`);
}

/** A sentence for each payout or rating that doesn't add up. */
export const auditSelling = async (db: Db): Promise<string[]> => [
  ...(await auditPayoutSums(db)),
  ...(await auditPaidShipments(db)),
  ...(await auditRatings(db)),
];
