import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import { insertRows } from '../db/bulk-writes';
import type { Db } from '../db/connect';
import type { TableLayout } from './table-layout';

type Row = Record<string, unknown>;

const BATCH_ROWS = 2000;

async function* batchesOf(db: Db, { name, primaryKey }: TableLayout): AsyncGenerator<Row[]> {
  const key = sql.join(primaryKey.map((column) => sql.id(column)));
  let after = sql``;
  for (;;) {
    const batch = sql<Row>`select * from ${sql.id(name)} ${after} order by ${key} limit ${sql.lit(BATCH_ROWS)}`;
    const { rows } = await batch.execute(db);
    const last = rows.at(-1);
    if (!last) return;
    yield rows;
    after = sql`where (${key}) > (${sql.join(primaryKey.map((column) => last[column]))})`;
  }
}

/** Copies every row with its id, from either engine to either. */
export async function copyRows(tables: TableLayout[], from: Db, to: Db): Promise<void> {
  for (const layout of tables) {
    const { name: table, columns } = layout;
    const batches = batchesOf(from, layout);
    // One engine reads the next batch while the other writes this one.
    for (let batch = await batches.next(); !batch.done;) {
      const written = insertRows(to, { table, columns, rows: batch.value });
      [batch] = await Promise.all([nextTurn().then(() => batches.next()), written]);
    }
  }
}
