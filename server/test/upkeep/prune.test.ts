import { readdirSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DAY } from '@toptan/contract/calendar';
import { expect, it } from 'vitest';
import { addProduct } from '../support/seed';
import { startStore } from '../support/store';
import { picture } from '../support/uploads';

/** Three photos and a stranger's file, all stored eight days ago. */
async function withOldPhotos() {
  const { server, store } = await startStore();
  server.clock.time = Date.now();
  const save = async (shade) => server.market.photos.save(await picture(shade).toBuffer());
  const names = [await save(0), await save(1), await save(2)];
  const folder = join(server.environment.TOPTAN_DATA, 'photos');
  writeFileSync(join(folder, 'notes.txt'), '');
  const then = new Date(Date.now() - 8 * DAY);
  for (const file of readdirSync(folder)) utimesSync(join(folder, file), then, then);
  return { server, store, save, names, files: () => readdirSync(folder) };
}

it('deletes only old photos that no product names, and only when told to', async () => {
  const { server, store, save, names, files } = await withOldPhotos();
  await addProduct(server, store, { photos: JSON.stringify([names[0]]), active: 0 });
  await save(1);
  const before = files();

  expect((await server.cli('photo', 'prune')).out).toContain('Found 2 unused');
  expect(files()).toEqual(before);
  expect((await server.cli('photo', 'prune', '--delete')).out).toContain('Deleted 2 unused');
  expect(files()).toEqual(before.filter((file) => !file.startsWith(names[2])));

  await save(2);
  expect(files()).toEqual(before);
});

it('deletes nothing by an empty database', async () => {
  const { server, files } = await withOldPhotos();
  expect(await server.cli('photo', 'prune', '--delete')).toMatchObject({ code: 1 });
  expect(files()).toHaveLength(7);
});
