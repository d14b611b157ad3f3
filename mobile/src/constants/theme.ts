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

/** Size, line height and letter spacing in points, and how many times the phone's text size setting may enlarge them. */
export const TYPE_SCALE = {
  display: { size: 32, line: 40, tracking: -1, growth: 1.3 },
  title: { size: 22, line: 28, tracking: -0.4, growth: 1.6 },
  price: { size: 18, line: 24, tracking: -0.3, growth: 2 },
  label: { size: 12, line: 16, tracking: 1.6, growth: 2 },
  body: { size: 15, line: 22, tracking: 0, growth: 2 },
  small: { size: 13, line: 18, tracking: 0, growth: 2 },
  caption: { size: 12, line: 16, tracking: 0, growth: 2 },
  tab: { size: 12, line: 16, tracking: 0, growth: 1 },
};

export const GUTTER = 16;
export const GRID_GAP = 12;
export const WIDEST_PAGE = 1024;
