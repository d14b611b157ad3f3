import type { CartLine } from '@toptan/contract/cart';
import type { Db } from '../db/connect';
import { Refusal } from '../refusal';

export interface Shortage {
  variantId: number;
  available: number;
  unavailable?: true;
}

export function refuseShortages(shortages: Shortage[]): void {
  if (shortages.length === 0) return;
  const message = shortages.map((line) => (line.unavailable ? 'Unavailable' : `Only ${line.available} left`));
  const lines = shortages.map((line) => ({ ...line, variantId: String(line.variantId) }));
  throw new Refusal('OUT_OF_STOCK', message.join('; '), { lines });
}

/** Transactions that change several variants must agree on an order, or they deadlock. */
const byVariant = (lines: CartLine[]): CartLine[] => lines.toSorted((a, b) => a.variantId - b.variantId);

async function changeStock(trx: Db, variantId: number, change: number): Promise<boolean> {
  const { numUpdatedRows } = await trx
    .updateTable('variants')
    .set((eb) => ({ stock: eb('stock', '+', change) }))
    .where('id', '=', variantId)
    .where('stock', '>=', -change)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}

export async function takeStock(trx: Db, lines: CartLine[]): Promise<void> {
  const short: number[] = [];
  for (const { variantId, qty } of byVariant(lines)) {
    if (!(await changeStock(trx, variantId, -qty))) short.push(variantId);
  }
  if (short.length === 0) return;
  refuseShortages(
    await trx
      .selectFrom('variants')
      .select(['id as variantId', 'stock as available'])
      .where('id', 'in', short)
      .execute(),
  );
}

export async function returnStock(trx: Db, shipmentIds: number[]): Promise<void> {
  const lines = await trx
    .updateTable('orderLines')
    .set((eb) => ({ stockReturned: eb('stockReturned', '+', eb.ref('stockTaken')) }))
    .where('shipmentId', 'in', shipmentIds)
    .returning(['variantId', 'stockTaken as qty'])
    .execute();
  for (const { variantId, qty } of byVariant(lines)) await changeStock(trx, variantId, qty);
}
