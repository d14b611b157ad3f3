import sharp from 'sharp';

/** A plain JPEG. Each `shade` gives different bytes. */
export const picture = (shade = 0) =>
  sharp({ create: { width: 60, height: 40, channels: 3, background: { r: shade * 20, g: 90, b: 40 } } }).jpeg();

/** The body and headers of a multipart form with these files. */
export async function multipartOf(...files) {
  const form = new FormData();
  for (const bytes of files) form.append('photo', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  const encoded = new Response(form);
  return [Buffer.from(await encoded.arrayBuffer()), { 'content-type': encoded.headers.get('content-type') }];
}
