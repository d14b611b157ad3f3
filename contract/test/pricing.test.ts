import fc from 'fast-check';
import { expect, it } from 'vitest';
import { formatIban, iban } from '../src/iban';
import { priceCart } from '../src/pricing';
import { spread, sumOf } from '../src/shares';

const line = (storeId, price, qty = 1) => ({
  price,
  qty,
  store: { id: storeId, freeShippingThreshold: 50_000, shippingFee: 4990 },
});
const coupon = (terms) => ({
  kind: 'coupon',
  type: 'fixed',
  minSpend: 0,
  storeId: null,
  validUntil: 1,
  usesLeft: 1,
  balance: null,
  ...terms,
});

it('tells how much more reaches free shipping', () => {
  expect(priceCart([line(1, 42_000)], null, 0).groups).toMatchObject([{ toFreeShipping: 8000, shippingFee: 4990 }]);
  expect(priceCart([line(1, 42_000), line(1, 10_000)], null, 0).groups).toMatchObject([
    { toFreeShipping: 0, shippingFee: 0 },
  ]);
  expect(priceCart([line(1, 25_000, 2)], null, 0).shipping).toBe(0);
});

it('spreads ₺100 over three ₺200 stores as 33.34, 33.33, 33.33', () => {
  const { groups } = priceCart(
    [3, 1, 2].map((store) => line(store, 20_000)),
    coupon({ value: 10_000 }),
    0,
  );
  expect(groups.map((group) => group.discount)).toEqual([3334, 3333, 3333]);
});

it("counts a store's coupon against free shipping, and says when that raises the total", () => {
  const lines = [line(1, 51_000), line(2, 51_000)];
  expect(priceCart(lines, coupon({ value: 2000, storeId: 1 }), 0)).toMatchObject({
    groups: [
      { discount: 2000, toFreeShipping: 1000, total: 53_990 },
      { discount: 0, total: 51_000 },
    ],
    voucherRaisesTotal: true,
  });
  expect(priceCart(lines, coupon({ value: 20_000 }), 0)).toMatchObject({ shipping: 0, voucherRaisesTotal: false });
});

it('holds the minimum spend against the eligible items before discount', () => {
  const terms = coupon({ value: 5000, minSpend: 20_000, storeId: 1 });
  expect(priceCart([line(1, 20_000)], terms, 0).discount).toBe(5000);
  expect(priceCart([line(1, 19_999), line(2, 90_000)], terms, 0)).toMatchObject({
    voucherFault: 'VOUCHER_MIN_SPEND',
    discount: 0,
  });
});

it('leaves the totals alone for an expired voucher', () => {
  const lines = [line(1, 42_000)];
  expect(priceCart(lines, coupon({ value: 100 }), 2)).toEqual({
    ...priceCart(lines, null, 2),
    voucherFault: 'VOUCHER_EXPIRED',
  });
});

const kurus = fc.oneof(fc.integer({ min: 1, max: 60_000 }), fc.integer({ min: 1, max: 1_000_000_000 }));

it('spreads to the kuruş, each share within one of exact', () => {
  fc.assert(
    fc.property(kurus, fc.array(kurus, { minLength: 1 }), (amount, weights) => {
      const shares = spread(amount, weights);
      expect(sumOf(shares, Number)).toBe(amount);
      shares.forEach((share, index) =>
        expect(Math.abs(share - (amount * weights[index]) / sumOf(weights, Number))).toBeLessThan(1),
      );
    }),
  );
});

it('adds the groups up to the total, whatever the order of the lines', () => {
  const lines = fc.array(
    fc.tuple(fc.integer({ min: 1, max: 6 }), kurus, fc.integer({ min: 1, max: 99 })).map((parts) => line(...parts)),
    { maxLength: 100, size: 'max' },
  );
  const storeId = fc.option(fc.integer({ min: 1, max: 6 }), { freq: 2 });
  const vouchers = fc.oneof(
    fc.record({ storeId, value: kurus }),
    fc.record({ storeId, balance: kurus }),
    fc.record({ storeId, type: fc.constant('percent'), value: fc.integer({ min: 1, max: 10_000 }) }),
  );
  fc.assert(
    fc.property(lines, vouchers.map(coupon), (cart, voucher) => {
      const { groups, items, shipping, discount, total } = priceCart(cart, voucher, 0);
      expect(total).toBe(items - discount + shipping);
      expect(sumOf(groups, (group) => group.discount)).toBe(discount);
      expect(groups.every((group) => Number.isSafeInteger(group.total) && group.total >= group.shippingFee)).toBe(true);
      const reversed = priceCart(cart.toReversed(), voucher, 0);
      expect(reversed.groups.map((group) => group.total)).toEqual(groups.map((group) => group.total));
    }),
  );
});

it('reads an IBAN as typed, and refuses a slip', () => {
  expect(formatIban(iban.parse('tr33 0006 1005 1978 6457 8413 26'))).toBe('TR33 0006 1005 1978 6457 8413 26');
  for (const wrong of ['TR330006100519786457841327', 'TR33', 'DE89370400440532013000'])
    expect(iban.safeParse(wrong).success).toBe(false);
});
