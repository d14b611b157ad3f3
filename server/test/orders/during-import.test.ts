import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { runToptan } from '../../../scripts/toptan-process';
import { scratchFolder } from '../support/database';
import { placeOrder, stockOf, tokenHeader } from '../support/orders';
import { addProduct } from '../support/seed';
import { openShop } from './shop';

const ROWS = 20_000;

it('keeps taking orders and answering searches while another process imports a large list', async () => {
  const { server, stores } = await openShop({ onDisk: true, settings: { TOPTAN_TRUSTED_PROXIES: '127.0.0.1' } });
  const lines = [];
  for (const sku of ['A', 'B'])
    lines.push((await addProduct(server, stores[0], { sku, title: `Matkap ${sku}` })).variants);
  const rows = Array.from({ length: ROWS }, (_, index) => `V${index},Vida ${index},hardware,Adet,5,100`);
  const file = join(scratchFolder(), 'list.csv');
  // The list also reprices the variants that are being bought.
  const repriced = ['B,Matkap B,hardware,Adet,120,', 'A,Matkap A,hardware,Adet,110,'];
  writeFileSync(file, ['sku,title,category,option,price,stock', ...repriced, ...rows].join('\n'));

  let isImporting = true;
  const importing = runToptan(server.environment, 'import', file, '--store', stores[0].name).finally(
    () => (isImporting = false),
  );
  const sizesSeen = new Set();
  for (let round = 0; isImporting; round += 1) {
    const from = { 'x-forwarded-for': `192.0.2.${round % 250}` };
    const buyer = { post: (path, body, headers) => server.post(path, body, { ...headers, ...from }) };
    const order = await placeOrder(buyer, lines);
    expect((await buyer.post(`/orders/${order.id}/cancel`, undefined, tokenHeader(order))).status).toBe(200);
    const search = await server.get('/products?q=vida');
    expect(search.status).toBe(200);
    sizesSeen.add(search.body.total);
    await new Promise((resolve) => setTimeout(resolve, 5));
  }
  await importing;

  expect([...sizesSeen].filter((size) => size > 0 && size < ROWS).length).toBeGreaterThan(0);
  expect((await server.get('/products?q=vida')).body.total).toBe(ROWS);
  expect((await placeOrder(server, lines)).subtotal).toBe(230);
  expect(await stockOf(server, lines[0][0])).toBe(9);
});
