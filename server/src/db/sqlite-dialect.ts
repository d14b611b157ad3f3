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
import { Handle } from './sqlite-handle';
import { Writer, type Transaction } from './sqlite-writer';

/** What Kysely takes for a connection: it reads on the reader, unless it is in a transaction. */
class Session implements DatabaseConnection {
  transaction: Transaction | undefined;

  constructor(
    private readonly writer: Writer,
    private readonly reader: Handle | undefined,
  ) {}

  async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    if (this.transaction) return this.writer.handle.run(query);
    if (this.reader?.prepare(query.sql).readonly) return this.reader.run(query);
    return this.writer.runAlone(query);
  }

  streamQuery(): never {
    throw new Error('Queries are not streamed: read in batches');
  }
}

function sqliteDriver(path: string): Driver {
  const writer = new Writer(new Handle(path));
  // A database in memory exists in one connection only, so there reads take their turn too.
  const reader = writer.handle.file.memory ? undefined : new Handle(path);
  return {
    init: async () => undefined,
    acquireConnection: async () => new Session(writer, reader),
    beginTransaction: async (session: Session) => void (session.transaction = await writer.begin()),
    commitTransaction: async (session: Session) => session.transaction?.commit(),
    rollbackTransaction: async (session: Session) => session.transaction?.rollback(),
    releaseConnection: async () => undefined,
    destroy: async () => {
      await writer.close();
      reader?.file.close();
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
