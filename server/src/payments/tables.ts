import type { Kurus } from '@toptan/contract/money';
import type { RefundReason } from '@toptan/contract/order';
import type { Generated } from 'kysely';

/** A card page was opened for this order, so the bank may have taken money. */
export interface CardAttemptsTable {
  orderId: number;
  /** When to ask the bank next. Null once it has approved, or a day after the order was released. */
  askAt: number | null;
}

/** Money that reached the marketplace, whatever became of its order. */
export interface PaymentsTable {
  id: Generated<number>;
  orderId: number;
  amount: Kurus;
  receivedAt: number;
}

/** Money that the marketplace must give back. */
export interface RefundsTable {
  id: Generated<number>;
  orderId: number;
  shipmentId: number | null;
  amount: Kurus;
  reason: RefundReason;
  createdAt: number;
  /** Set before the bank is asked, and cleared if it says no. Without `settledAt`, the outcome is unknown. */
  sentAt: number | null;
  settledAt: number | null;
}

export type PaymentTables = { cardAttempts: CardAttemptsTable; payments: PaymentsTable; refunds: RefundsTable };
