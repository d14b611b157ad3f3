import { PassThrough } from 'node:stream';
import { MAX_PHOTO_BYTES } from '@toptan/contract/listing';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { addProduct } from '../support/seed';
import { startStore } from '../support/store';
import { multipartOf, picture } from '../support/uploads';

async function withProduct() {
  const { server, store, seller } = await startStore();
  const { id } = await addProduct(server, store);
  const upload = async (...files) => seller.post(`/products/${id}/photos`, ...(await multipartOf(...files)));
  const photoCount = async () => (await seller.get(`/seller/products/${id}`)).body.photos.length;
  return { server, seller, id, upload, photoCount };
}

it('turns a photo upright and drops its EXIF data, in the thumbnail too', async () => {
  const { server, id, upload } = await withProduct();
  const sideways = await picture()
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: 'Ayse Kaya' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 0/1 0/1' } })
    .toBuffer();
  expect(await sharp(sideways).metadata()).toMatchObject({ orientation: 6, exif: expect.any(Buffer) });

  const [photo] = (await upload(sideways)).body.photos;

  for (const path of [photo.path, photo.thumbnail]) {
    const served = await sharp((await server.app.inject(path)).rawPayload).metadata();
    expect(served).toMatchObject({ format: 'webp', width: 40, height: 60 });
    expect(served.exif).toBeUndefined();
  }
  expect((await server.get(`/products/${id}`)).body.photos).toEqual([photo.path]);
});

it("keeps a busy picture's thumbnail under 20 KB", async () => {
  const { server, upload } = await withProduct();
  const noise = { type: 'gaussian', mean: 128, sigma: 80 };
  const busy = sharp({ create: { width: 400, height: 400, channels: 3, background: 'grey', noise } });

  const [photo] = (await upload(await busy.png().toBuffer())).body.photos;

  const sizeOf = async (path) => (await server.app.inject(path)).rawPayload.length;
  expect(await sizeOf(photo.path)).toBeGreaterThan(60_000);
  expect(await sizeOf(photo.thumbnail)).toBeLessThan(20_000);
});

it.each([
  ['text', Buffer.from('fiyat listesi')],
  ['an empty file', Buffer.alloc(0)],
  ['a drawing', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['half a JPEG', (await picture().resize(600).toBuffer()).subarray(0, 700)],
])('refuses %s', async (_kind, bytes) => {
  const { upload, photoCount } = await withProduct();
  expect(await upload(bytes)).toMatchObject({ status: 415, body: { code: 'NOT_AN_IMAGE' } });
  expect(await photoCount()).toBe(0);
});

it('takes a file of the stated size, and refuses one byte more', async () => {
  const { upload } = await withProduct();
  const padded = async (size) => Buffer.concat([await picture().toBuffer()], size);
  expect(await upload(await padded(MAX_PHOTO_BYTES + 1))).toMatchObject({
    status: 413,
    body: { code: 'TOO_LARGE', message: 'A photo is at most 12 MB' },
  });
  expect((await upload(await padded(MAX_PHOTO_BYTES))).status).toBe(200);
});

it('refuses an upload that announces too large a size, without waiting for it', async () => {
  const { seller, id } = await withProduct();
  const [, headers] = await multipartOf();
  const announced = { ...headers, 'content-length': String(2 * MAX_PHOTO_BYTES) };
  expect((await seller.post(`/products/${id}/photos`, new PassThrough(), announced)).status).toBe(413);
});

it('refuses anything but a whole form with one file', async () => {
  const { seller, id, upload, photoCount } = await withProduct();
  const bytes = await picture().toBuffer();
  const [form, headers] = await multipartOf(bytes);
  const replies = [
    await upload(),
    await upload(bytes, bytes),
    await seller.post(`/products/${id}/photos`, { photo: 'x' }),
    await seller.post(`/products/${id}/photos`, form.subarray(0, 300), headers),
    await seller.post(`/products/${id}/photos`, form, { 'content-type': 'multipart/form-data' }),
  ];
  expect(replies.map(({ body }) => body.code)).toEqual(Array(5).fill('INVALID_REQUEST'));
  expect(await photoCount()).toBe(0);
});

it('keeps eight of nine photos that arrive together, and still answers a retry of one of them', async () => {
  const { upload, photoCount } = await withProduct();
  const files = await Promise.all(Array.from({ length: 9 }, (_, shade) => picture(shade).toBuffer()));

  const replies = await Promise.all(files.map((bytes) => upload(bytes)));

  expect(replies.flatMap(({ body }) => body.code ?? [])).toEqual(['TOO_MANY_PHOTOS']);
  expect((await upload(files[replies.findIndex(({ status }) => status === 200)])).status).toBe(200);
  expect(await photoCount()).toBe(8);
});

it('adds a retried upload once, and removes a photo', async () => {
  const { seller, id, upload } = await withProduct();
  const [first, second] = [await picture(1).toBuffer(), await picture(2).toBuffer()];
  await upload(first);
  await upload(second);
  const { photos } = (await upload(first)).body;
  expect(photos).toHaveLength(2);

  for (let attempt = 0; attempt < 2; attempt++) {
    expect((await seller.delete(`/products/${id}/photos/${photos[0].name}`)).body.photos).toEqual([photos[1]]);
  }
});
