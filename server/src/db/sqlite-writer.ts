import { setImmediate as afterWaitingRequests, setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import type { CompiledQuery, QueryResult } from 'kysely';
import { Checkpointer } from './sqlite-checkpointer';
import type { Handle } from './sqlite-handle';

/** How long a writer waits for another process before it gives up. */
const WRITE_PATIENCE_MS = 15_000;

/** Waits for other processes without blocking the event loop. */
async function whenFree<Result>(write: () => Result): Promise<Result> {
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

export interface Transaction {
  /** Resolves once it is on the disk. */
  commit: () => Promise<void>;
  /** Resolves once what it may have read of other transactions is on the disk, or undone. */
  rollback: () => Promise<void>;
}

/** Transactions that one commit will make durable together. */
class Group {
  settle!: (failure?: unknown) => void;
  /** Resolves to the error that undid them all, if one did. */
  readonly outcome = new Promise<unknown>((resolve) => (this.settle = resolve));
}

/**
 * The connection that writes, on which callers take turns.
 *
 * Flushing the disk is most of a small transaction's time. So those that arrive together run one after another as
 * savepoints of one SQLite transaction, and none of them returns before that is committed.
 */
export class Writer {
  private queue = Promise.resolve();
  private group: Group | undefined;
  private readonly checkpointer: Checkpointer;

  constructor(readonly handle: Handle) {
    handle.file.pragma('busy_timeout = 0');
    this.checkpointer = new Checkpointer(handle);
  }

  /** Runs a statement outside any transaction. */
  runAlone<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    return this.afterCommitting(() => whenFree(() => this.handle.run<Row>(query)));
  }

  async close(): Promise<void> {
    await this.afterCommitting(() => this.checkpointer.close().then(() => this.handle.file.close()));
  }

  async begin(): Promise<Transaction> {
    const endTurn = await this.takeTurn();
    const isFirst = this.group === undefined;
    try {
      await whenFree(() => this.execute(isFirst ? 'begin immediate' : 'savepoint member'));
    } catch (error) {
      endTurn();
      throw error;
    }
    const group = (this.group ??= new Group());
    if (isFirst) void afterWaitingRequests().then(() => this.group === group && this.afterCommitting(() => undefined));

    let hasEnded = false;
    const end = (...statements: string[]): Promise<unknown> => {
      if (hasEnded) return group.outcome;
      hasEnded = true;
      // The next caller starts no sooner than this function returns.
      endTurn();
      this.carryOut(statements);
      return group.outcome;
    };
    return {
      commit: async () => {
        const failure = await (isFirst ? end() : end('release member'));
        if (failure) throw failure;
      },
      rollback: async () => void (await (isFirst ? end('rollback') : end('rollback to member', 'release member'))),
    };
  }

  private execute(sql: string): void {
    this.handle.prepare(sql).run();
  }

  /** Runs statements that end a transaction, and settles the group if that is over now, for better or worse. */
  private carryOut(statements: string[]): void {
    const { file } = this.handle;
    let failure: unknown;
    try {
      // After some errors, such as a full disk, SQLite has rolled everything back by itself.
      if (!file.inTransaction) throw new Error('The transaction was undone by an error of the database');
      for (const statement of statements) this.execute(statement);
      if (file.inTransaction) return;
    } catch (error) {
      failure = error;
    }
    this.group?.settle(failure);
    this.group = undefined;
    if (file.inTransaction) this.execute('rollback');
  }

  private async afterCommitting<Result>(work: () => Result | Promise<Result>): Promise<Result> {
    const endTurn = await this.takeTurn();
    try {
      if (this.group) this.carryOut(['commit']);
      return await work();
    } finally {
      endTurn();
      this.checkpointer.afterCommit();
    }
  }

  /** Resolves when it is the caller's turn, to the function that ends the turn. */
  private takeTurn(): Promise<() => void> {
    const ahead = this.queue;
    return new Promise((start) => {
      this.queue = new Promise((end) => void ahead.then(() => start(end)));
    });
  }
}
