const { PALETTES, TYPEFACES } = require('./src/constants/theme.ts');

const mapValues = (object, map) => Object.fromEntries(Object.entries(object).map(([key, is]) => [key, map(is, key)]));

const channels = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(' ');
const variables = (palette) =>
  Object.fromEntries(Object.entries(palette).map(([name, hex]) => [`--${name}`, channels(hex)]));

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
    extend: {
      colors: {
        ...mapValues(PALETTES.light, (_, name) => `rgb(var(--${name}) / <alpha-value>)`),
        // Tailwind's reset paints a browser's placeholders with this.
        gray: { 400: 'rgb(var(--quiet))' },
      },
      fontFamily: mapValues(TYPEFACES, (family) => [family]),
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
