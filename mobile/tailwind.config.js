const { PALETTES, TYPEFACES } = require('./src/constants/theme.ts');

const mapValues = (object, map) => Object.fromEntries(Object.entries(object).map(([key, is]) => [key, map(is, key)]));

const channels = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(' ');
const variables = (palette) =>
  Object.fromEntries(Object.entries(palette).map(([name, hex]) => [`--${name}`, channels(hex)]));

module.exports = {
  content: ['./{app,src}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  // Without this, a browser works out fifty unused variables for every element.
  experimental: { optimizeUniversalDefaults: true },
  theme: {
    extend: {
      colors: mapValues(PALETTES.light, (_, name) => `rgb(var(--${name}) / <alpha-value>)`),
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
