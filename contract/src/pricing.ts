import type { Kurus } from './money';
import { spread, sumOf } from './shares';
import { discountOf, voucherFaultOf, type Voucher, type VoucherFault } from './voucher';

/** An `Offer` with a quantity is one. */
export interface PriceableLine {
  price: Kurus;
  qty: number;
  store: { id: number; freeShippingThreshold: Kurus; shippingFee: Kurus };
}

/** One store's part of the cart, which becomes one shipment. */
export interface StoreGroup<Line extends PriceableLine> {
  store: Line['store'];
  lines: Line[];
  subtotal: Kurus;
  /** This group's share of the voucher. */
  discount: Kurus;
  /** As much of `discount` as the store itself funds. */
  storeDiscount: Kurus;
  /** How much more reaches free shipping; 0 when it is free. */
  toFreeShipping: Kurus;
  shippingFee: Kurus;
  total: Kurus;
}

export interface CartPrice<Line extends PriceableLine> {
  groups: StoreGroup<Line>[];
  items: Kurus;
  shipping: Kurus;
  discount: Kurus;
  total: Kurus;
  /** Why the voucher took nothing off. The totals are then those without it. */
  voucherFault: VoucherFault | null;
  /** A store's voucher cost the free shipping, and more than it saves. */
  voucherRaisesTotal: boolean;
}

export const lineTotal = (line: Pick<PriceableLine, 'price' | 'qty'>): Kurus => line.price * line.qty;

type Basket<Line extends PriceableLine> = Pick<StoreGroup<Line>, 'store' | 'lines' | 'subtotal'>;

/** In the order of the stores' ids, so that the order of the lines never moves a kuruş. */
function groupByStore<Line extends PriceableLine>(lines: readonly Line[]): Basket<Line>[] {
  const baskets = new Map<number, Basket<Line>>();
  for (const line of lines) {
    const basket: Basket<Line> = baskets.get(line.store.id) ?? { store: line.store, lines: [], subtotal: 0 };
    basket.lines.push(line);
    basket.subtotal += lineTotal(line);
    baskets.set(line.store.id, basket);
  }
  return [...baskets.values()].sort((a, b) => a.store.id - b.store.id);
}

function priceGroup<Line extends PriceableLine>(basket: Basket<Line>, discount = 0, byStore = false): StoreGroup<Line> {
  const { store, lines, subtotal } = basket;
  const storeDiscount = byStore ? discount : 0;
  const gap = store.freeShippingThreshold - (subtotal - storeDiscount);
  const shippingFee = gap > 0 ? store.shippingFee : 0;
  const toFreeShipping = shippingFee > 0 ? gap : 0;
  const total = subtotal - discount + shippingFee;
  return { store, lines, subtotal, discount, storeDiscount, toFreeShipping, shippingFee, total };
}

/** Prices the cart on the phone and the order on the server. Pass only the lines that can be bought. */
export function priceCart<Line extends PriceableLine>(
  lines: readonly Line[],
  voucher: Voucher | null,
  now: number,
): CartPrice<Line> {
  const baskets = groupByStore(lines);
  const storeId = voucher?.storeId ?? null;
  const covered = baskets.map(({ store, subtotal }) => (storeId === null || storeId === store.id ? subtotal : 0));
  const eligible = sumOf(covered, Number);
  const voucherFault = voucher && voucherFaultOf(voucher, eligible, now);
  const discount = voucher && !voucherFault ? discountOf(voucher, eligible) : 0;
  const shares = spread(discount, covered);
  const groups = baskets.map((basket, index) => priceGroup(basket, shares[index], storeId !== null));
  const total = sumOf(groups, (group) => group.total);
  return {
    groups,
    items: sumOf(groups, (group) => group.subtotal),
    shipping: sumOf(groups, (group) => group.shippingFee),
    discount,
    total,
    voucherFault,
    voucherRaisesTotal: total > sumOf(baskets, (basket) => priceGroup(basket).total),
  };
}
