import type { CartLine } from '@toptan/contract/cart';
import { sql } from 'kysely';
import { lockVariants } from '../catalogue/locking-variants';
import { selectRows } from '../db/bulk-writes';
import { isPostgres, type Db } from '../db/connect';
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

/** Adds or takes the lines' quantities in one statement, and returns the variants that had enough. */
async function changeStock(trx: Db, lines: CartLine[], sign: 1 | -1): Promise<number[]> {
  if (lines.length > 1 && isPostgres(trx))
    await lockVariants(
      trx,
      lines.map((line) => line.variantId),
    );
  const changes = lines.map(({ variantId, qty }) => ({ id: variantId, stock: sign * qty }));
  const given = selectRows(trx, 'variants', ['id', 'stock'], changes);
  const { rows } = await sql<{ id: number }>`
    update variants set stock = variants.stock + given.stock from (${given}) as given
    where variants.id = given.id and variants.stock + given.stock >= 0 returning variants.id`.execute(trx);
  return rows.map((row) => row.id);
}

export async function takeStock(trx: Db, lines: CartLine[]): Promise<void> {
  const taken = await changeStock(trx, lines, -1);
  const short = lines.map((line) => line.variantId).filter((id) => !taken.includes(id));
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
  await changeStock(trx, lines, 1);
}
