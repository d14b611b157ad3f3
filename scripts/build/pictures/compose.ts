import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { IN_BULK } from '../../../server/src/demo/stock/shelf';
import { GOODS } from './goods';
import { PACKAGES } from './packages';
import { box, COLOURS, oval, ROUNDING } from './shapes';

const SIDE = 512;
/** The thing's own side, on a photo and in the drawings' units. */
const [THING_PIXELS, THING_UNITS] = [344, 256];
const BACKDROPS = ['#f3e3d3', '#d9e8e0', '#dbe4f3', '#f4dfe0', '#e6dff1', '#f3ebcb', '#d5e9ee', '#e5e9d3'];
const DRAWINGS = { ...PACKAGES, ...GOODS };
const EMOJI_PACKAGE = dirname(createRequire(import.meta.url).resolve('@lobehub/fluent-emoji-3d/package.json'));

const png = (image: Sharp): Promise<Buffer> => image.png({ compressionLevel: 0 }).toBuffer();

const svg = (pixels: number, units: number, content: string): Buffer =>
  Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${units} ${units}">${content}</svg>`,
  );

function emoji(symbol: string): Sharp {
  const name = [...symbol].map((letter) => letter.codePointAt(0)?.toString(16)).join('-');
  return sharp(join(EMOJI_PACKAGE, 'assets', `${name}.webp`));
}

async function drawThing(picture: string): Promise<Buffer> {
  const [name = '', tint = '0', symbol] = picture.split(':');
  const draw = DRAWINGS[name];
  if (!draw) return png(emoji(name).modulate({ hue: Number(tint) }));
  const colour = COLOURS[tint];
  if (!colour) throw new Error(`The picture ${picture} has no known colour`);
  const drawing = draw(colour);
  const thing = sharp(svg(THING_PIXELS, THING_UNITS, ROUNDING + drawing.svg));
  if (!symbol || !drawing.label) return png(thing);
  const [left, top, side] = drawing.label.map((units) => Math.round((units * THING_PIXELS) / THING_UNITS));
  return png(thing.composite([{ input: await png(emoji(symbol).resize(side)), left, top }]));
}

/** A picture that stands on the floor: the middle of its foot, and its side. */
type Standing = [image: Buffer, x: number, floor: number, side: number];

const SHADOW =
  '<radialGradient id="shadow"><stop stop-color="#2a1040" stop-opacity=".24"/>' +
  '<stop offset="1" stop-color="#2a1040" stop-opacity="0"/></radialGradient>';

/** A square product photo: the thing on a soft backdrop, or a few of it before their carton. */
export async function composePhoto(picture: string): Promise<Buffer> {
  const name = picture.replace(IN_BULK, '');
  const thing = await drawThing(name);
  const scene: Standing[] = picture.endsWith(IN_BULK)
    ? [
        [await png(emoji('📦')), 256, 344, 276],
        [thing, 120, 436, 172],
        [thing, 392, 436, 172],
        [thing, 256, 456, 172],
      ]
    : [[thing, 256, 428, THING_PIXELS]];

  const backdrop =
    BACKDROPS[[...name].reduce((sum, letter) => sum + (letter.codePointAt(0) ?? 0), 0) % BACKDROPS.length];
  const shadows = scene.map(([, x, floor, side]) => oval(x, floor, side / 2, side / 16, 'url(#shadow)'));
  const layers = scene.map(async ([image, x, floor, side]) => ({
    input: await png(sharp(image).resize(side)),
    left: x - side / 2,
    top: floor - side,
  }));
  const ground = svg(SIDE, SIDE, SHADOW + box(0, 0, SIDE, SIDE, 0, backdrop ?? 'white') + shadows.join(''));
  return png(
    sharp(ground)
      .composite(await Promise.all(layers))
      .removeAlpha(),
  );
}
