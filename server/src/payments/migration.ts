import { sql } from 'kysely';
import { numberedTable, type Migration } from '../db/schema-builder';

export const createPaymentTables: Migration = async (db, engine) => {
  await db.schema
    .createTable('cardAttempts')
    .addColumn('orderId', 'integer', (c) => c.primaryKey().references('orders.id'))
    .addColumn('askAt', 'bigint')
    .execute();
  await db.schema.createIndex('cardAttemptsDue').on('cardAttempts').column('askAt').execute();

  await numberedTable(db, engine, 'payments')
    .addColumn('orderId', 'integer', (c) => c.notNull().references('orders.id'))
    .addColumn('amount', 'bigint', (c) => c.notNull().check(sql`amount > 0`))
    .addColumn('receivedAt', 'bigint', (c) => c.notNull())
    .execute();
  await db.schema.createIndex('paymentsByOrder').on('payments').column('orderId').execute();

  await numberedTable(db, engine, 'refunds')
    .addColumn('orderId', 'integer', (c) => c.notNull().references('orders.id'))
    .addColumn('shipmentId', 'integer', (c) => c.unique().references('shipments.id'))
    .addColumn('amount', 'bigint', (c) => c.notNull().check(sql`amount > 0`))
    .addColumn('reason', 'text', (c) => c.notNull())
    .addColumn('createdAt', 'bigint', (c) => c.notNull())
    .addColumn('sentAt', 'bigint')
    .addColumn('settledAt', 'bigint')
    .execute();
  await db.schema.createIndex('refundsByOrder').on('refunds').column('orderId').execute();
  await db.schema.createIndex('refundsBySettling').on('refunds').columns(['settledAt', 'id']).execute();
};
