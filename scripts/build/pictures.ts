// Makes the demo's product photos in the photo storage's own form, so that the demo only has to copy them.
import { createHash } from 'node:crypto';
import { copyFileSync, existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { forEachAtOnce } from '../../server/src/at-once';
import { PICTURE_FOLDER, PICTURE_INDEX } from '../../server/src/demo/pictures';
import { SAMPLE_STORES } from '../../server/src/demo/stock/stores';
import { photoFolder } from '../../server/src/photos/storage';
import { composePhoto } from './pictures/compose';

const SOURCES = 'scripts/build/pictures';
const AT_ONCE = 4;

const products = SAMPLE_STORES.flatMap((store) => store.products);
const pictures = [...new Set(products.flatMap((product) => product.pictures))];

// Most edits to the demo leave its pictures as they are, and drawing them takes a while.
const recipe = createHash('sha256').update(pictures.join());
for (const file of readdirSync(SOURCES)) recipe.update(readFileSync(join(SOURCES, file)));
const stamp = join(PICTURE_FOLDER, `.${recipe.digest('hex')}`);

if (!existsSync(stamp)) {
  rmSync(PICTURE_FOLDER, { recursive: true, force: true });
  mkdirSync(PICTURE_FOLDER, { recursive: true });
  const storage = photoFolder(PICTURE_FOLDER);
  const names: Record<string, string> = {};
  await forEachAtOnce(AT_ONCE, pictures, async (picture) => {
    names[picture] = await storage.save(await composePhoto(picture));
  });
  writeFileSync(PICTURE_INDEX, JSON.stringify(names));
  copyFileSync(join(SOURCES, 'LICENSE.txt'), join(PICTURE_FOLDER, 'LICENSE.txt'));
  writeFileSync(stamp, '');
}
