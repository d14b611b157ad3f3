import { createHash, randomUUID } from 'node:crypto';
import { rename, utimes, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { photoPath, thumbnailPath } from '@toptan/contract/catalogue';

export interface PhotoStorage {
  /** Stores a picture with its thumbnail and returns its name. The same bytes always get the same name. */
  save: (original: Buffer) => Promise<string>;
}

/** A reader sees the whole file or none of it, even after a crash. */
async function writeWhole(path: string, bytes: Buffer): Promise<void> {
  const draft = `${path}.${randomUUID()}.part`;
  await writeFile(draft, bytes, { flush: true });
  await rename(draft, path);
}

/** Dates a file anew, so that pruning spares it. False if it isn't there, or is another user's. */
const renew = (path: string): Promise<boolean> =>
  utimes(path, new Date(), new Date()).then(
    () => true,
    () => false,
  );

export const photoFolder = (folder: string): PhotoStorage => ({
  async save(original) {
    const name = createHash('sha256').update(original).digest('hex').slice(0, 24);
    const photoFile = join(folder, basename(photoPath(name)));
    const thumbnailFile = join(folder, basename(thumbnailPath(name)));
    if ((await renew(photoFile)) && (await renew(thumbnailFile))) return name;
    // Loaded here, since most commands store no photo and start sooner without sharp.
    const { renderPhoto } = await import('./render');
    const { photo, thumbnail } = await renderPhoto(original);
    await writeWhole(thumbnailFile, thumbnail);
    await writeWhole(photoFile, photo);
    return name;
  },
});
