import { sql } from 'kysely';
import { numberedTable, type Migration } from '../db/schema-builder';

export const createCatalogueTables: Migration = async (db, engine) => {
  await numberedTable(db, engine, 'stores')
    .addColumn('name', 'text', (c) => c.notNull())
    .addColumn('nameKey', 'text', (c) => c.notNull().unique())
    .addColumn('status', 'text', (c) => c.notNull())
    .addColumn('freeShippingThreshold', 'bigint', (c) => c.notNull())
    .addColumn('shippingFee', 'bigint', (c) => c.notNull())
    .addColumn('payoutIban', 'text')
    .addColumn('starSum', 'integer', (c) => c.notNull().defaultTo(0))
    .addColumn('ratingCount', 'integer', (c) => c.notNull().defaultTo(0))
    .addColumn('createdAt', 'bigint', (c) => c.notNull())
    .execute();

  await numberedTable(db, engine, 'products')
    .addColumn('storeId', 'integer', (c) => c.notNull().references('stores.id'))
    .addColumn('categoryId', 'text', (c) => c.notNull())
    .addColumn('sku', 'text')
    .addColumn('title', 'text', (c) => c.notNull())
    .addColumn('findKey', 'text', (c) => c.notNull())
    .addColumn('brand', 'text', (c) => c.notNull().defaultTo(''))
    .addColumn('description', 'text', (c) => c.notNull().defaultTo(''))
    .addColumn('photos', 'text', (c) => c.notNull().defaultTo('[]'))
    .addColumn('dispatchDays', 'integer', (c) => c.notNull())
    .addColumn('barcode', 'text')
    .addColumn('active', 'integer', (c) => c.notNull().defaultTo(1))
    .addColumn('hidden', 'integer', (c) => c.notNull().defaultTo(0))
    .addColumn('starSum', 'integer', (c) => c.notNull().defaultTo(0))
    .addColumn('ratingCount', 'integer', (c) => c.notNull().defaultTo(0))
    .addColumn('createdAt', 'bigint', (c) => c.notNull())
    .addUniqueConstraint('productsBySku', ['storeId', 'sku'])
    .execute();

  await numberedTable(db, engine, 'variants')
    .addColumn('productId', 'integer', (c) => c.notNull().references('products.id'))
    .addColumn('optionLabel', 'text', (c) => c.notNull())
    .addColumn('price', 'bigint', (c) => c.notNull().check(sql`price > 0`))
    .addColumn('stock', 'integer', (c) => c.notNull().check(sql`stock >= 0`))
    .addColumn('importedStock', 'integer')
    .addColumn('barcode', 'text')
    .addColumn('archived', 'integer', (c) => c.notNull().defaultTo(0))
    .execute();
  await db.schema.createIndex('variantsByProduct').on('variants').column('productId').execute();
};
