import { expect, onTestFinished } from 'vitest';
import { auditOrders } from '../../src/orders/audit';
import { addProduct, addStore } from '../support/seed';
import { startServer } from '../support/server';

/**
 * A server with a store and a variant for each of `prices`, in lira. Shipping is ₺49.90, and free from ₺500.
 * Whatever the test does, the books must add up at its end.
 */
export async function openShop({ prices = [420, 780], stock = 10, audited = true, ...options } = {}) {
  const server = await startServer(options);
  const [stores, variants] = [[], []];
  for (const price of prices) {
    const store = await addStore(server, { name: `Mağaza ${'ABCDEF'[stores.length]}` });
    stores.push(store);
    variants.push((await addProduct(server, store, { price, stock })).variants[0]);
  }
  if (audited) onTestFinished(async () => expect(await auditOrders(server.db)).toEqual([]));
  return { server, stores, variants, a: variants[0], b: variants[1] };
}

/** Runs a command that must succeed, and returns its JSON. */
export async function operate(server, ...args) {
  const { code, out, err } = await server.cli(...args, '--json');
  expect({ code, err }).toEqual({ code: 0, err: '' });
  return JSON.parse(out);
}

export const voucherRow = ({ db }, { code }) =>
  db.selectFrom('vouchers').selectAll().where('code', '=', code).executeTakeFirstOrThrow();

export const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));

/** How many replies had each refusal code, or `ok`. */
export function tally(replies) {
  const counts = {};
  for (const { body } of replies) counts[body.code ?? 'ok'] = (counts[body.code ?? 'ok'] ?? 0) + 1;
  return counts;
}
