import { sql } from 'kysely';
import { expect, it } from 'vitest';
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

it('refuses a database that a newer release wrote', async () => {
  const server = await startServer({ onDisk: true });
  await server.db.insertInto('migrations').values({ name: '999-future' }).execute();
  await expect(startServer({ onDisk: true, settings: server.environment })).rejects.toThrow('newer Toptan');
});
