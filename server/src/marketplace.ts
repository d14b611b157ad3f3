import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { pino, type Logger } from 'pino';
import { connect, type Connection } from './db/connect';
import { migrate } from './db/migrate';
import { photoFolder, type PhotoStorage } from './photos/storage';
import type { Settings } from './settings';

/** What every route, command and rule works with. */
export interface Marketplace extends Connection {
  settings: Settings;
  /** Milliseconds since the epoch. Rules never read the system clock themselves. */
  now: () => number;
  photos: PhotoStorage;
  log: Logger;
}

export interface OpenOptions {
  now?: () => number;
  /** Keeps the SQLite database in memory. */
  inMemory?: boolean;
}

export const sqliteFileIn = (dataFolder: string): string => join(dataFolder, 'toptan.sqlite');
export const photoFolderIn = (dataFolder: string): string => join(dataFolder, 'photos');

/** Opens the database and brings it up to date. Close it with `db.destroy()`. */
export async function openMarketplace(settings: Settings, options: OpenOptions = {}): Promise<Marketplace> {
  mkdirSync(photoFolderIn(settings.TOPTAN_DATA), { recursive: true, mode: 0o700 });
  const log = pino({ level: settings.LOG_LEVEL });
  const connection = connect(
    settings.DATABASE_URL,
    options.inMemory ? ':memory:' : sqliteFileIn(settings.TOPTAN_DATA),
    log,
  );
  try {
    await migrate(connection);
  } catch (error) {
    await connection.db.destroy();
    throw error;
  }
  return {
    ...connection,
    settings,
    log,
    now: options.now ?? Date.now,
    photos: photoFolder(photoFolderIn(settings.TOPTAN_DATA)),
  };
}
