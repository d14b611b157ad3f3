import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import type { Db } from '../db/connect';
import { copyRows } from './copy-rows';
import type { TableLayout } from './table-layout';

// Each engine's fast way to fill empty tables from a SQLite file. All rows arrive or none.

/** SQLite reads the other file itself. Its own connection keeps the attachment out of the marketplace's. */
export function loadIntoSqlite(tables: TableLayout[], sourceFile: string, targetFile: string): void {
  const target = new Sqlite(targetFile);
  try {
    target.pragma('synchronous = FULL');
    target.prepare('attach ? as saved').run(sourceFile);
    const copy = target.transaction(() => {
      for (const { name, columns } of tables) {
        const list = columns.map((column) => `"${column}"`).join();
        target.exec(`insert into main."${name}" (${list}) select ${list} from saved."${name}"`);
      }
    });
    copy.immediate();
  } finally {
    target.close();
  }
}

/** PostgreSQL checks a foreign key that is added to a full table in one pass, far faster than row by row. */
async function withForeignKeysAfter(trx: Db, tables: TableLayout[], fill: () => Promise<void>): Promise<void> {
  const { rows: keys } = await sql<{ owner: string; name: string; definition: string }>`
    select owner, conname as name, pg_get_constraintdef(oid) as definition
    from unnest(${tables.map(({ name }) => name)}::text[]) as owner
    join pg_constraint on conrelid = quote_ident(owner)::regclass and contype = 'f'`.execute(trx);
  for (const { owner, name } of keys) await trx.schema.alterTable(owner).dropConstraint(name).execute();
  await fill();
  for (const { owner, name, definition } of keys) {
    await sql`alter table ${sql.id(owner)} add constraint ${sql.id(name)} ${sql.raw(definition)}`.execute(trx);
  }
}

/** PostgreSQL's id counters don't notice rows that bring their own id. */
async function advanceIds(trx: Db, tables: TableLayout[]): Promise<void> {
  for (const { name } of tables.filter(({ primaryKey }) => primaryKey.join() === 'id')) {
    const counter = sql`pg_get_serial_sequence(quote_ident(${name}), 'id')`;
    await sql`select setval(${counter}, max(id)) from ${sql.id(name)}`.execute(trx);
  }
}

export async function loadIntoPostgres(tables: TableLayout[], source: Db, target: Db): Promise<void> {
  await target.transaction().execute(async (trx) => {
    await withForeignKeysAfter(trx, tables, () => copyRows(tables, source, trx));
    await advanceIds(trx, tables);
  });
  await sql`analyze`.execute(target);
}
