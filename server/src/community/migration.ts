import { sql, type CreateTableBuilder, type Kysely } from 'kysely';
import type { Engine } from '../db/connect';
import { numberedTable, type Migration } from '../db/schema-builder';

/** What a member writes about a product. It outlives the account, without a name. */
const writingsTable = (db: Kysely<unknown>, engine: Engine, name: string): CreateTableBuilder<string, string> =>
  numberedTable(db, engine, name)
    .addColumn('productId', 'integer', (c) => c.notNull().references('products.id'))
    .addColumn('userId', 'integer', (c) => c.references('users.id').onDelete('set null'))
    .addColumn('text', 'text', (c) => c.notNull())
    .addColumn('hidden', 'integer', (c) => c.notNull().defaultTo(0))
    .addColumn('createdAt', 'bigint', (c) => c.notNull());

export const createCommunityTables: Migration = async (db, engine) => {
  await writingsTable(db, engine, 'reviews')
    .addColumn('orderLineId', 'integer', (c) => c.notNull().unique().references('orderLines.id'))
    .addColumn('stars', 'integer', (c) => c.notNull().check(sql`stars between 1 and 5`))
    .execute();
  await sql`create index "reviewsByProduct" on reviews ("productId", hidden, id, stars)`.execute(db);
  await sql`create index "reviewsByUser" on reviews ("userId")`.execute(db);

  await writingsTable(db, engine, 'questions')
    .addColumn('storeId', 'integer', (c) => c.notNull().references('stores.id'))
    .addColumn('answer', 'text')
    .addColumn('answeredAt', 'bigint')
    .execute();
  await sql`create index "questionsByProduct" on questions ("productId", hidden, id, "answeredAt")`.execute(db);
  await sql`create index "questionsByStore" on questions ("storeId", hidden, ("answeredAt" is null), id)`.execute(db);
  await sql`create index "questionsByUser" on questions ("userId", "productId")`.execute(db);
};
