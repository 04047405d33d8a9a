const plugin = require('tailwindcss/plugin');

const { colors, fonts } = require('./src/styles/tokens.json');

function createColorVariables(palette) {
  return Object.fromEntries(
    Object.entries(palette).map(([name, value]) => [`--color-${name}`, value]),
  );
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  // Each weight is a separate font family, so `font-bold` sets fontFamily only. With a fontWeight
  // as well, Android would fall back to the system font.
  corePlugins: { fontWeight: false },
  theme: {
    extend: {
      colors: Object.fromEntries(
        Object.keys(colors.light).map((name) => [name, `var(--color-${name})`]),
      ),
      fontFamily: fonts,
      fontSize: {
        amount: ['40px', { letterSpacing: '-1.2px' }],
        title: ['28px', { letterSpacing: '-0.8px' }],
        heading: ['18px', { letterSpacing: '-0.2px' }],
        body: '16px',
        small: '14px',
        caption: '12px',
      },
      lineHeight: {
        amount: '48px',
        title: '35px',
        heading: '25px',
        body: '24px',
        small: '20px',
        caption: '17px',
      },
      borderRadius: { tile: '12px', panel: '16px', sheet: '20px' },
      aspectRatio: { card: '1.586' },
    },
  },
  plugins: [
    plugin(({ addBase }) => {
      addBase({
        ':root': createColorVariables(colors.light),
        '@media (prefers-color-scheme: dark)': { ':root': createColorVariables(colors.dark) },
      });
    }),
  ],
};
