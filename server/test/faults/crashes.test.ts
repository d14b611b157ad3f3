import { setTimeout as sleep } from 'node:timers/promises';
import { expect, it, onTestFinished } from 'vitest';
import { startPostgres } from '../../../scripts/postgres';
import { POSTGRES_URL } from '../support/database';
import { callerOf, checkOutThrough, expectNothingLost, openShop } from './checkouts';

it('keeps every acknowledged order through kill -9', async () => {
  const setting = await openShop();
  const first = await setting.serve();
  const requests = await checkOutThrough(callerOf(first), setting.variant, () => first.stop('SIGKILL'));
  await expectNothingLost(setting, callerOf(await setting.serve()), requests);
});

it.runIf(POSTGRES_URL)('keeps every acknowledged order, and keeps serving, when PostgreSQL crashes', async () => {
  const postgres = await startPostgres();
  onTestFinished(postgres.remove);
  const setting = await openShop({ DATABASE_URL: postgres.url });
  const call = callerOf(await setting.serve());
  const requests = await checkOutThrough(call, setting.variant, postgres.crashAndRestart);
  await sleep(200);
  await expectNothingLost(setting, call, requests);
  expect((await call('GET', '/api/products?q=cay')).body.total).toBe(1);
});
