import type { Voucher } from '@toptan/contract/voucher';
import type { Generated } from 'kysely';

export interface CartLinesTable {
  id: Generated<number>;
  userId: number;
  variantId: number;
  qty: number;
  /** The product's title when it was added, for while it is unavailable. */
  title: string;
}

export interface VouchersTable extends Omit<Voucher, 'storeName'> {
  id: Generated<number>;
  /** How many uses a coupon was issued with. A gift's first balance is its `value`. */
  uses: number | null;
  disabled: Generated<0 | 1>;
  createdAt: number;
}

export type CartTables = { cartLines: CartLinesTable; vouchers: VouchersTable };
