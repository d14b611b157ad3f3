import { sql, type Kysely } from 'kysely';
import { createAccountTables } from '../accounts/migration';
import { createCatalogueTables } from '../catalogue/migration';
import { createCommunityTables } from '../community/migration';
import { createRateLimitTable } from '../http/rate-limit-migration';
import { createOrderTables } from '../orders/migration';
import { createSearchTables } from '../search/migration';
import { createSellingTables } from '../selling/migration';
import { createSupportTables } from '../support/migration';
import type { Connection, Db } from './connect';
import type { Migration } from './schema-builder';

/** In the order they run. A released step never changes: add a new one at the end. */
const MIGRATIONS: Record<string, Migration> = {
  '001-catalogue': createCatalogueTables,
  '002-search': createSearchTables,
  '003-accounts': createAccountTables,
  '004-orders': createOrderTables,
  '005-community': createCommunityTables,
  '006-support': createSupportTables,
  '007-selling': createSellingTables,
  '008-rate-limits': createRateLimitTable,
};

const MIGRATION_LOCK = 7_081_995;

async function pendingSteps(db: Db): Promise<[string, Migration][]> {
  const applied = (await db.selectFrom('migrations').select('name').execute()).map((row) => row.name);
  const unknown = applied.find((name) => !(name in MIGRATIONS));
  if (unknown) throw new Error(`A newer Toptan wrote this database (it has the step ${unknown}). Upgrade Toptan.`);
  return Object.entries(MIGRATIONS).filter(([name]) => !applied.includes(name));
}

/**
 * Applies the missing steps, all or none, safely from several processes.
 * Kysely's Migrator takes no lock and opens no transaction on SQLite, so it can't promise that.
 */
export async function migrate({ db, engine }: Connection): Promise<void> {
  await db.transaction().execute(async (trx) => {
    if (engine === 'postgres') await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(trx);
    await trx.schema
      .createTable('migrations')
      .ifNotExists()
      .addColumn('name', 'text', (column) => column.primaryKey())
      .execute();
    for (const [name, step] of await pendingSteps(trx)) {
      await step(trx as unknown as Kysely<unknown>, engine);
      await trx.insertInto('migrations').values({ name }).execute();
    }
  });
}
