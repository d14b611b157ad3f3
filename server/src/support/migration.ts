import { numberedTable, type Migration } from '../db/schema-builder';

export const createSupportTables: Migration = async (db, engine) => {
  await numberedTable(db, engine, 'supportRequests')
    .addColumn('userId', 'integer', (c) => c.references('users.id').onDelete('cascade'))
    .addColumn('orderId', 'integer', (c) => c.references('orders.id'))
    .addColumn('subject', 'text', (c) => c.notNull())
    .addColumn('status', 'text', (c) => c.notNull())
    .addColumn('createdAt', 'bigint', (c) => c.notNull())
    .addColumn('updatedAt', 'bigint', (c) => c.notNull())
    .execute();
  await db.schema.createIndex('supportByUser').on('supportRequests').columns(['userId', 'orderId']).execute();
  await db.schema.createIndex('supportByStatus').on('supportRequests').columns(['status', 'updatedAt']).execute();

  await numberedTable(db, engine, 'supportMessages')
    .addColumn('requestId', 'integer', (c) => c.notNull().references('supportRequests.id').onDelete('cascade'))
    .addColumn('author', 'text', (c) => c.notNull())
    .addColumn('text', 'text', (c) => c.notNull())
    .addColumn('at', 'bigint', (c) => c.notNull())
    .execute();
  await db.schema.createIndex('supportMessagesByRequest').on('supportMessages').columns(['requestId', 'id']).execute();
};
