import { existsSync, statSync } from 'node:fs';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { openMarketplace, sqliteFileIn } from '../../src/marketplace';
import { readSettings } from '../../src/settings';
import { POSTGRES_URL, scratchFolder } from '../support/database';
import { addStore } from '../support/seed';
import { startServer } from '../support/server';

it('loses no write when two servers share a database', async () => {
  const first = await startServer({ onDisk: true });
  const second = await startServer({ onDisk: true, settings: first.environment });
  const { id } = await addStore(first);
  const count = ({ db }) =>
    db.transaction().execute(async (trx) => {
      await trx.selectFrom('stores').selectAll().execute();
      await trx
        .updateTable('stores')
        .set({ starSum: sql`"starSum" + 1` })
        .where('id', '=', id)
        .execute();
    });

  await Promise.all(Array.from({ length: 60 }, (_, turn) => count(turn % 2 ? first : second)));

  expect(await first.db.selectFrom('stores').select('starSum').execute()).toEqual([{ starSum: 60 }]);
});

it('reads committed data while a transaction is open, and forgets one that fails', async () => {
  const server = await startServer({ onDisk: true });
  await addStore(server, { name: 'Before' });
  const names = () => server.db.selectFrom('stores').select('name').execute();

  const failing = server.db.transaction().execute(async (trx) => {
    await trx.updateTable('stores').set({ name: 'After' }).execute();
    expect(await names()).toEqual([{ name: 'Before' }]);
    throw new Error('Changed my mind');
  });

  await expect(failing).rejects.toThrow('Changed my mind');
  expect(await names()).toEqual([{ name: 'Before' }]);
});

/** Opens a store in a transaction of its own, and then does `more` in it. */
const openStore = ({ db, market }, name, more = () => undefined) =>
  db.transaction().execute(async (trx) => {
    await addStore({ market: { ...market, db: trx } }, { name });
    await more(trx);
  });
const storeNames = async ({ db }) =>
  (await db.selectFrom('stores').select('name').orderBy('name').execute()).map((store) => store.name);

it('keeps or forgets each of several transactions that arrive together, before it returns', async () => {
  const server = await startServer({ onDisk: true });
  const other = await startServer({ onDisk: true, settings: server.environment });
  const fail = () => Promise.reject(new Error('Changed my mind'));

  const seen = await Promise.all(
    [['A', fail], ['B'], ['C', fail], ['D']].map(async ([name, more]) => {
      await openStore(server, name, more).catch(() => undefined);
      return (await storeNames(other)).includes(name);
    }),
  );

  expect(seen).toEqual([false, true, false, true]);
  expect(await storeNames(other)).toEqual(['B', 'D']);
});

it.skipIf(POSTGRES_URL).each([
  [
    'their commit fails',
    async (trx) => {
      await sql`pragma defer_foreign_keys = on`.execute(trx);
      await trx.insertInto('sellerInvitations').values({ codeDigest: 'x', storeId: 99, expiresAt: 0 }).execute();
    },
  ],
  ['SQLite undoes them by itself', (trx) => sql`update or rollback stores set name = null`.execute(trx)],
])('acknowledges none of the transactions that share a commit when %s', async (_, spoil) => {
  const server = await startServer({ onDisk: true });

  const outcomes = await Promise.allSettled([openStore(server, 'A'), openStore(server, 'B', spoil)]);
  await openStore(server, 'C');

  expect(outcomes.map((outcome) => outcome.status)).toEqual(['rejected', 'rejected']);
  expect(await storeNames(server)).toEqual(['C']);
});

it("copies SQLite's log into the database meanwhile, and leaves none behind", async () => {
  const folder = scratchFolder();
  const market = await openMarketplace(readSettings({ TOPTAN_DATA: folder }));
  const bytes = 6_000_000;

  await addStore({ market }, { payoutIban: 'x'.repeat(bytes) });

  await expect.poll(() => statSync(sqliteFileIn(folder)).size, { timeout: 20_000 }).toBeGreaterThan(bytes);
  await market.db.destroy();
  expect(existsSync(`${sqliteFileIn(folder)}-wal`)).toBe(false);
});

it('reads on after a newer server has added a column', async () => {
  const server = await startServer({ onDisk: true });
  const { id } = await addStore(server);
  const read = () => server.db.selectFrom('stores').selectAll().where('id', '=', id).execute();
  await read();
  await sql`alter table stores add column motto text`.execute(server.db);

  await read().catch(() => undefined);

  expect(await read()).toMatchObject([{ id, motto: null }]);
});

it('refuses a database that a newer release wrote', async () => {
  const server = await startServer({ onDisk: true });
  await server.db.insertInto('migrations').values({ name: '999-future' }).execute();
  await expect(startServer({ onDisk: true, settings: server.environment })).rejects.toThrow('newer Toptan');
});
