import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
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

// Counts, sums, money and times all fit a double exactly, but `pg` hands them over as strings.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

/** PostgreSQL when there is a URL, otherwise SQLite at `sqlitePath`. */
export function connect(url: string | undefined, sqlitePath: string, log: Logger): Connection {
  if (url === undefined) return { engine: 'sqlite', db: new Kysely({ dialect: sqliteDialect(sqlitePath) }) };
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: 10_000 });
  // Without listeners, a restart of PostgreSQL would end this process. The pool replaces the lost connections.
  pool.on('error', (error) => log.warn({ reason: error.message }, 'lost an idle database connection'));
  pool.on('connect', (client) => client.on('error', () => undefined));
  return { engine: 'postgres', pool, db: new Kysely({ dialect: new PostgresDialect({ pool }) }) };
}
