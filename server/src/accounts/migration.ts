import { numberedTable, type Migration } from '../db/schema-builder';

export const createAccountTables: Migration = async (db, engine) => {
  await numberedTable(db, engine, 'users')
    .addColumn('name', 'text', (c) => c.notNull())
    .addColumn('email', 'text', (c) => c.notNull().unique())
    .addColumn('phone', 'text')
    .addColumn('passwordHash', 'text', (c) => c.notNull())
    .addColumn('storeId', 'integer', (c) => c.references('stores.id'))
    .addColumn('createdAt', 'bigint', (c) => c.notNull())
    .execute();

  await db.schema
    .createTable('sessions')
    .addColumn('tokenDigest', 'text', (c) => c.primaryKey())
    .addColumn('userId', 'integer', (c) => c.notNull().references('users.id').onDelete('cascade'))
    .addColumn('createdAt', 'bigint', (c) => c.notNull())
    .execute();
  await db.schema.createIndex('sessionsByUser').on('sessions').column('userId').execute();
};
