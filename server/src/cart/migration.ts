import { sql } from 'kysely';
import { numberedTable, type Migration } from '../db/schema-builder';

export const createCartTables: Migration = async (db, engine) => {
  await numberedTable(db, engine, 'cartLines')
    .addColumn('userId', 'integer', (c) => c.notNull().references('users.id').onDelete('cascade'))
    .addColumn('variantId', 'integer', (c) => c.notNull().references('variants.id'))
    .addColumn('qty', 'integer', (c) => c.notNull())
    .addColumn('title', 'text', (c) => c.notNull())
    .addUniqueConstraint('cartLinesByUser', ['userId', 'variantId'])
    .execute();

  await numberedTable(db, engine, 'vouchers')
    .addColumn('code', 'text', (c) => c.notNull().unique())
    .addColumn('kind', 'text', (c) => c.notNull())
    .addColumn('type', 'text', (c) => c.notNull())
    .addColumn('value', 'bigint', (c) => c.notNull())
    .addColumn('minSpend', 'bigint', (c) => c.notNull())
    .addColumn('storeId', 'integer', (c) => c.references('stores.id'))
    .addColumn('validUntil', 'bigint', (c) => c.notNull())
    .addColumn('uses', 'integer')
    .addColumn('usesLeft', 'integer', (c) => c.check(sql`"usesLeft" >= 0`))
    .addColumn('balance', 'bigint', (c) => c.check(sql`balance >= 0`))
    .addColumn('disabled', 'integer', (c) => c.notNull().defaultTo(0))
    .addColumn('createdAt', 'bigint', (c) => c.notNull())
    .execute();
};
