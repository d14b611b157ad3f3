import { copyFile, open, readdir } from 'node:fs/promises';
import { join } from 'node:path';

// A backup is a folder laid out like TOPTAN_DATA: toptan.sqlite and photos/.

/** Waits until a file, or a folder's list of names, is on the disk. */
export async function flush(path: string): Promise<void> {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

const COPIES_AT_ONCE = 32;

/** Returns how many files it copied. */
export async function copyPhotos(from: string, to: string): Promise<number> {
  const names = (await readdir(from)).filter((name) => name.endsWith('.webp'));
  const waiting = names.values();
  const copyWaiting = async (): Promise<void> => {
    for (const name of waiting) {
      await copyFile(join(from, name), join(to, name));
      await flush(join(to, name));
    }
  };
  await Promise.all(Array.from({ length: COPIES_AT_ONCE }, copyWaiting));
  await flush(to);
  return names.length;
}
