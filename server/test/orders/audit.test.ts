import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { auditOrders } from '../../src/orders/audit';
import { addVoucher, paidOrder, placeOrder } from '../support/orders';
import { openShop, operate } from './shop';

/** Order 1 is paid with a gift, and its shipment 1 is cancelled. Order 2 is unpaid, with a coupon. */
async function tradeALittle() {
  const { server, a, b } = await openShop({ audited: false });
  const paid = await paidOrder(server, [[a], [b]], { voucherCode: (await addVoucher(server, { kind: 'gift' })).code });
  await operate(server, 'shipment', 'cancel', paid.shipments[0].id);
  await placeOrder(server, [[a]], { voucherCode: (await addVoucher(server, { uses: 3 })).code });
  return server;
}

it('finds nothing wrong when sellers change stock and prices', async () => {
  const { db } = await tradeALittle();
  await db.updateTable('variants').set({ stock: 77, price: 1 }).execute();
  expect(await auditOrders(db)).toEqual([]);
});

it.each([
  ['update "orderLines" set "stockReturned" = 0', 'stock taken or returned'],
  ['update "orderLines" set "stockReturned" = 2 * qty where id = 1', 'stock taken or returned'],
  ['update "orderLines" set "stockTaken" = 0 where id = 3', 'stock taken or returned'],
  ['update "orderLines" set "unitPrice" = "unitPrice" + 1 where id = 2', 'Shipment 2: its amounts'],
  ['delete from "orderLines" where id = 3', 'Shipment 3: its amounts'],
  ['update shipments set gross = gross + 1 where id = 2', 'Shipment 2: its amounts'],
  ['update orders set total = total - 1 where id = 2', 'do not add up'],
  [`update shipments set status = 'new' where id = 3`, 'Shipment 3: its status'],
  ['delete from "stockHolds"', 'without a deadline'],
  ['update vouchers set balance = balance + 1', 'what is left of it'],
  ['update vouchers set "usesLeft" = uses', 'what is left of it'],
  ['delete from payments', 'payments less refunds'],
  ['update payments set amount = amount + 1', 'payments less refunds'],
  ['insert into payments ("orderId", amount, "receivedAt") values (2, 36990, 0)', 'payments less refunds'],
  ['delete from refunds', 'Shipment 1: its refund'],
  ['update refunds set "shipmentId" = 2', 'Shipment 2: its refund'],
])('notices: %s', async (damage, fault) => {
  const { db } = await tradeALittle();
  await sql.raw(damage).execute(db);
  expect(await auditOrders(db)).toContainEqual(expect.stringContaining(fault));
});
