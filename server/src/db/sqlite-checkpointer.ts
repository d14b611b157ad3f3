import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import type { Handle } from './sqlite-handle';

/** In pages of the log. SQLite itself steps in only at `limit`, which lets the log start over under constant load. */
const BACKLOG = { usual: 1000, limit: 10_000 };

// Given as text, because a file of its own would have to be found both among the sources and in the bundle.
const THREAD = `
  const { parentPort, workerData } = require('node:worker_threads');
  const file = new (require(workerData.library))(workerData.path, { fileMustExist: true });
  file.pragma('synchronous = FULL');
  parentPort.on('message', (order) => {
    if (order === 'close') return file.close(), parentPort.close();
    file.pragma('wal_checkpoint(passive)');
    parentPort.postMessage('done');
  });`;

/**
 * Copies the write-ahead log into the database on another thread. Left to itself, SQLite does that in whichever
 * commit fills the log, and every request waits some 20 ms. Commits are durable before they are copied.
 */
export class Checkpointer {
  private thread: Worker | undefined;
  private isBusy = false;

  constructor(private readonly handle: Handle) {
    handle.file.pragma(`wal_autocheckpoint = ${BACKLOG.limit}`);
  }

  afterCommit(): void {
    if (this.isBusy || this.backlog() < BACKLOG.usual) return;
    this.isBusy = true;
    (this.thread ??= this.start()).postMessage('checkpoint');
  }

  async close(): Promise<void> {
    const { thread } = this;
    thread?.ref();
    thread?.postMessage('close');
    if (thread) await once(thread, 'exit').catch(() => undefined);
  }

  /** Never throws, since the commit before it has succeeded whatever happens here. */
  private backlog(): number {
    try {
      const state = this.handle.prepare('pragma wal_checkpoint(noop)').get() as { log: number; checkpointed: number };
      return state.log - state.checkpointed;
    } catch {
      return 0;
    }
  }

  private start(): Worker {
    const workerData = {
      library: createRequire(import.meta.url).resolve('better-sqlite3'),
      path: this.handle.file.name,
    };
    const thread = new Worker(THREAD, { eval: true, execArgv: [], workerData });
    thread.on('message', () => (this.isBusy = false));
    // After a failure, such as a full disk, it stays busy and SQLite's own checkpoints take over.
    thread.on('error', () => (this.thread = undefined));
    thread.unref();
    return thread;
  }
}
