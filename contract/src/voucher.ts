import { z } from 'zod';
import { money, type Kurus } from './money';
import { percentOf } from './shares';
import { fold } from './text';
import { id, instant, typedText } from './wire';

export const voucherCode = typedText(40).min(1);

/** A code as it is stored: `hoş-geldin` is `HOSGELDIN`. */
export const voucherKey = (typed: string): string =>
  fold(typed)
    .replace(/[^a-z0-9]/g, '')
    .toUpperCase();

/** All that pricing needs, so the cart can keep it and price itself offline. */
export const voucher = z.object({
  code: z.string(),
  kind: z.enum(['coupon', 'gift']),
  type: z.enum(['percent', 'fixed']),
  /** Lira or percent on the wire, and hundredths of either in code. */
  value: money,
  minSpend: money,
  storeId: id.nullable(),
  storeName: z.string().nullable(),
  validUntil: instant,
  /** A coupon's. */
  usesLeft: z.int().nullable(),
  /** A gift's. */
  balance: money.nullable(),
});
export type Voucher = z.output<typeof voucher>;

export type VoucherFault = 'VOUCHER_EXPIRED' | 'VOUCHER_USED_UP' | 'VOUCHER_WRONG_STORE' | 'VOUCHER_MIN_SPEND';

/** Why a voucher can't be used on `eligible`, the items it covers before any discount. */
export function voucherFaultOf(terms: Voucher, eligible: Kurus, now: number): VoucherFault | null {
  if (now > terms.validUntil) return 'VOUCHER_EXPIRED';
  if (terms.usesLeft === 0 || terms.balance === 0) return 'VOUCHER_USED_UP';
  if (terms.storeId !== null && eligible === 0) return 'VOUCHER_WRONG_STORE';
  return eligible < terms.minSpend ? 'VOUCHER_MIN_SPEND' : null;
}

export const discountOf = (terms: Voucher, eligible: Kurus): Kurus =>
  Math.min(eligible, terms.balance ?? (terms.type === 'percent' ? percentOf(eligible, terms.value) : terms.value));
