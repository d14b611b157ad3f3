import type { Question, SellerQuestion } from '@toptan/contract/questions';
import { sql } from 'kysely';
import { firstThumbnailOf } from '../catalogue/photo-names';
import { visibleProduct } from '../catalogue/visibility';
import type { Db } from '../db/connect';
import { countOf, inOrderOf, readIdPage, readPage, type Page } from '../db/paging';
import type { Marketplace } from '../marketplace';
import { found } from '../refusal';

/** Spelled as in the index `questionsByStore`. */
const isUnanswered = sql<boolean>`("answeredAt" is null)`;

const shownQuestions = (db: Db) => db.selectFrom('questions').selectAll('questions').where('questions.hidden', '=', 0);

/** A question that is sent again while it waits for its answer stays one question. */
export async function askQuestion(
  { db, now }: Marketplace,
  userId: number,
  productId: number,
  text: string,
): Promise<Question> {
  const { storeId } = await visibleProduct(db, productId);
  const asked = { userId, productId, text };
  return db.transaction().execute(async (trx) => {
    const waiting = trx
      .selectFrom('questions')
      .selectAll()
      .where((eb) => eb.and(asked))
      .where(isUnanswered);
    const insert = trx
      .insertInto('questions')
      .values({ ...asked, storeId, createdAt: now() })
      .returningAll();
    return (await waiting.executeTakeFirst()) ?? insert.executeTakeFirstOrThrow();
  });
}

export async function answeredQuestions(db: Db, productId: number, page?: number): Promise<Page<Question>> {
  await visibleProduct(db, productId);
  const answered = shownQuestions(db).where('productId', '=', productId).where('answeredAt', 'is not', null);
  return readPage(answered.orderBy('id', 'desc'), page);
}

async function withProducts(db: Db, ids: number[]): Promise<SellerQuestion[]> {
  if (ids.length === 0) return [];
  const rows = await shownQuestions(db)
    .innerJoin('products', 'products.id', 'questions.productId')
    .select(['title as productTitle', 'categoryId', 'photos'])
    .where('questions.id', 'in', ids)
    .execute();
  return inOrderOf(ids, rows).map((row) => ({ photo: firstThumbnailOf(row.photos), ...row }));
}

export async function questionsToStore(
  db: Db,
  storeId: number,
  page?: number,
): Promise<Page<SellerQuestion> & { unanswered: number }> {
  const own = shownQuestions(db).where('questions.storeId', '=', storeId);
  const [total, unanswered] = await Promise.all([countOf(own), countOf(own.where(isUnanswered, '=', sql.lit(true)))]);
  const ids = await readIdPage(own.orderBy(isUnanswered, 'desc').orderBy('id', 'desc'), page, total);
  return { ...ids, unanswered, items: await withProducts(db, ids.items) };
}

export async function answerQuestion(
  { db, now }: Marketplace,
  storeId: number,
  id: number,
  answer: string,
): Promise<Question> {
  const update = db
    .updateTable('questions')
    .set({ answer, answeredAt: now() })
    .where((eb) => eb.and({ id, storeId, hidden: 0 }));
  return found(await update.returningAll().executeTakeFirst(), 'question');
}

export async function setQuestionHidden(db: Db, id: number, hidden: 0 | 1): Promise<void> {
  const update = db.updateTable('questions').set({ hidden }).where('id', '=', id).returning('id');
  found(await update.executeTakeFirst(), `question: ${id}`);
}
