// The one source of colours and typefaces. tailwind.config.js turns them into classes such as `bg-paper`.

const light = {
  paper: '#FFFFFF',
  ink: '#09090B',
  wash: '#F4F4F5',
  hairline: '#E4E4E7',
  quiet: '#67676F',
  highlight: '#7C3AED',
  alert: '#C81E1E',
};

export type Swatch = keyof typeof light;
export type Palette = Record<Swatch, string>;

const dark: Palette = {
  paper: '#000000',
  ink: '#FAFAFA',
  wash: '#27272A',
  hairline: '#27272A',
  quiet: '#A1A1AA',
  highlight: '#A78BFA',
  alert: '#F87171',
};

export const PALETTES = { light, dark };

/** Phones pick a weight by its own family name, so use these and never `font-bold`. */
export const TYPEFACES = {
  display: 'SpaceGrotesk_700Bold',
  text: 'PlusJakartaSans_500Medium',
  strong: 'PlusJakartaSans_700Bold',
};

export const GUTTER = 16;
export const GRID_GAP = 12;
