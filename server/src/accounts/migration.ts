import type { ColumnDefinitionBuilder } from 'kysely';
import { numberedTable, type Migration } from '../db/schema-builder';

const ownedByUser = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull().references('users.id').onDelete('cascade');

export const createAccountTables: Migration = async (db, engine) => {
  await numberedTable(db, engine, 'users')
    .addColumn('name', 'text', (c) => c.notNull())
    .addColumn('email', 'text', (c) => c.notNull().unique())
    .addColumn('phone', 'text')
    .addColumn('passwordHash', 'text', (c) => c.notNull())
    .addColumn('storeId', 'integer', (c) => c.references('stores.id'))
    .addColumn('createdAt', 'bigint', (c) => c.notNull())
    .execute();
  await db.schema.createIndex('usersByStore').on('users').column('storeId').execute();

  await db.schema
    .createTable('sessions')
    .addColumn('tokenDigest', 'text', (c) => c.primaryKey())
    .addColumn('userId', 'integer', ownedByUser)
    .addColumn('createdAt', 'bigint', (c) => c.notNull())
    .execute();
  await db.schema.createIndex('sessionsByUser').on('sessions').column('userId').execute();

  await db.schema
    .createTable('resetCodes')
    .addColumn('userId', 'integer', (c) => ownedByUser(c).primaryKey())
    .addColumn('codeDigest', 'text', (c) => c.notNull())
    .addColumn('expiresAt', 'bigint', (c) => c.notNull())
    .execute();

  await db.schema
    .createTable('sellerInvitations')
    .addColumn('codeDigest', 'text', (c) => c.primaryKey())
    .addColumn('storeId', 'integer', (c) => c.notNull().references('stores.id'))
    .addColumn('expiresAt', 'bigint', (c) => c.notNull())
    .execute();

  await numberedTable(db, engine, 'addresses')
    .addColumn('userId', 'integer', ownedByUser)
    .addColumn('recipient', 'text', (c) => c.notNull())
    .addColumn('phone', 'text', (c) => c.notNull())
    .addColumn('province', 'text', (c) => c.notNull())
    .addColumn('district', 'text', (c) => c.notNull())
    .addColumn('street', 'text', (c) => c.notNull())
    .execute();
  await db.schema.createIndex('addressesByUser').on('addresses').column('userId').execute();

  await db.schema
    .createTable('favourites')
    .addColumn('userId', 'integer', ownedByUser)
    .addColumn('productId', 'integer', (c) => c.notNull().references('products.id'))
    .addColumn('createdAt', 'bigint', (c) => c.notNull())
    .addPrimaryKeyConstraint('favouritesByUser', ['userId', 'productId'])
    .execute();
};
