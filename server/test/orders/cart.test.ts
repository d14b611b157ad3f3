import { applyVoucherRoute, offersRoute } from '@toptan/contract/cart';
import { toKurus, toLira } from '@toptan/contract/money';
import { priceCart } from '@toptan/contract/pricing';
import { sumOf } from '@toptan/contract/shares';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addVoucher, orderBody, placeOrder, tryOrder } from '../support/orders';
import { addMember, addProduct } from '../support/seed';
import { openShop, operate, tally, times, voucherRow } from './shop';

const linesOf = (...lines) => ({ lines: orderBody(lines).lines });
const quantities = ({ body }) => body.lines.map((line) => [Number(line.variantId), line.qty]);
const apply = (server, code, ...lines) => server.post('/cart/voucher', { code, ...linesOf(...lines) });

it('tells a guest what the variants cost now, and leaves out what is not on sale', async () => {
  const { server, stores, a, b } = await openShop();
  await server.db.updateTable('variants').set({ archived: 1 }).where('id', '=', b.id).execute();
  expect((await server.get(`/cart/offers?variantIds=${a.id},${b.id},999`)).body.offers).toEqual([
    {
      variantId: String(a.id),
      categoryId: 'kitchenware',
      productId: String(a.productId),
      title: 'Çay Bardağı',
      optionLabel: 'Adet',
      price: 420,
      stock: 10,
      photo: null,
      dispatchDays: 2,
      store: { id: String(stores[0].id), name: 'Mağaza A', freeShippingThreshold: 500, shippingFee: 49.9 },
    },
  ]);
});

describe("a member's cart", () => {
  it('takes absolute quantities and merges by the larger', async () => {
    const { server, a, b } = await openShop();
    const member = await addMember(server);
    await member.patch('/cart', linesOf([a, 5]));
    expect(quantities(await member.patch('/cart', linesOf([b, 9], [b, 2], [a, 3], [{ id: 999 }])))).toEqual([
      [a.id, 3],
      [b.id, 2],
    ]);
    expect(quantities(await member.post('/cart/merge', linesOf([a, 1], [b, 7])))).toEqual([
      [a.id, 3],
      [b.id, 7],
    ]);
    expect(quantities(await member.patch('/cart', linesOf([a, 0])))).toEqual([[b.id, 7]]);
    expect(quantities(await (await addMember(server)).get('/cart'))).toEqual([]);
  });

  it('keeps a line whose product is gone until it returns', async () => {
    const { server, a } = await openShop();
    const member = await addMember(server);
    await member.patch('/cart', linesOf([a, 2]));
    await server.db.updateTable('products').set({ active: 0 }).execute();
    expect((await member.get('/cart')).body.lines).toMatchObject([{ qty: 2, title: 'Çay Bardağı', offer: null }]);
    await server.db.updateTable('products').set({ active: 1 }).execute();
    expect((await member.get('/cart')).body.lines).toMatchObject([{ qty: 2, offer: { price: 420 } }]);
  });

  it('loses the lines that were ordered', async () => {
    const { server, a, b } = await openShop();
    const member = await addMember(server);
    await member.patch('/cart', linesOf([a], [b]));
    await placeOrder(member, [[a]]);
    expect(quantities(await member.get('/cart'))).toEqual([[b.id, 1]]);
  });

  it('holds 100 lines, which make one order', async () => {
    const { server, stores, a } = await openShop();
    const lines = (await addProduct(server, stores[0], { variants: Array(100).fill({ price: 1 }) })).variants.map(
      (variant) => [variant],
    );
    const member = await addMember(server);
    await member.patch('/cart', linesOf(...lines));
    expect((await member.post('/cart/merge', linesOf([a]))).body.code).toBe('CART_FULL');
    expect(quantities(await member.get('/cart'))).toHaveLength(100);
    expect((await placeOrder(member, lines)).total).toBe(149.9);
  });
});

describe('a voucher', () => {
  it('is found in any spelling, and applying takes nothing', async () => {
    const { server, a } = await openShop();
    const coupon = await operate(server, 'voucher', 'issue', 'Hoş-Geldin', '--percent', '%12,5');
    for (const code of ['hosgeldin', 'HOŞ GELDİN', 'HOSGELDIN']) {
      expect((await apply(server, code, [a])).body).toMatchObject({
        voucher: { value: 12.5 },
        discount: 52.5,
        total: 417.4,
      });
    }
    expect((await voucherRow(server, coupon)).usesLeft).toBe(1);
  });

  it('is refused for its own reason, in the cart and in the order', async () => {
    const { server, stores, a, b } = await openShop();
    await addVoucher(server, { code: 'OLD', validUntil: server.clock.time - 1 });
    await addVoucher(server, { code: 'BIG', minSpend: 420.01 });
    await addVoucher(server, { code: 'OTHER', storeId: stores[1].id });
    await placeOrder(server, [[b]], { voucherCode: (await addVoucher(server, { code: 'USED' })).code });
    await operate(server, 'voucher', 'disable', (await addVoucher(server, { code: 'OFF' })).code);
    const refusals = {
      OLD: { code: 'VOUCHER_EXPIRED' },
      OFF: { code: 'VOUCHER_EXPIRED' },
      BIG: { code: 'VOUCHER_MIN_SPEND', minSpend: 420.01 },
      OTHER: { code: 'VOUCHER_WRONG_STORE', storeName: 'Mağaza B' },
      USED: { code: 'VOUCHER_USED_UP' },
      NONE: { code: 'VOUCHER_UNKNOWN' },
    };
    for (const [voucherCode, body] of Object.entries(refusals)) {
      expect(await apply(server, voucherCode, [a])).toMatchObject({ status: 422, body });
      expect(await tryOrder(server, [[a]], { voucherCode })).toMatchObject({ status: 422, body });
    }
  });

  it('keeps ₺80 of a ₺300 gift spent on ₺220, and never pays for shipping', async () => {
    const { server, a } = await openShop({ prices: [220] });
    const { code } = await operate(server, 'voucher', 'issue', '--gift', '300');
    expect(await placeOrder(server, [[a]], { voucherCode: code })).toMatchObject({ discount: 220, total: 49.9 });
    expect((await operate(server, 'voucher', 'list')).items).toMatchObject([{ code, balance: 80 }]);
  });

  it('lasts to the end of its last day in Istanbul', async () => {
    const { server, a } = await openShop();
    await operate(server, 'voucher', 'issue', 'CUMA', '--amount', '50', '--until', '2027-01-08');
    server.clock.time = Date.parse('2027-01-08T23:59:59+03:00');
    expect((await apply(server, 'cuma', [a])).status).toBe(200);
    server.clock.time += 1000;
    expect((await apply(server, 'cuma', [a])).body.code).toBe('VOUCHER_EXPIRED');
  });

  it('is not issued on bad terms', async () => {
    const { server } = await openShop();
    await operate(server, 'voucher', 'issue', 'YAZ', '--amount', '5');
    const attempts = [
      '',
      'yaz --gift 5',
      '!? --gift 5',
      '--percent 101',
      '--amount 0',
      '--amount 1.250',
      '--amount 5 --gift 5',
      '--amount 5 --uses 0',
      '--gift 5 --until 2027-01-07',
      '--gift 5 --store Yok',
    ];
    for (const attempt of attempts)
      expect((await server.cli('voucher', 'issue', ...attempt.split(' ').filter(Boolean))).code, attempt).toBe(1);
    expect((await operate(server, 'voucher', 'list')).total).toBe(1);
  });

  it('can be guessed at only so often', async () => {
    const { server, a } = await openShop();
    expect(tally(await times(102, (index) => apply(server, `X${index}`, [a])))).toEqual({
      VOUCHER_UNKNOWN: 100,
      TOO_MANY_REQUESTS: 2,
    });
  });
});

it('charges what the cart on the phone showed, shipment by shipment', async () => {
  const { server, stores, variants } = await openShop({ prices: [0.07, 33.33, 166.67, 499.99], stock: 100_000 });
  const carts = fc.uniqueArray(fc.tuple(fc.constantFrom(...variants), fc.integer({ min: 1, max: 99 })), {
    minLength: 1,
    selector: ([variant]) => variant.id,
  });
  const terms = fc.oneof(
    fc.record({ type: fc.constant('percent'), value: fc.integer({ min: 1, max: 10_000 }).map(toLira) }),
    fc.record({ kind: fc.constantFrom('coupon', 'gift'), value: fc.integer({ min: 1, max: 500_000 }).map(toLira) }),
  );

  const property = fc.asyncProperty(carts, terms, fc.boolean(), async (cart, worth, isStores) => {
    const storeId = isStores ? stores[variants.indexOf(cart[0][0])].id : null;
    const { code } = await addVoucher(server, { ...worth, storeId });
    const { voucher } = applyVoucherRoute.schema.response[200].parse((await apply(server, code, ...cart)).body);
    const ids = cart.map(([variant]) => variant.id);
    const { offers } = offersRoute.schema.response[200].parse(
      (await server.get(`/cart/offers?variantIds=${ids}`)).body,
    );
    const shown = priceCart(
      offers.map((offer) => ({ ...offer, qty: cart[ids.indexOf(offer.variantId)][1] })),
      voucher,
      server.clock.time,
    );

    const order = await placeOrder(server, cart, { voucherCode: code, expectedTotal: toLira(shown.total) });
    expect(order.shipments.map((shipment) => toKurus(shipment.total))).toEqual(
      shown.groups.map((group) => group.total),
    );
    expect(sumOf(order.shipments, (shipment) => toKurus(shipment.total))).toBe(toKurus(order.total));
  });
  await fc.assert(property, { numRuns: 40 });
});
