import { PostgresAdapter, sql, type AliasedRawBuilder, type Selectable } from 'kysely';
import type { Db } from './connect';
import type { Tables } from './tables';

export const isPostgres = (db: Db): boolean => db.getExecutor().adapter instanceof PostgresAdapter;

/** PostgreSQL refuses half of a surrogate pair in JSON. Through UTF-8 it becomes U+FFFD, as in any other parameter. */
const wellFormed = (_name: string, value: unknown): unknown =>
  typeof value === 'string' ? Buffer.from(value).toString() : value;

/**
 * Rows with some of a table's columns, as a table named `given` for one statement to join. They travel as one
 * parameter, so the statement is the same however many there are. A column that a row lacks is null.
 */
export function givenRows<Table extends keyof Tables, Column extends keyof Selectable<Tables[Table]> & string>(
  db: Db,
  table: Table,
  columns: Column[],
  rows: Partial<Pick<Selectable<Tables[Table]>, NoInfer<Column>>>[],
): AliasedRawBuilder<Pick<Selectable<Tables[Table]>, Column>, 'given'> {
  const json = JSON.stringify(rows, wellFormed);
  type Row = Pick<Selectable<Tables[Table]>, Column>;
  if (isPostgres(db)) return sql<Row>`json_populate_recordset(null::${sql.table(table)}, ${json})`.as('given');
  const fields = columns.map((column) => `value ->> '${column}' as "${column}"`);
  return sql<Row>`(select ${sql.raw(fields.join())} from json_each(${json}))`.as('given');
}
