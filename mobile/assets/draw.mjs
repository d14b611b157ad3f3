// Draws the app's icons and the categories' pictograms. Run `node assets/draw.mjs` after changing a shape.
import { Buffer } from 'node:buffer';
import { mkdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

/** On a 48 grid: `line` is stroked and `solid` is filled. */
const PICTOGRAMS = {
  hardware: { line: 'M20 18h7v25h-7zM20 35h7', solid: 'M9 7h5v2h4V7h10c7 0 11 4 12 11-3-3-6-4-10-4v4H18v-2h-4v2H9z' },
  kitchenware: {
    line: 'M15 6h18c0 7-3 9-3 14s3 7 3 11c0 4-3 7-6 7h-6c-3 0-6-3-6-7 0-4 3-6 3-11s-3-7-3-14zM7 38h34l-5 5H12z',
    solid: 'M18 19h12c0 6 3 8 3 12s-3 7-6 7h-6c-3 0-6-3-6-7s3-6 3-12z',
  },
  'home-textiles': {
    line: 'M6 41V10M42 41V27a6 6 0 0 0-6-6H21v8M6 29h36M6 36h36M10 19h7v6h-7z',
    solid: 'M21 21h15a6 6 0 0 1 6 6v9H21z',
  },
  food: {
    line: 'M15 6h18v6H15zM16 12c-3 2-5 4-5 8v19a4 4 0 0 0 4 4h18a4 4 0 0 0 4-4V20c0-4-2-6-5-8',
    solid: 'M11 23h26v12H11z',
  },
  'building-materials': {
    line: 'M5 30h38v10H5zM5 20h38v10M5 20v10M14 20v10M34 20v10M24 30v10M5 20V10h19v10',
    solid: 'M14 20h20v10H14z',
  },
  'camping-gear': { line: 'M3 41h42M6 41L27 6M42 41L21 6', solid: 'M24 25l8 16H16z' },
  stationery: {
    line: 'M7 41l3-11L33 7l8 8-23 23zM10 30l8 8M26 41h16',
    solid: 'M33 7l8 8-5 5-8-8zM7 41l1.5-5 3.5 3.5z',
  },
  cosmetics: { line: 'M15 29h18v14H15zM18 21h12v8H18z', solid: 'M20 21V11l8-5v15z' },
  'car-accessories': {
    line: 'M24 6a18 18 0 1 0 0 36 18 18 0 0 0 0-36zM6 22h36M24 28v14M7 27l13 3M41 27l-13 3',
    solid: 'M17 22h14v3a7 7 0 0 1-14 0z',
  },
  'cleaning-products': {
    line: 'M17 14h7v6c0 4 7 6 7 12v11H12V30c0-4 5-6 5-10zM28 13l3 6M39 7l4-2M39 12l4 2',
    solid: 'M12 14c0-5 3-8 7-8h14v6h-6l-2 2z',
  },
};

const pictogram = ({ line, solid }) =>
  `<g stroke="#000" stroke-width="2" stroke-linejoin="round" stroke-linecap="round">
    <path d="${line}" fill="none"/><path d="${solid}"/></g>`;

/** A T stacked from five crates, one of them violet, `crate` units to a side. */
function mark(crate, ink, accent) {
  const step = crate * 1.12;
  const places = [
    [-1, -1],
    [0, -1],
    [1, -1],
    [0, 0],
    [0, 1],
  ];
  return places
    .map(([x, y], at) => {
      const corner = (place) => 24 + place * step - crate / 2;
      return `<rect x="${corner(x)}" y="${corner(y)}" width="${crate}" height="${crate}" fill="${at === 2 ? accent : ink}"/>`;
    })
    .join('');
}

function draw(name, side, shapes) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}" viewBox="0 0 48 48">${shapes}</svg>`;
  return sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(fileURLToPath(new URL(`${name}.png`, import.meta.url)));
}

const BLACK = '<rect width="48" height="48" fill="#09090B"/>';
const onBlack = (crate) => mark(crate, '#FAFAFA', '#A78BFA');

mkdirSync(new URL('categories', import.meta.url), { recursive: true });
await Promise.all([
  ...Object.entries(PICTOGRAMS).map(([id, shapes]) => draw(`categories/${id}`, 240, pictogram(shapes))),
  draw('icon', 1024, BLACK + onBlack(8.5)),
  draw('adaptive-icon', 1024, onBlack(6)),
  draw('favicon', 96, BLACK + onBlack(11)),
  draw('splash-light', 512, mark(14, '#09090B', '#7C3AED')),
  draw('splash-dark', 512, onBlack(14)),
]);
