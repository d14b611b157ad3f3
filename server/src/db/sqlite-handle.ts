import Sqlite from 'better-sqlite3';
import type { CompiledQuery, QueryResult } from 'kysely';
import { LRUCache } from 'lru-cache';

/** One SQLite connection, with its statements kept prepared. */
export class Handle {
  readonly file: Sqlite.Database;
  private readonly statements = new LRUCache<string, Sqlite.Statement>({
    max: 500,
    memoMethod: (sql) => this.file.prepare(sql),
  });

  constructor(path: string) {
    this.file = new Sqlite(path);
    this.file.pragma('journal_mode = WAL');
    this.file.pragma('synchronous = FULL');
    this.file.pragma('foreign_keys = ON');
    this.file.pragma('temp_store = MEMORY');
  }

  prepare(sql: string): Sqlite.Statement {
    return this.statements.memo(sql);
  }

  run<Row>({ sql, parameters }: CompiledQuery): QueryResult<Row> {
    const statement = this.prepare(sql);
    if (statement.reader) return { rows: statement.all(parameters) as Row[] };
    return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
  }
}
