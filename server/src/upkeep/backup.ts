import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import { connect } from '../db/connect';
import { migrate } from '../db/migrate';
import { photoFolderIn, sqliteFileIn, type Marketplace } from '../marketplace';
import { copyPhotos, flush } from './backup-folder';
import { copyRows } from './copy-rows';
import { dataTablesOf } from './table-layout';

function snapshotSqlite({ settings }: Marketplace, file: string): void {
  const source = new Sqlite(sqliteFileIn(settings.TOPTAN_DATA), { readonly: true });
  try {
    source.prepare('vacuum into ?').run(file);
  } finally {
    source.close();
  }
}

async function snapshotPostgres({ db, log }: Marketplace, file: string): Promise<void> {
  const copy = connect(undefined, file, log);
  try {
    await migrate(copy);
    const tables = await dataTablesOf(copy.db);
    const oneMoment = db.transaction().setIsolationLevel('repeatable read');
    await oneMoment.execute((from) => copy.db.transaction().execute((to) => copyRows(tables, from, to)));
  } finally {
    await copy.db.destroy();
  }
}

/** Saves the database as it is at one moment, and the photos, without holding up a server. All or nothing. */
export async function backUp(market: Marketplace, folder: string): Promise<{ photoFiles: number }> {
  if (existsSync(folder) && (await readdir(folder)).length > 0) throw new Error(`${folder} is not empty`);
  await mkdir(dirname(folder), { recursive: true });
  const draft = await mkdtemp(`${folder}.part-`);
  try {
    const [photos, savedPhotos] = [photoFolderIn(market.settings.TOPTAN_DATA), photoFolderIn(draft)];
    await mkdir(savedPhotos);
    // Photos are copied before the snapshot, as one may be pruned after it, and again after, as one may be new.
    const copied = await copyPhotos(photos, savedPhotos);
    await (market.engine === 'sqlite' ? snapshotSqlite : snapshotPostgres)(market, sqliteFileIn(draft));
    await flush(sqliteFileIn(draft));
    await copyPhotos(photos, savedPhotos, copied);
    await flush(draft);
    await rename(draft, folder);
    await flush(dirname(folder));
    return { photoFiles: copied.size };
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
}
