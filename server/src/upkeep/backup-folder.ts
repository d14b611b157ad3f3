import { existsSync } from 'node:fs';
import { copyFile, open, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { forEachAtOnce } from '../at-once';

// A backup is a folder laid out like TOPTAN_DATA: toptan.sqlite and photos/.

/** Waits until a file, or a folder's list of names, is on the disk. */
export async function flush(path: string): Promise<void> {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

const COPIES_AT_ONCE = 32;

const photoFilesIn = async (folder: string): Promise<string[]> =>
  (await readdir(folder)).filter((name) => name.endsWith('.webp'));

/** Copies the photo files that are not yet in `copied`, and adds their names to it. */
export async function copyPhotos(from: string, to: string, copied = new Set<string>()): Promise<Set<string>> {
  const names = (await photoFilesIn(from)).filter((name) => !copied.has(name));
  await forEachAtOnce(COPIES_AT_ONCE, names, async (name) => {
    try {
      await copyFile(join(from, name), join(to, name));
    } catch (error) {
      const wasPruned = (error as NodeJS.ErrnoException).code === 'ENOENT' && !existsSync(join(from, name));
      if (wasPruned) return;
      throw error;
    }
    await flush(join(to, name));
    copied.add(name);
  });
  await flush(to);
  return copied;
}
