import { sql } from 'kysely';
import type { Db } from '../db/connect';
import { DERIVED_SEARCH_TABLES } from '../search/tables';

export interface TableLayout {
  name: string;
  columns: string[];
  primaryKey: string[];
}

const NOT_DATA: string[] = ['migrations', ...DERIVED_SEARCH_TABLES];

/** The tables that hold the marketplace's data, each after those it refers to. Read from a migrated SQLite database. */
export async function dataTablesOf(sqlite: Db): Promise<TableLayout[]> {
  const ordered = new Map<string, TableLayout>();

  async function visit(name: string): Promise<void> {
    if (ordered.has(name)) return;
    const parents = await sql<{ table: string }>`select "table" from pragma_foreign_key_list(${name})`.execute(sqlite);
    for (const { table } of parents.rows) if (table !== name) await visit(table);
    const { rows } = await sql<{ name: string; pk: number }>`
      select name, pk from pragma_table_info(${name}) order by pk`.execute(sqlite);
    const primaryKey = rows.filter((column) => column.pk > 0).map((column) => column.name);
    ordered.set(name, { name, columns: rows.map((column) => column.name), primaryKey });
  }

  for (const { name } of await sqlite.introspection.getTables()) if (!NOT_DATA.includes(name)) await visit(name);
  return [...ordered.values()];
}
