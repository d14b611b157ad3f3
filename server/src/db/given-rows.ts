import {
  PostgresAdapter,
  sql,
  type AliasedRawBuilder,
  type Insertable,
  type InsertQueryBuilder,
  type InsertResult,
  type Selectable,
} from 'kysely';
import type { Db } from './connect';
import type { Tables } from './tables';

export const isPostgres = (db: Db): boolean => db.getExecutor().adapter instanceof PostgresAdapter;

/** PostgreSQL refuses half of a surrogate pair in JSON. Through UTF-8 it becomes U+FFFD, as in any other parameter. */
const wellFormed = (_name: string, value: unknown): unknown =>
  typeof value === 'string' ? Buffer.from(value).toString() : value;

function rowsAsTable<Row>(
  db: Db,
  table: keyof Tables,
  columns: string[],
  rows: object[],
): AliasedRawBuilder<Row, 'given'> {
  const json = JSON.stringify(rows, wellFormed);
  if (isPostgres(db)) return sql<Row>`json_populate_recordset(null::${sql.table(table)}, ${json})`.as('given');
  const fields = columns.map((column) => `value ->> '${column}' as "${column}"`);
  return sql<Row>`(select ${sql.raw(fields.join())} from jsonb_each(${json}))`.as('given');
}

/**
 * Rows with some of a table's columns, as a table named `given` for one statement to join. They travel as one
 * parameter, so the statement is the same however many there are. A column that a row lacks is null.
 */
export const givenRows: <Table extends keyof Tables, Column extends keyof Selectable<Tables[Table]> & string>(
  db: Db,
  table: Table,
  columns: Column[],
  rows: Partial<Pick<Selectable<Tables[Table]>, NoInfer<Column>>>[],
) => AliasedRawBuilder<Pick<Selectable<Tables[Table]>, Column>, 'given'> = rowsAsTable;

/** Like `insertInto(table).values(rows)`, in a statement that can stay prepared. The first row names the columns. */
export function insertRows<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: Insertable<Tables[Table]>[],
): InsertQueryBuilder<Tables, Table, InsertResult> {
  const columns = Object.keys(rows[0] ?? {});
  const names = sql.raw(columns.map((column) => `"${column}"`).join());
  // Without the `where`, SQLite would read the `on` of an upsert as that of a join.
  const given = sql`select ${names} from ${rowsAsTable(db, table, columns, rows)} where true`;
  return db
    .insertInto(table)
    .columns(columns as never[])
    .expression(given);
}
