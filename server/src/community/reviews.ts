import { meanRating } from '@toptan/contract/catalogue';
import type { Review, ReviewForm, ReviewSummary } from '@toptan/contract/reviews';
import { sumOf } from '@toptan/contract/shares';
import { sql } from 'kysely';
import type { Member } from '../accounts/sessions';
import { visibleProduct } from '../catalogue/visibility';
import type { Db } from '../db/connect';
import { readPage, type Page } from '../db/paging';
import type { Marketplace } from '../marketplace';
import { found, Refusal } from '../refusal';

/** "Ayşe Nur Kaya" is shown as "Ayşe K.". */
function publicName(name: string): string {
  const [first = '', ...others] = name.normalize().split(/\s+/);
  const [initial] = others.at(-1) ?? '';
  return initial ? `${first} ${initial.toLocaleUpperCase('tr')}.` : first;
}

/** Counts a review into the ratings of its product and store, or with `times` -1 out of them. */
async function tally(trx: Db, { productId, stars }: Pick<Review, 'productId' | 'stars'>, times: 1 | -1): Promise<void> {
  const totals = {
    starSum: sql<number>`"starSum" + ${stars * times}`,
    ratingCount: sql<number>`"ratingCount" + ${times}`,
  };
  const { storeId } = await trx
    .updateTable('products')
    .set(totals)
    .where('id', '=', productId)
    .returning('storeId')
    .executeTakeFirstOrThrow();
  await trx.updateTable('stores').set(totals).where('id', '=', storeId).execute();
}

async function deliveredProductOf(db: Db, userId: number, orderLineId: number): Promise<number> {
  const row = await db
    .selectFrom('orderLines')
    .innerJoin('shipments', 'shipments.id', 'orderLines.shipmentId')
    .innerJoin('orders', 'orders.id', 'shipments.orderId')
    .select(['productId', 'status'])
    .where('orderLines.id', '=', orderLineId)
    .where('orders.userId', '=', userId)
    .where('locked', '=', 0)
    .executeTakeFirst();
  const line = found(row, 'order line');
  if (line.status !== 'delivered') throw new Refusal('NOT_DELIVERED', 'Only what was delivered can be reviewed');
  return line.productId;
}

/** The same review sent again is answered as the first time. A different one is refused. */
export async function writeReview(
  { db, now }: Marketplace,
  member: Pick<Member, 'id' | 'name'>,
  { orderLineId, stars, text = '' }: ReviewForm & { orderLineId: number },
): Promise<Review> {
  const productId = await deliveredProductOf(db, member.id, orderLineId);
  const review = await db.transaction().execute(async (trx) => {
    const written = await trx
      .insertInto('reviews')
      .values({ productId, userId: member.id, orderLineId, stars, text, createdAt: now() })
      .onConflict((conflict) => conflict.column('orderLineId').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!written) {
      return trx
        .selectFrom('reviews')
        .selectAll()
        .where((eb) => eb.and({ orderLineId, stars, text }))
        .executeTakeFirst();
    }
    await trx.updateTable('orderLines').set({ reviewed: 1 }).where('id', '=', orderLineId).execute();
    await tally(trx, written, 1);
    return written;
  });
  if (!review) throw new Refusal('ALREADY_REVIEWED', 'This order line is already reviewed');
  return { ...review, author: publicName(member.name) };
}

export async function readReviews(
  db: Db,
  productId: number,
  page?: number,
): Promise<Page<Review> & { summary: ReviewSummary }> {
  await visibleProduct(db, productId);
  const shown = db.selectFrom('reviews').where('productId', '=', productId).where('hidden', '=', 0);
  const counts = await shown
    .select(({ fn }) => ['stars', fn.countAll<number>().as('count')])
    .groupBy('stars')
    .execute();
  const byStars = [5, 4, 3, 2, 1].map((stars) => counts.find((row) => row.stars === stars) ?? { stars, count: 0 });
  const count = sumOf(byStars, (row) => row.count);
  const starSum = sumOf(byStars, (row) => row.stars * row.count);

  const signed = shown.leftJoin('users', 'users.id', 'reviews.userId').selectAll('reviews').select('users.name');
  const reviews = await readPage(signed.orderBy('reviews.id', 'desc'), page, count);
  return {
    ...reviews,
    items: reviews.items.map(({ name, ...review }) => ({ ...review, author: name && publicName(name) })),
    summary: { rating: meanRating(starSum, count), count, byStars },
  };
}

export const setReviewHidden = (db: Db, id: number, hidden: 0 | 1): Promise<void> =>
  db.transaction().execute(async (trx) => {
    const review = found(
      await trx.selectFrom('reviews').selectAll().where('id', '=', id).executeTakeFirst(),
      `review: ${id}`,
    );
    const { numUpdatedRows } = await trx
      .updateTable('reviews')
      .set({ hidden })
      .where('id', '=', id)
      .where('hidden', '!=', hidden)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0n) await tally(trx, review, hidden ? -1 : 1);
  });
