import { mkdirSync, readdirSync, symlinkSync } from 'node:fs';
import { join, relative } from 'node:path';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { photoFolderIn } from '../../src/marketplace';
import { scratchFolder } from '../support/database';
import { startImporting } from './lists';

const paint = (path, background) => sharp({ create: { width: 40, height: 30, channels: 3, background } }).toFile(path);
const listWith = (...cells) => [
  'title,category,price,photos',
  ...cells.map((cell, place) => `Ürün ${place},food,5,${cell}`),
];

test('photos beside the list are stored with thumbnails, once, and not by a dry run', async () => {
  const { app, get, load, folder, catalogue, forbidWrites, environment } = await startImporting();
  mkdirSync(join(folder, 'foto'));
  await paint(join(folder, 'foto', 'ön yüz.jpg'), 'red');
  await paint(join(folder, 'arka.png'), 'blue');
  const list = listWith('foto\\ön yüz.jpg | arka.png');

  expect(await load(list, '--dry-run')).toMatchObject({ code: 0, productsAdded: 1 });
  expect(readdirSync(photoFolderIn(environment.TOPTAN_DATA))).toEqual([]);

  await load(list);
  const { photos, thumbnails } = (await get(`/products/${(await catalogue())[0].id}`)).body;
  expect(photos).toHaveLength(2);
  for (const path of [...photos, ...thumbnails]) expect((await app.inject(path)).statusCode).toBe(200);

  await forbidWrites();
  expect(await load(list, '--dry-run')).toMatchObject({ productsUnchanged: 1 });
  expect(await load(list)).toMatchObject({ code: 0, productsUnchanged: 1 });
});

test("a photo must be a picture inside the list's folder", async () => {
  const { load, write, folder, catalogue } = await startImporting();
  const elsewhere = join(scratchFolder(), 'private.png');
  await paint(elsewhere, 'red');
  symlinkSync(elsewhere, join(folder, 'link.png'));
  write('text', 'fake.jpg');

  const { faults } = await load(
    listWith(elsewhere, relative(folder, elsewhere), 'link.png', 'missing.png', 'https://example.com/a.png'),
  );
  const causes = [/outside/, /outside/, /outside/, /not in the list's folder/, /not web addresses/];
  expect(faults.map((fault) => fault.cause)).toEqual(causes.map((cause) => expect.stringMatching(cause)));
  expect((await load(listWith('fake.jpg'))).err).toContain('Line 2: the photo "fake.jpg" is not a readable picture');
  expect(await catalogue()).toEqual([]);
  expect(await load(listWith('https://example.com/a.png'), '--column', 'photos=')).toMatchObject({ productsAdded: 1 });
});
