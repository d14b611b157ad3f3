import { PassThrough } from 'node:stream';
import { MAX_LINES } from '@toptan/contract/cart';
import { expect, it } from 'vitest';
import { times } from '../orders/shop';
import { placeOrder, tryOrder } from '../support/orders';
import { addProduct } from '../support/seed';
import { startServer } from '../support/server';
import { startStore } from '../support/store';

it('refuses a body over 256 KB without waiting for it', async () => {
  const server = await startServer();
  const announced = { 'content-type': 'application/json', 'content-length': String(256 * 1024 + 1) };
  const neverSent = new PassThrough();
  expect(await server.post('/auth/login', neverSent, announced)).toMatchObject({
    status: 413,
    body: { code: 'TOO_LARGE' },
  });
});

it('takes an order of 100 lines, and refuses one more', async () => {
  const { server, store } = await startStore();
  const options = Array.from({ length: MAX_LINES + 1 }, (_, n) => ({ optionLabel: `${n}`, price: 1 }));
  const lines = (await addProduct(server, store, { variants: options })).variants.map((variant) => [variant]);
  expect((await tryOrder(server, lines)).body).toMatchObject({ code: 'INVALID_REQUEST', fields: [{ path: 'lines' }] });
  expect((await placeOrder(server, lines.slice(1))).shipments[0].lines).toHaveLength(100);
});

it('refuses the 1,201st write in a minute, says when to try again, and still answers reads', async () => {
  const server = await startServer();
  const replies = await times(1201, () => server.post('/auth/logout', {}));
  expect(replies.filter(({ status }) => status === 429)).toMatchObject([
    { headers: { 'retry-after': expect.stringMatching(/^\d+$/) } },
  ]);
  expect((await server.get('/products')).status).toBe(200);
});
