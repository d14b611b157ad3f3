import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rename, writeFile } from 'node:fs/promises';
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

export const photoFolder = (folder: string): PhotoStorage => ({
  async save(original) {
    const name = createHash('sha256').update(original).digest('hex').slice(0, 24);
    const photoFile = join(folder, basename(photoPath(name)));
    if (existsSync(photoFile)) return name;
    // Loaded here, since most commands store no photo and start sooner without sharp.
    const { renderPhoto } = await import('./render');
    const { photo, thumbnail } = await renderPhoto(original);
    await writeWhole(join(folder, basename(thumbnailPath(name))), thumbnail);
    await writeWhole(photoFile, photo);
    return name;
  },
});
