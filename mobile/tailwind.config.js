const { borderRadius, spacing } = require('tailwindcss/defaultTheme');
const { PALETTES, TYPE_SCALE, TYPEFACES } = require('./src/constants/theme.ts');

const mapValues = (object, map) => Object.fromEntries(Object.entries(object).map(([key, is]) => [key, map(is, key)]));

const channels = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(' ');
const variables = (palette) =>
  Object.fromEntries(Object.entries(palette).map(([name, hex]) => [`--${name}`, channels(hex)]));

// The text size setting enlarges text and nothing else. Phones see to that themselves; a browser needs it spelled out.
const onPhone = ['ios', 'android', 'native'].includes(process.env.NATIVEWIND_OS);
const growing = (points, growth) => (onPhone ? `${points}px` : `min(${points / 16}rem, ${points * growth}px)`);
const fontSize = mapValues(TYPE_SCALE, ({ size, line, tracking, growth }) => [
  growing(size, growth),
  { lineHeight: growing(line, growth), ...(tracking && { letterSpacing: `${tracking}px` }) },
]);
const fixed = (length) => (length.endsWith('rem') ? `${parseFloat(length) * 16}px` : length);

/** Between them these set fifty variables on every element in a browser, which slows each redraw. */
const UNUSED_EFFECTS = [
  'backdropFilter',
  'borderSpacing',
  'boxShadow',
  'contain',
  'filter',
  'fontVariantNumeric',
  'gradientColorStops',
  'ringWidth',
  'scrollSnapType',
  'touchAction',
  'transform',
];

const preset = require('nativewind/preset');
// On phones the preset has a width of this name, with which `border-hairline` would draw all four sides.
delete preset().theme?.extend?.borderWidth?.hairline;

module.exports = {
  content: ['./{app,src}/**/*.{ts,tsx}'],
  presets: [preset],
  corePlugins: Object.fromEntries(UNUSED_EFFECTS.map((name) => [name, false])),
  theme: {
    spacing: mapValues(spacing, fixed),
    borderRadius: mapValues(borderRadius, fixed),
    extend: {
      fontSize,
      colors: {
        ...mapValues(PALETTES.light, (_, name) => `rgb(var(--${name}) / <alpha-value>)`),
        // Tailwind's reset paints a browser's placeholders with this.
        gray: { 400: 'rgb(var(--quiet))' },
      },
      fontFamily: mapValues(TYPEFACES, (family) => (onPhone ? [family] : [family, 'sans-serif'])),
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': variables(PALETTES.light),
        '@media (prefers-color-scheme: dark)': { ':root': variables(PALETTES.dark) },
      }),
  ],
};
