import { MAX_LINES, type CartLine, type MemberCart } from '@toptan/contract/cart';
import { sql, type RawBuilder } from 'kysely';
import { productIsVisible } from '../catalogue/visibility';
import { insertMany } from '../db/bulk-writes';
import type { Db } from '../db/connect';
import { countOf } from '../db/paging';
import { Refusal } from '../refusal';
import { readOffers } from './offers';

export async function readMemberCart(db: Db, userId: number): Promise<MemberCart> {
  const lines = await db
    .selectFrom('cartLines')
    .select(['variantId', 'qty', 'title'])
    .where('userId', '=', userId)
    .orderBy('id')
    .execute();
  const offers = await readOffers(
    db,
    lines.map((line) => line.variantId),
  );
  return { lines: lines.map((line) => ({ offer: offers.get(line.variantId) ?? null, ...line })) };
}

/** A variant that is off sale gets its line too, to be bought when it returns. One that never existed gets none. */
async function putLines(trx: Db, userId: number, lines: CartLine[], qtyOnClash: RawBuilder<number>): Promise<void> {
  if (lines.length === 0) return;
  const known = await trx
    .selectFrom('variants')
    .innerJoin('products', 'products.id', 'variants.productId')
    .innerJoin('stores', 'stores.id', 'products.storeId')
    .select([
      'variants.id',
      sql<string>`case when archived = 0 and ${productIsVisible} then title else '' end`.as('title'),
    ])
    .where(
      'variants.id',
      'in',
      lines.map((line) => line.variantId),
    )
    .execute();
  const titles = new Map(known.map(({ id, title }) => [id, title]));
  const rows = lines.flatMap(({ variantId, qty }) => {
    const title = titles.get(variantId);
    return title === undefined ? [] : [{ userId, variantId, qty, title }];
  });
  if (rows.length === 0) return;
  await insertMany(trx, 'cartLines', rows)
    .onConflict((clash) => clash.columns(['userId', 'variantId']).doUpdateSet({ qty: qtyOnClash }))
    .execute();
}

async function changeCart(
  db: Db,
  userId: number,
  lines: CartLine[],
  qtyOnClash: RawBuilder<number>,
): Promise<MemberCart> {
  const lastOfEach = [...new Map(lines.map((line) => [line.variantId, line])).values()];
  const removed = lastOfEach.filter((line) => line.qty === 0).map((line) => line.variantId);
  await db.transaction().execute(async (trx) => {
    // A write that changes nothing, so that two of a member's phones take turns.
    await trx.updateTable('users').set('createdAt', sql.ref<number>('createdAt')).where('id', '=', userId).execute();
    const cart = trx.deleteFrom('cartLines').where('userId', '=', userId);
    if (removed.length > 0) await cart.where('variantId', 'in', removed).execute();
    await putLines(
      trx,
      userId,
      lastOfEach.filter((line) => line.qty > 0),
      qtyOnClash,
    );
    if ((await countOf(trx.selectFrom('cartLines').where('userId', '=', userId))) > MAX_LINES) {
      throw new Refusal('CART_FULL', `A cart holds at most ${MAX_LINES} lines`);
    }
  });
  return readMemberCart(db, userId);
}

/** Quantities are absolute, so edits made offline can be replayed. 0 removes a line. */
export const editMemberCart = (db: Db, userId: number, lines: CartLine[]): Promise<MemberCart> =>
  changeCart(db, userId, lines, sql`excluded.qty`);

export const mergeIntoMemberCart = (db: Db, userId: number, lines: CartLine[]): Promise<MemberCart> =>
  changeCart(
    db,
    userId,
    lines,
    sql`case when excluded.qty > "cartLines".qty then excluded.qty else "cartLines".qty end`,
  );

export async function removeOrderedLines(trx: Db, order: { id: number; userId: number | null }): Promise<void> {
  if (order.userId === null) return;
  const ordered = trx
    .selectFrom('orderLines')
    .innerJoin('shipments', 'shipments.id', 'orderLines.shipmentId')
    .select('orderLines.variantId')
    .where('orderId', '=', order.id);
  await trx.deleteFrom('cartLines').where('userId', '=', order.userId).where('variantId', 'in', ordered).execute();
}
