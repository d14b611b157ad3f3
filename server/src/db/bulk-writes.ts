import { sql, type Insertable, type InsertQueryBuilder, type InsertResult, type RawBuilder } from 'kysely';
import { isPostgres, type Db } from './connect';
import type { Tables } from './tables';

/** Rows for a table, of which `columns` are written. */
interface Rows<Column extends string, Key = unknown> {
  table: string;
  columns: readonly Column[];
  rows: (Record<Column, unknown> & Key)[];
}

const listOf = (columns: readonly string[]): RawBuilder<unknown> => sql.raw(columns.map((name) => `"${name}"`).join());

/** PostgreSQL refuses half a surrogate pair in JSON. Here it becomes U+FFFD, as it does in any other parameter. */
const jsonOf = (rows: unknown[]): string =>
  JSON.stringify(rows).replace(/\\(?:\\|(ud[89a-f]..))/g, (escape, half) => (half ? '\uFFFD' : escape));

/**
 * The rows as a query, in their order. They travel as one JSON value, which is far cheaper than a parameter a cell
 * and lets the statement stay prepared. A cell that a row lacks is null.
 */
export function selectRows<Column extends string>(
  db: Db,
  table: string,
  columns: readonly Column[],
  rows: Partial<Record<NoInfer<Column>, unknown>>[],
): RawBuilder<unknown> {
  if (isPostgres(db)) {
    return sql`select ${listOf(columns)} from json_populate_recordset(null::${sql.id(table)}, ${jsonOf(rows)})`;
  }
  const cells = columns.map((name, place) => `value ->> ${place} as "${name}"`);
  const arrays = rows.map((row) => columns.map((name) => row[name]));
  // Without the `where`, SQLite would read the `on` of an upsert as that of a join.
  return sql`select ${sql.raw(cells.join())} from jsonb_each(${jsonOf(arrays)}) where true`;
}

/** Stands in for `insertInto(table).values(rows)`, of at least one row. The first names the columns. */
export function insertMany<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: Insertable<Tables[Table]>[],
): InsertQueryBuilder<Tables, Table, InsertResult> {
  const columns = Object.keys(rows[0] ?? {}) as never[];
  return db
    .insertInto(table)
    .columns(columns)
    .expression(selectRows(db, table, columns, rows));
}

const insertion = <Column extends string>(db: Db, { table, columns, rows }: Rows<Column>): RawBuilder<unknown> =>
  sql`insert into ${sql.id(table)} (${listOf(columns)}) ${selectRows(db, table, columns, rows)}`;

export async function insertRows<Column extends string>(db: Db, given: Rows<Column>): Promise<void> {
  if (given.rows.length > 0) await insertion(db, given).execute(db);
}

/** Returns the new ids, in the order of the rows. */
export async function insertNumberedRows<Column extends string>(db: Db, given: Rows<Column>): Promise<number[]> {
  if (given.rows.length === 0) return [];
  const { rows } = await sql<{ id: number }>`${insertion(db, given)} returning id`.execute(db);
  // Ids are given in the order of the rows, but may come back in any.
  return rows.map((row) => row.id).sort((a, b) => a - b);
}

/** Gives each row, found by its id, its own values in one statement. */
export async function updateRows<Column extends string>(
  db: Db,
  { table, columns, rows }: Rows<Column, { id: number }>,
): Promise<void> {
  if (rows.length === 0) return;
  const given = selectRows<Column | 'id'>(db, table, ['id', ...columns], rows);
  const settings = columns.map((name) => sql`${sql.id(name)} = given.${sql.id(name)}`);
  await sql`update ${sql.id(table)} set ${sql.join(settings)}
    from (${given}) as given where ${sql.id(table)}.id = given.id`.execute(db);
}
