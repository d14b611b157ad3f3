import { sql, type RawBuilder } from 'kysely';
import type { Connection } from './connect';

/** Rows for a table, of which `columns` are written. */
interface Rows<Column extends string, Key = unknown> {
  table: string;
  columns: readonly Column[];
  rows: (Record<Column, unknown> & Key)[];
}

const listOf = (columns: readonly string[]): RawBuilder<unknown> => sql.join(columns.map((name) => sql.id(name)));

/** The rows as a query, in their order. They travel as one JSON value, which is far cheaper than a parameter a cell. */
function selectRows<Column extends string>(
  { engine }: Connection,
  { table, columns, rows }: Rows<Column>,
): RawBuilder<unknown> {
  if (engine === 'postgres') {
    return sql`select ${listOf(columns)} from json_populate_recordset(null::${sql.id(table)}, ${JSON.stringify(rows)})`;
  }
  const cells = columns.map((name, place) => sql`value ->> ${sql.lit(place)} as ${sql.id(name)}`);
  const arrays = rows.map((row) => columns.map((name) => row[name]));
  return sql`select ${sql.join(cells)} from jsonb_each(${JSON.stringify(arrays)})`;
}

const insertion = <Column extends string>(into: Connection, given: Rows<Column>): RawBuilder<unknown> =>
  sql`insert into ${sql.id(given.table)} (${listOf(given.columns)}) ${selectRows(into, given)}`;

export async function insertRows<Column extends string>(into: Connection, given: Rows<Column>): Promise<void> {
  if (given.rows.length > 0) await insertion(into, given).execute(into.db);
}

/** Returns the new ids, in the order of the rows. */
export async function insertNumberedRows<Column extends string>(
  into: Connection,
  given: Rows<Column>,
): Promise<number[]> {
  if (given.rows.length === 0) return [];
  const { rows } = await sql<{ id: number }>`${insertion(into, given)} returning id`.execute(into.db);
  // Ids are given in the order of the rows, but may come back in any.
  return rows.map((row) => row.id).sort((a, b) => a - b);
}

/** Gives each row, found by its id, its own values in one statement. */
export async function updateRows<Column extends string>(
  into: Connection,
  { table, columns, rows }: Rows<Column, { id: number }>,
): Promise<void> {
  if (rows.length === 0) return;
  const given = selectRows<Column | 'id'>(into, { table, columns: ['id', ...columns], rows });
  const settings = columns.map((name) => sql`${sql.id(name)} = given.${sql.id(name)}`);
  await sql`update ${sql.id(table)} set ${sql.join(settings)}
    from (${given}) as given where ${sql.id(table)}.id = given.id`.execute(into.db);
}
