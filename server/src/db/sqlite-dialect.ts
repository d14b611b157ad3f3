import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
} from 'kysely';
import { LRUCache } from 'lru-cache';

/** How long a writer waits for another process before it gives up. */
const WRITE_PATIENCE_MS = 15_000;

/** One SQLite connection, with its statements kept prepared. */
class Handle {
  readonly file: Sqlite.Database;
  private readonly statements = new LRUCache<string, Sqlite.Statement>({ max: 500 });

  constructor(path: string) {
    this.file = new Sqlite(path);
    this.file.pragma('journal_mode = WAL');
    this.file.pragma('synchronous = FULL');
    this.file.pragma('foreign_keys = ON');
    this.file.pragma('temp_store = MEMORY');
  }

  prepare(sql: string): Sqlite.Statement {
    const statement = this.statements.get(sql) ?? this.file.prepare(sql);
    this.statements.set(sql, statement);
    return statement;
  }

  run<Row>({ sql, parameters }: CompiledQuery): QueryResult<Row> {
    const statement = this.prepare(sql);
    if (statement.reader) return { rows: statement.all(parameters) as Row[] };
    return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
  }
}

/** The connection that writes. Callers take turns, and wait for other processes without blocking the event loop. */
class Writer {
  private queue = Promise.resolve();

  constructor(readonly handle: Handle) {
    handle.file.pragma('busy_timeout = 0');
  }

  /** Resolves when it is the caller's turn, to the function that ends the turn. */
  takeTurn(): Promise<() => void> {
    const ahead = this.queue;
    return new Promise((start) => {
      this.queue = new Promise((end) => void ahead.then(() => start(end)));
    });
  }

  async whenFree<Result>(write: () => Result): Promise<Result> {
    const deadline = performance.now() + WRITE_PATIENCE_MS;
    for (;;) {
      try {
        return write();
      } catch (error) {
        const busy = error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');
        if (!busy || performance.now() > deadline) throw error;
        await sleep(1);
      }
    }
  }
}

/** What Kysely takes for a connection: it reads on the reader, unless it is in a transaction. */
class Session implements DatabaseConnection {
  private endTurn: (() => void) | undefined;

  constructor(
    private readonly writer: Writer,
    private readonly reader: Handle | undefined,
  ) {}

  async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    if (this.endTurn) return this.writer.handle.run(query);
    if (this.reader?.prepare(query.sql).readonly) return this.reader.run(query);
    const endTurn = await this.writer.takeTurn();
    return this.writer.whenFree(() => this.writer.handle.run<Row>(query)).finally(endTurn);
  }

  streamQuery(): never {
    throw new Error('Queries are not streamed: read in batches');
  }

  async begin(): Promise<void> {
    this.endTurn = await this.writer.takeTurn();
    await this.writer.whenFree(() => this.writer.handle.prepare('begin immediate').run());
  }

  finish(how: 'commit' | 'rollback'): void {
    // After some errors, such as a full disk, SQLite has already rolled back.
    if (how === 'commit' || this.writer.handle.file.inTransaction) this.writer.handle.prepare(how).run();
  }

  release(): void {
    this.endTurn?.();
  }
}

function sqliteDriver(path: string): Driver {
  const writer = new Writer(new Handle(path));
  // A database in memory exists in one connection only, so there reads take their turn too.
  const reader = writer.handle.file.memory ? undefined : new Handle(path);
  return {
    init: async () => undefined,
    acquireConnection: async () => new Session(writer, reader),
    beginTransaction: (session: Session) => session.begin(),
    commitTransaction: async (session: Session) => session.finish('commit'),
    rollbackTransaction: async (session: Session) => session.finish('rollback'),
    releaseConnection: async (session: Session) => session.release(),
    destroy: async () => {
      const endTurn = await writer.takeTurn();
      reader?.file.close();
      writer.handle.file.close();
      endTurn();
    },
  };
}

/**
 * Kysely's own SQLite driver opens transactions with a plain BEGIN, which fails at once when two processes write,
 * and makes reads queue behind writes. This one does neither.
 */
export const sqliteDialect = (path: string): Dialect => ({
  createDriver: () => sqliteDriver(path),
  createAdapter: () => new SqliteAdapter(),
  createQueryCompiler: () => new SqliteQueryCompiler(),
  createIntrospector: (db) => new SqliteIntrospector(db),
});
