import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { dataTablesOf } from '../../src/upkeep/table-layout';
import { scratchFolder } from '../support/database';
import { addVoucher, deliveredOrder, paidOrder, placeOrder } from '../support/orders';
import { addMember, addProduct, addStore } from '../support/seed';
import { startServer } from '../support/server';
import { picture } from '../support/uploads';

const ON_SQLITE = { DATABASE_URL: '' };

const description = '{"ölçü": 1/2"}\\\n\t🔧 null';

async function tradingServer() {
  const server = await startServer({ onDisk: true });
  const photos = JSON.stringify([await server.market.photos.save(await picture().toBuffer())]);
  const { variants } = await addProduct(server, await addStore(server), {
    photos,
    stock: 500,
    sku: '007',
    description,
  });
  const rows = Array.from({ length: 2500 }, (_, n) => ({
    productId: variants[0].productId,
    optionLabel: `${n}`,
    price: 1,
    stock: 0,
  }));
  await server.db.insertInto('variants').values(rows).execute();
  await addVoucher(server, { code: 'YUZ' });
  await deliveredOrder(server, [[variants[0], 2]], { by: await addMember(server), voucherCode: 'YUZ' });
  await placeOrder(server, [[variants[0]]]);
  return { server, variant: variants[0] };
}

async function contentsOf({ db, environment }, tables) {
  const rows = {};
  for (const { name, primaryKey } of tables) {
    const order = sql.join(primaryKey.map((column) => sql.id(column)));
    rows[name] = (await sql`select * from ${sql.id(name)} order by ${order}`.execute(db)).rows;
  }
  const folder = join(environment.TOPTAN_DATA, 'photos');
  return { rows, photos: readdirSync(folder).map((name) => [name, readFileSync(join(folder, name), 'hex')]) };
}

it('restores what it saved, into a running server and across engines, and trade goes on', async () => {
  const { server, variant } = await tradingServer();
  const folder = join(scratchFolder(), 'backup');
  expect(await server.cli('backup', folder)).toMatchObject({ code: 0 });
  const onSqlite = await startServer({ onDisk: true, settings: ON_SQLITE });
  const tables = await dataTablesOf(onSqlite.db);

  for (const copy of [onSqlite, await startServer({ onDisk: true })]) {
    expect(await copy.cli('restore', folder)).toMatchObject({ code: 0 });
    expect(await contentsOf(copy, tables)).toEqual(await contentsOf(server, tables));
    expect((await copy.get('/products?q=cay')).body.total).toBe(1);
    await expect(copy.db.deleteFrom('stores').execute()).rejects.toThrow(/foreign key/i);
    await paidOrder(copy, [[variant]]);
    expect(await copy.cli('check')).toMatchObject({ code: 0 });
  }
});

it('saves one consistent moment while orders come in', async () => {
  const { server, variant } = await tradingServer();
  const folder = join(scratchFolder(), 'backup');
  const trade = async () => {
    for (let turn = 0; turn < 40; turn++) await paidOrder(server, [[variant]]);
  };
  await Promise.all([trade(), server.cli('backup', folder)]);

  const copy = await startServer({ onDisk: true });
  expect(await copy.cli('restore', folder)).toMatchObject({ code: 0 });
  expect(await copy.cli('check')).toMatchObject({ code: 0 });
});

it('overwrites neither a backup nor a marketplace', async () => {
  const { server } = await tradingServer();
  const folder = scratchFolder();
  expect((await server.cli('restore', folder)).err).toContain('is not a backup');
  await server.cli('backup', folder);
  expect(await server.cli('backup', folder)).toMatchObject({ code: 1, err: expect.stringContaining('not empty') });
  expect(await server.cli('restore', folder)).toMatchObject({
    code: 1,
    err: expect.stringContaining('never overwrites'),
  });
});

it('fails the check when a kuruş is missing', async () => {
  const { server } = await tradingServer();
  await server.db
    .updateTable('orders')
    .set({ total: sql`total - 1` })
    .execute();
  expect(await server.cli('check')).toMatchObject({ code: 1, err: expect.stringContaining('do not add up') });
});
