import { readdirSync, renameSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { DAY } from '@toptan/contract/calendar';
import { photoNamesOf } from '../catalogue/photo-names';
import { photoFolderIn, type Marketplace } from '../marketplace';

/** A photo is stored before a product names it, and an import or a backup may take hours. */
const SPARED_FOR = 7 * DAY;

/** The storage's files, half-written ones included, open with the photo's name. */
const PHOTO_NAME = /^[0-9a-f]{24}(?=\.)/;

/** Sets the file aside first: an upload of the same picture has then either renewed it, or will write it again. */
function deleteUnlessRenewed(path: string, cutoff: number): void {
  const aside = `${path}.part`;
  renameSync(path, aside);
  if (statSync(aside).mtimeMs < cutoff) rmSync(aside);
  else renameSync(aside, path);
}

/** Counts the photo files that no product names and nobody has uploaded for a week, and deletes them if told to. */
export async function prunePhotos(
  { db, settings, now }: Marketplace,
  deleting: boolean,
): Promise<{ files: number; bytes: number }> {
  const [folder, cutoff] = [photoFolderIn(settings.TOPTAN_DATA), now() - SPARED_FOR];
  const products = await db.selectFrom('products').select('photos').execute();
  if (products.length === 0) throw new Error('This database has no products, so it may be the wrong one.');
  const used = new Set(products.flatMap(({ photos }) => photoNamesOf(photos)));

  const unused = { files: 0, bytes: 0 };
  for (const file of readdirSync(folder)) {
    const name = PHOTO_NAME.exec(file)?.[0];
    if (!name || used.has(name)) continue;
    const facts = statSync(join(folder, file), { throwIfNoEntry: false });
    if (!facts || facts.mtimeMs >= cutoff) continue;
    unused.files++;
    unused.bytes += facts.size;
    if (deleting) deleteUnlessRenewed(join(folder, file), cutoff);
  }
  return unused;
}
