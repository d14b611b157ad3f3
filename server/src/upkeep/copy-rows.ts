import { sql } from 'kysely';
import type { Db } from '../db/connect';
import type { TableLayout } from './table-layout';

type Row = Record<string, unknown>;

/** Both engines take at least 32,766 parameters in a statement. */
const PARAMETERS_PER_BATCH = 10_000;

async function* batchesOf(db: Db, { name, columns, primaryKey }: TableLayout): AsyncGenerator<Row[]> {
  const key = sql.join(primaryKey.map((column) => sql.id(column)));
  const size = Math.floor(PARAMETERS_PER_BATCH / columns.length);
  let after = sql``;
  for (;;) {
    const { rows } = await sql<Row>`select * from ${sql.id(name)} ${after} order by ${key} limit ${size}`.execute(db);
    const last = rows.at(-1);
    if (!last) return;
    yield rows;
    after = sql`where (${key}) > (${sql.join(primaryKey.map((column) => last[column]))})`;
  }
}

/** Copies every row with its id, from either engine to either. */
export async function copyRows(tables: TableLayout[], from: Db, to: Db): Promise<void> {
  const target = to.withTables<Record<string, Row>>();
  for (const table of tables) {
    for await (const rows of batchesOf(from, table)) await target.insertInto(table.name).values(rows).execute();
  }
}
