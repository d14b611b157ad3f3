import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/connect';

/** Finds what breaks one rule, as rows with a `name`. */
type Check = RawBuilder<{ name: string }>;

const orderWithShipments = sql`orders join shipments on shipments."orderId" = orders.id`;

const totalsByOrder = (table: 'payments' | 'refunds'): RawBuilder<unknown> =>
  sql`(select "orderId", sum(amount) as amount from ${sql.table(table)} group by "orderId")`;

/** Each check is one statement, which sees one moment, so orders placed meanwhile raise no false alarm. */
const CHECKS: Record<string, Check> = {
  'stock taken or returned differs from what was ordered and cancelled': sql`
    select 'Order ' || number || ', variant ' || "variantId" as name
    from ${orderWithShipments} join "orderLines" on "orderLines"."shipmentId" = shipments.id
    where "stockTaken" <> qty or "stockReturned" <> case when status = 'cancelled' then qty else 0 end`,

  'its amounts do not follow from its lines': sql`
    select 'Shipment ' || shipments.id as name from shipments
    left join (select "shipmentId", sum("unitPrice" * qty) as items from "orderLines" group by "shipmentId") lines
      on lines."shipmentId" = shipments.id
    where subtotal <> coalesce(items, -1) or total <> subtotal - discount + "shippingFee"
      or gross <> subtotal - "storeDiscount" + "shippingFee" or discount not between 0 and subtotal
      or "storeDiscount" not in (0, discount) or commission not between 0 and subtotal - "storeDiscount"`,

  'its shipments do not add up to its total and discount': sql`
    select 'Order ' || number as name from orders
    left join (select "orderId", sum(total) as total, sum(discount) as discount from shipments group by "orderId") parts
      on parts."orderId" = orders.id
    where orders.total <> coalesce(parts.total, -1) or orders.discount <> parts.discount
      or (orders.discount > 0 and "voucherId" is null)`,

  "its status does not fit its order's payment": sql`
    select 'Shipment ' || shipments.id as name from ${orderWithShipments}
    where not case "paymentState"
      when 'pending' then status = 'awaiting_payment' and "paidAt" is null
      when 'failed' then status = 'cancelled' and "paidAt" is null
      when 'paid' then status <> 'awaiting_payment' and "paidAt" is not null
      else (status = 'cancelled' or "refundedAt" is not null) and "paidAt" is not null end`,

  'it is unpaid without a deadline, or has a deadline though it is not unpaid': sql`
    select 'Order ' || number as name from orders left join "stockHolds" on "stockHolds"."orderId" = orders.id
    where ("paymentState" = 'pending') <> ("expiresAt" is not null)`,

  'what is left of it differs from what was issued less what orders hold': sql`
    select 'Voucher ' || code as name from vouchers
    left join (
      select "voucherId", count(distinct orders.id) as orders,
        sum(case when "refundedAt" is null then shipments.discount else 0 end) as spent
      from ${orderWithShipments} where "voucherId" is not null and status <> 'cancelled' group by "voucherId"
    ) used on used."voucherId" = vouchers.id
    where case kind when 'gift' then coalesce(balance, -1) <> value - coalesce(spent, 0)
      else coalesce("usesLeft", -1) <> uses - coalesce(used.orders, 0) end`,

  'payments less refunds differ from the price of what the buyer keeps': sql`
    select 'Order ' || number as name from orders
    left join ${totalsByOrder('payments')} paid on paid."orderId" = orders.id
    left join ${totalsByOrder('refunds')} owed on owed."orderId" = orders.id
    left join (
      select "orderId", sum(total) as amount from shipments
      where status in ('new', 'shipped', 'delivered') and "refundedAt" is null group by "orderId"
    ) kept on kept."orderId" = orders.id
    where case when "paymentState" = 'pending' then coalesce(paid.amount, 0) >= total or owed.amount is not null
      else coalesce(paid.amount, 0) - coalesce(owed.amount, 0) <> coalesce(kept.amount, 0) end`,

  'its refund differs from its share of the order': sql`
    select 'Shipment ' || shipments.id as name from shipments left join refunds on refunds."shipmentId" = shipments.id
    where coalesce(amount, 0) <>
      case when "paidAt" is not null and (status = 'cancelled' or "refundedAt" is not null) then total else 0 end`,
};

const FAULTS_PER_CHECK = 100;

/** Proves from separate records that stock, vouchers, payments and refunds add up. Returns a line for each fault. */
export async function auditOrders(db: Db): Promise<string[]> {
  const faults: string[] = [];
  for (const [fault, check] of Object.entries(CHECKS)) {
    const { rows } = await sql<{ name: string }>`${check} limit ${FAULTS_PER_CHECK}`.execute(db);
    faults.push(...rows.map(({ name }) => `${name}: ${fault}`));
  }
  return faults;
}
