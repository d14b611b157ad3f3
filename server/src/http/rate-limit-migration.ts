import { sql } from 'kysely';
import type { Migration } from '../db/schema-builder';

/** The table that rate-limiter-flexible expects. It is unlogged: counters are not worth a disk flush. */
export const createRateLimitTable: Migration = async (db, engine) => {
  if (engine !== 'postgres') return;
  await sql`create unlogged table "rateLimits" (
    key varchar(255) primary key, points integer not null default 0, expire bigint
  )`.execute(db);
};
