import { sql } from 'kysely';
import { createCartTables } from '../cart/migration';
import { numberedTable, type Migration } from '../db/schema-builder';
import { createPaymentTables } from '../payments/migration';

const createOrders: Migration = async (db, engine) => {
  await numberedTable(db, engine, 'orders')
    .addColumn('number', 'text', (c) => c.notNull().unique())
    .addColumn('trackingCode', 'text', (c) => c.notNull().unique())
    .addColumn('reference', 'text', (c) => c.notNull().unique())
    .addColumn('keyDigest', 'text', (c) => c.notNull().unique())
    .addColumn('requestDigest', 'text', (c) => c.notNull())
    .addColumn('userId', 'integer', (c) => c.references('users.id'))
    .addColumn('locked', 'integer', (c) => c.notNull().defaultTo(0))
    .addColumn('contactName', 'text', (c) => c.notNull())
    .addColumn('email', 'text', (c) => c.notNull())
    .addColumn('address', 'text')
    .addColumn('eraseAddress', 'integer', (c) => c.notNull().defaultTo(0))
    .addColumn('paymentMethod', 'text', (c) => c.notNull())
    .addColumn('paymentState', 'text', (c) => c.notNull())
    .addColumn('voucherId', 'integer', (c) => c.references('vouchers.id'))
    .addColumn('discount', 'bigint', (c) => c.notNull())
    .addColumn('total', 'bigint', (c) => c.notNull())
    .addColumn('createdAt', 'bigint', (c) => c.notNull())
    .execute();
  await sql`create index "ordersByUser" on orders ("userId", id) where "userId" is not null`.execute(db);
  await sql`create index "guestOrdersByEmail" on orders (email) where "userId" is null`.execute(db);
  await sql`create index "unpaidOrders" on orders (id) where "paymentState" = 'pending'`.execute(db);
  await sql`create index "ordersToErase" on orders (id) where "eraseAddress" = 1`.execute(db);

  await db.schema
    .createTable('stockHolds')
    .addColumn('orderId', 'integer', (c) => c.primaryKey().references('orders.id'))
    .addColumn('expiresAt', 'bigint', (c) => c.notNull())
    .addColumn('email', 'text', (c) => c.notNull())
    .addColumn('phone', 'text', (c) => c.notNull())
    .addColumn('network', 'text', (c) => c.notNull())
    .execute();
  for (const column of ['expiresAt', 'email', 'phone', 'network']) {
    await db.schema.createIndex(`stockHolds_${column}`).on('stockHolds').column(column).execute();
  }
};

const createShipments: Migration = async (db, engine) => {
  await numberedTable(db, engine, 'shipments')
    .addColumn('orderId', 'integer', (c) => c.notNull().references('orders.id'))
    .addColumn('storeId', 'integer', (c) => c.notNull().references('stores.id'))
    .addColumn('status', 'text', (c) => c.notNull())
    .addColumn('subtotal', 'bigint', (c) => c.notNull())
    .addColumn('shippingFee', 'bigint', (c) => c.notNull())
    .addColumn('discount', 'bigint', (c) => c.notNull())
    .addColumn('storeDiscount', 'bigint', (c) => c.notNull())
    .addColumn('total', 'bigint', (c) => c.notNull())
    .addColumn('gross', 'bigint', (c) => c.notNull())
    .addColumn('commission', 'bigint', (c) => c.notNull())
    .addColumn('estShipDate', 'text', (c) => c.notNull())
    .addColumn('cargoCompany', 'text')
    .addColumn('trackingNo', 'text')
    .addColumn('paidAt', 'bigint')
    .addColumn('openedAt', 'bigint')
    .addColumn('shippedAt', 'bigint')
    .addColumn('deliveredAt', 'bigint')
    .addColumn('cancelledAt', 'bigint')
    .addColumn('cancelCause', 'text')
    .addColumn('held', 'integer', (c) => c.notNull().defaultTo(0))
    .addColumn('refundedAt', 'bigint')
    .addColumn('payoutId', 'integer')
    .addColumn('clawbackPayoutId', 'integer')
    .addColumn('updatedAt', 'bigint', (c) => c.notNull())
    .execute();
  const indexes = {
    shipmentsByOrder: '("orderId")',
    shipmentsUnderWay: '("shippedAt") where "shippedAt" is not null and "deliveredAt" is null',
    shipmentsHeld: '(id) where held = 1',
    shipmentsByStoreStatus: '("storeId", status, "openedAt", id)',
    shipmentsByStoreShipped: '("storeId", "shippedAt", id) where "shippedAt" is not null',
    shipmentsByStorePaid: '("storeId", "paidAt") where "paidAt" is not null',
    shipmentsToPayOut: '("storeId") where "deliveredAt" is not null and "payoutId" is null',
    shipmentsByPayout: '("payoutId") where "payoutId" is not null',
    shipmentsRefunded: '("storeId", "clawbackPayoutId") where "refundedAt" is not null',
  };
  for (const [name, definition] of Object.entries(indexes)) {
    await sql`create index ${sql.id(name)} on shipments ${sql.raw(definition)}`.execute(db);
  }

  await numberedTable(db, engine, 'orderLines')
    .addColumn('shipmentId', 'integer', (c) => c.notNull().references('shipments.id'))
    .addColumn('variantId', 'integer', (c) => c.notNull().references('variants.id'))
    // The variant's, whose own reference is enough: checking it again cost a long order 2 ms.
    .addColumn('productId', 'integer', (c) => c.notNull())
    .addColumn('title', 'text', (c) => c.notNull())
    .addColumn('optionLabel', 'text', (c) => c.notNull())
    .addColumn('unitPrice', 'bigint', (c) => c.notNull())
    .addColumn('qty', 'integer', (c) => c.notNull())
    .addColumn('stockTaken', 'integer', (c) => c.notNull())
    .addColumn('stockReturned', 'integer', (c) => c.notNull().defaultTo(0))
    .addColumn('reviewed', 'integer', (c) => c.notNull().defaultTo(0))
    .execute();
  await db.schema.createIndex('orderLinesByShipment').on('orderLines').column('shipmentId').execute();
};

export const createOrderTables: Migration = async (db, engine) => {
  for (const step of [createCartTables, createOrders, createShipments, createPaymentTables]) await step(db, engine);
};
