import { Kysely, PostgresAdapter } from 'kysely';
import type pg from 'pg';
import type { Logger } from 'pino';
import { openPool, postgresDialect } from './postgres-dialect';
import { sqliteDialect } from './sqlite-dialect';
import type { Tables } from './tables';

/** The database or a transaction on it. Inside a transaction, query through the transaction alone. */
export type Db = Kysely<Tables>;
export type Engine = 'sqlite' | 'postgres';

export interface Connection {
  db: Db;
  engine: Engine;
  /** PostgreSQL's pool, for libraries that take one. */
  pool?: pg.Pool;
}

export const isPostgres = (db: Db): boolean => db.getExecutor().adapter instanceof PostgresAdapter;

/** PostgreSQL when there is a URL, otherwise SQLite at `sqlitePath`. */
export function connect(url: string | undefined, sqlitePath: string, log: Logger): Connection {
  if (url === undefined) return { engine: 'sqlite', db: new Kysely({ dialect: sqliteDialect(sqlitePath) }) };
  const pool = openPool(url, log);
  return { engine: 'postgres', pool, db: new Kysely({ dialect: postgresDialect(pool) }) };
}
