import { z } from 'zod';
import { money } from './money';
import { defineRoute } from './route';
import { day, id, instant, pageOf, pageQuery } from './wire';

const salesPeriod = z.codec(z.enum(['7', '30']), z.literal([7, 30]), {
  decode: (days) => (days === '7' ? 7 : 30),
  encode: (days) => (days === 7 ? '7' : '30'),
});
export type SalesPeriod = z.output<typeof salesPeriod>;

/** `gross` is items less the store's own discounts, plus shipping. */
const sales = z.object({ gross: money, orderCount: z.int() });

/** `daily` has every day of the period, oldest first, and ends today. */
export const storeSales = sales.extend({ daily: z.array(sales.extend({ day })) });
export type StoreSales = z.output<typeof storeSales>;

export const storeSalesRoute = defineRoute({
  method: 'GET',
  url: '/seller/sales',
  config: { access: 'seller' },
  schema: {
    summary: 'Paid, uncancelled shipments of the last 7 or 30 days, by the day they were paid',
    querystring: z.object({ days: salesPeriod.optional() }),
    response: { 200: storeSales },
  },
});

export const payout = z.object({
  id,
  periodStart: day,
  periodEnd: day,
  gross: money,
  commission: money,
  /** Taken back for shipments that were refunded after an earlier payout. */
  refunds: money,
  /** `gross - commission - refunds`. */
  net: money,
  status: z.enum(['scheduled', 'paid']),
  paidAt: instant.nullable(),
});
export type Payout = z.output<typeof payout>;

export const payoutsRoute = defineRoute({
  method: 'GET',
  url: '/seller/payouts',
  config: { access: 'seller' },
  schema: { summary: "The store's payouts, newest first", querystring: pageQuery, response: { 200: pageOf(payout) } },
});
