import { CompiledQuery } from 'kysely';
import type { Connection, Db } from '../../db/connect';
import type { SearchChangesTable } from '../tables';

export type Change = Pick<SearchChangesTable, 'kind' | 'subject'>;

/** How far a reader has come: it has not yet seen the stamps in `open`, nor any from `next` on. */
export interface Bookmark {
  next: number;
  open: number[];
}

export interface ChangeLog {
  /** A bookmark behind everything committed so far. */
  end: () => Promise<Bookmark>;
  since: (bookmark: Bookmark) => Promise<{ changes: Change[]; bookmark: Bookmark }>;
}

const rowsOf = async <Row>(db: Db, statement: string, ...parameters: unknown[]): Promise<Row[]> =>
  (await db.executeQuery<Row>(CompiledQuery.raw(statement, parameters))).rows;

/** SQLite has one writer at a time, so stamps are committed in order. */
function sqliteLog(db: Db): ChangeLog {
  const behind = (last?: { stamp: number | null }): Bookmark => ({ next: (last?.stamp ?? 0) + 1, open: [] });
  return {
    end: async () =>
      behind(...(await rowsOf<SearchChangesTable>(db, 'select max(stamp) as stamp from "searchChanges"'))),
    since: async (bookmark) => {
      const unseen = 'select * from "searchChanges" where stamp >= ? order by stamp';
      const changes = await rowsOf<SearchChangesTable>(db, unseen, bookmark.next);
      return { changes, bookmark: changes.length > 0 ? behind(changes.at(-1)) : bookmark };
    },
  };
}

const SNAPSHOT = 'select pg_current_snapshot()::text as snapshot';

// One statement, so that the changes are exactly those its snapshot sees. The upper bound shuts out the stamps of
// a dump from another cluster.
const UNSEEN_WITH_SNAPSHOT = `${SNAPSHOT}, (
  select json_agg(json_build_object('kind', kind, 'subject', subject)) from "searchChanges"
  where (stamp >= $1 and stamp < pg_snapshot_xmax(pg_current_snapshot())::text::bigint) or stamp = any ($2)
) as changes`;

/** PostgreSQL's transactions commit in any order, so the bookmark is a snapshot, which lists those still open. */
function postgresLog(db: Db): ChangeLog {
  const read = async (statement: string, ...parameters: unknown[]): ReturnType<ChangeLog['since']> => {
    const [row] = await rowsOf<{ snapshot: string; changes?: Change[] | null }>(db, statement, ...parameters);
    const [, next, open] = row!.snapshot.split(':');
    return {
      changes: row!.changes ?? [],
      bookmark: { next: Number(next), open: open ? open.split(',').map(Number) : [] },
    };
  };
  return {
    end: async () => (await read(SNAPSHOT)).bookmark,
    since: ({ next, open }) => read(UNSEEN_WITH_SNAPSHOT, next, open),
  };
}

export const changeLogOf = ({ db, engine }: Connection): ChangeLog =>
  engine === 'sqlite' ? sqliteLog(db) : postgresLog(db);
