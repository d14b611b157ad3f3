import sharp, { type Sharp } from 'sharp';
import { Refusal } from '../refusal';

const PHOTO_SIDE = 1280;
const THUMBNAIL_SIDE = 360;
const THUMBNAIL_BYTES = 20_000;
const MAX_PIXELS = 120_000_000;
const FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif', 'tiff'];

const within = (image: Sharp, side: number): Sharp =>
  image.clone().resize(side, side, { fit: 'inside', withoutEnlargement: true });

/** Busy pictures, such as fabric, are made smaller until they fit the budget. */
async function renderThumbnail(image: Sharp, side = THUMBNAIL_SIDE): Promise<Buffer> {
  const bytes = await within(image, side).webp({ quality: 70 }).toBuffer();
  return bytes.length < THUMBNAIL_BYTES ? bytes : renderThumbnail(image, Math.floor(side * 0.8));
}

/** Turns a picture upright and writes it anew, which leaves its EXIF data behind. */
export async function renderPhoto(original: Buffer): Promise<{ photo: Buffer; thumbnail: Buffer }> {
  try {
    const image = sharp(original, { autoOrient: true, limitInputPixels: MAX_PIXELS });
    const { format } = await image.metadata();
    if (!FORMATS.includes(format)) throw new Error(`${format} is not a photo format`);
    const photo = await within(image, PHOTO_SIDE).webp({ quality: 80 }).toBuffer();
    return { photo, thumbnail: await renderThumbnail(sharp(photo)) };
  } catch {
    throw new Refusal('NOT_AN_IMAGE', 'Not a readable JPEG, PNG or WebP picture of at most 120 megapixels');
  }
}
