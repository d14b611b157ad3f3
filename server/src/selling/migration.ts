import { sql } from 'kysely';
import { numberedTable, type Migration } from '../db/schema-builder';

export const createSellingTables: Migration = async (db, engine) => {
  // Holds all that a seller's search reads, so that it needn't visit the rows.
  await sql`create index "productsByStore" on products ("storeId", id, "findKey")`.execute(db);
  await sql`create index "variantsByBarcode" on variants (barcode) where barcode is not null`.execute(db);

  await db.schema
    .createTable('productRequests')
    .addColumn('storeId', 'integer', (c) => c.notNull().references('stores.id'))
    .addColumn('requestKey', 'text', (c) => c.notNull())
    .addColumn('productId', 'integer', (c) => c.references('products.id'))
    .addColumn('sentStock', 'text', (c) => c.notNull())
    .addPrimaryKeyConstraint('productRequestsByKey', ['storeId', 'requestKey'])
    .execute();

  await numberedTable(db, engine, 'payouts')
    .addColumn('storeId', 'integer', (c) => c.notNull().references('stores.id'))
    .addColumn('periodStart', 'text', (c) => c.notNull())
    .addColumn('periodEnd', 'text', (c) => c.notNull())
    .addColumn('gross', 'bigint', (c) => c.notNull())
    .addColumn('commission', 'bigint', (c) => c.notNull())
    .addColumn('refunds', 'bigint', (c) => c.notNull())
    .addColumn('net', 'bigint', (c) => c.notNull().check(sql`net >= 0`))
    .addColumn('createdAt', 'bigint', (c) => c.notNull())
    .addColumn('paidAt', 'bigint')
    .addColumn('paidTo', 'text')
    .execute();
  await db.schema.createIndex('payoutsByStore').on('payouts').columns(['storeId', 'id']).execute();
  await sql`create index "scheduledPayouts" on payouts (id) where "paidAt" is null`.execute(db);
};
