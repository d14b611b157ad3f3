import type { CreateTableBuilder, Kysely } from 'kysely';
import type { Engine } from './connect';

/** One step of the schema, written once for both engines. It runs inside a transaction. */
export type Migration = (db: Kysely<unknown>, engine: Engine) => Promise<void>;

/** Starts a table whose `id` counts up from 1 and is never used twice. */
export function numberedTable(db: Kysely<unknown>, engine: Engine, name: string): CreateTableBuilder<string, 'id'> {
  return db.schema
    .createTable(name)
    .addColumn('id', 'integer', (column) =>
      engine === 'sqlite' ? column.primaryKey().autoIncrement() : column.primaryKey().generatedByDefaultAsIdentity(),
    );
}
