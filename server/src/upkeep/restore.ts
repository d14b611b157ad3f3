import { existsSync } from 'node:fs';
import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { connect, type Db } from '../db/connect';
import { migrate } from '../db/migrate';
import { photoFolderIn, sqliteFileIn, type Marketplace } from '../marketplace';
import { copyPhotos } from './backup-folder';
import { loadIntoPostgres, loadIntoSqlite } from './load-rows';
import { dataTablesOf, type TableLayout } from './table-layout';

async function refuseUnlessEmpty(db: Db, tables: TableLayout[]): Promise<void> {
  for (const { name } of tables) {
    const { rows } = await sql`select 1 from ${sql.id(name)} limit 1`.execute(db);
    if (rows.length === 0) continue;
    throw new Error(
      `This marketplace already holds ${name}, and a restore never overwrites. ` +
        'Point TOPTAN_DATA at a new folder, or DATABASE_URL at a new database.',
    );
  }
}

/** Fills an empty marketplace, on either engine, from a backup of either. All rows arrive or none. */
export async function restore(market: Marketplace, folder: string): Promise<{ photoFiles: number }> {
  if (!existsSync(sqliteFileIn(folder))) throw new Error(`${folder} is not a backup: it has no toptan.sqlite`);
  if (existsSync(`${sqliteFileIn(folder)}-wal`))
    throw new Error(`${folder} is in use or was copied while in use. Make backups with "toptan backup".`);
  // An older backup has to be migrated, and the backup itself must stay as it is.
  const scratch = await mkdtemp(join(market.settings.TOPTAN_DATA, 'restoring-'));
  try {
    await copyFile(sqliteFileIn(folder), sqliteFileIn(scratch));
    const source = connect(undefined, sqliteFileIn(scratch), market.log);
    try {
      await migrate(source);
      const tables = await dataTablesOf(source.db);
      await refuseUnlessEmpty(market.db, tables);
      const copied = await copyPhotos(photoFolderIn(folder), photoFolderIn(market.settings.TOPTAN_DATA));
      // Copying the photos may have taken minutes.
      await refuseUnlessEmpty(market.db, tables);
      if (market.engine === 'postgres') await loadIntoPostgres(tables, source.db, market.db);
      else loadIntoSqlite(tables, sqliteFileIn(scratch), sqliteFileIn(market.settings.TOPTAN_DATA));
      return { photoFiles: copied.size };
    } finally {
      await source.db.destroy();
    }
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
}
