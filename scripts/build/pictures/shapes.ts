// The parts that the drawings are made of, on a square of 256.

/** A thing in the given colour. A package also says where its label's picture goes: x, y and size. */
export type Drawing = (colour: string) => { svg: string; label?: [number, number, number] };

export const COLOURS: Record<string, string> = {
  red: '#ee3f55',
  orange: '#fb8434',
  yellow: '#fcc63a',
  olive: '#93a832',
  green: '#2fb574',
  teal: '#1fb0b8',
  blue: '#3c8ce8',
  navy: '#3a4a94',
  purple: '#9468e0',
  pink: '#f78bb4',
  brown: '#a9703f',
  beige: '#e2c79c',
  white: '#f6f3f8',
  grey: '#9d9aad',
  steel: '#c9c6d6',
  black: '#423b52',
};

export const [WHITE, STEEL, DARK, GOLD, GLASS] = ['#fbf9fc', '#c9c6d6', '#423b52', '#f2b93b', '#cfeaf7'];

/** Light from the upper right and shade at the lower left, as on the emoji. */
export const ROUNDING = `<filter id="round" filterUnits="userSpaceOnUse" x="-8" y="-8" width="272" height="272" color-interpolation-filters="sRGB">
  <feGaussianBlur in="SourceAlpha" stdDeviation="5" result="soft"/>
  <feOffset in="soft" dx="6" dy="-6"/><feComposite in="SourceAlpha" operator="out"/>
  <feColorMatrix values="0 0 0 0 .2 0 0 0 0 .08 0 0 0 0 .3 0 0 0 .3 0" result="shade"/>
  <feOffset in="soft" dx="-4" dy="4"/><feComposite in="SourceAlpha" operator="out"/>
  <feColorMatrix values="0 0 0 0 1 0 0 0 0 1 0 0 0 0 1 0 0 0 .36 0" result="light"/>
  <feMerge><feMergeNode in="SourceGraphic"/><feMergeNode in="shade"/><feMergeNode in="light"/></feMerge>
</filter>`;

export const solid = (...parts: string[]): string =>
  parts.map((part) => `<g filter="url(#round)">${part}</g>`).join('');

export const box = (x: number, y: number, width: number, height: number, radius: number, fill: string): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

export const oval = (x: number, y: number, across: number, down: number, fill: string): string =>
  `<ellipse cx="${x}" cy="${y}" rx="${across}" ry="${down}" fill="${fill}"/>`;

export const shape = (path: string, fill: string): string =>
  `<path d="${path}" fill="${fill}" fill-rule="evenodd" stroke="${fill}" stroke-width="6" stroke-linejoin="round"/>`;

export const line = (path: string, width: number, colour: string): string =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const gleam = (path: string, width = 6): string => line(path, width, '#ffffff70');
export const groove = (path: string, width = 4): string => line(path, width, '#2a104026');
export const tilted = (degrees: number, svg: string): string => `<g transform="rotate(${degrees} 128 128)">${svg}</g>`;
export const repeat = (times: number, part: (index: number) => string): string =>
  Array.from({ length: times }, (_, index) => part(index)).join('');
