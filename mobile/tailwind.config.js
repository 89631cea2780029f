const defaults = require('tailwindcss/defaultTheme');
const palette = require('./src/theme/palette.json');

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value, key)]));

const channels = hex => [1, 3, 5].map(at => parseInt(hex.slice(at, at + 2), 16)).join(' ');
const variables = colors =>
  Object.fromEntries(Object.entries(colors).map(([name, hex]) => [`--${name}`, channels(hex)]));

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: {relative: true, files: ['./src/**/*.{ts,tsx}']},
  presets: [require('nativewind/preset')],
  // Android picks a bundled font by its file, so each weight is a family of its own.
  corePlugins: {fontWeight: false},
  theme: {
    // Only text grows with the reader's font size, in a browser as on a phone.
    spacing: mapValues(defaults.spacing, size =>
      size.endsWith('rem') ? `${parseFloat(size) * 16}px` : size,
    ),
    extend: {
      colors: mapValues(palette.light, (_hex, name) => `rgb(var(--${name}) / <alpha-value>)`),
      fontFamily: {
        sans: 'Inter-Regular',
        regular: 'Inter-Regular',
        semibold: 'Inter-SemiBold',
        bold: 'Inter-Bold',
      },
      borderRadius: {control: '12px', card: '16px', hero: '24px'},
      maxWidth: {phone: '480px'},
    },
  },
  plugins: [
    ({addBase}) =>
      addBase({
        ':root': variables(palette.light),
        '@media (prefers-color-scheme: dark)': {':root': variables(palette.dark)},
      }),
  ],
};
