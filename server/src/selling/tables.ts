import type { Kurus } from '@toptan/contract/money';
import type { Generated } from 'kysely';

/** A request to add a product, kept so that a repeat finds the product that it made. */
export interface ProductRequestsTable {
  storeId: number;
  requestKey: string;
  /** Null only inside the first request's transaction. */
  productId: number | null;
  /** JSON pairs of an option's `nameKey` and the stock that the request sent. */
  sentStock: string;
}

/** Its shipments point at it with `payoutId`, and those it takes back with `clawbackPayoutId`. */
export interface PayoutsTable {
  id: Generated<number>;
  storeId: number;
  periodStart: string;
  periodEnd: string;
  gross: Kurus;
  commission: Kurus;
  refunds: Kurus;
  net: Kurus;
  createdAt: number;
  /** Null while it is scheduled. */
  paidAt: number | null;
  /** The store's IBAN when it was paid. */
  paidTo: string | null;
}

export type SellingTables = { productRequests: ProductRequestsTable; payouts: PayoutsTable };
