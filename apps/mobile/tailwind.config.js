const plugin = require('tailwindcss/plugin');
const { PALETTES } = require('./constants/tokens');

const kebab = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
const variablesOf = (palette) =>
  Object.fromEntries(Object.entries(palette).map(([name, colour]) => [`--${kebab(name)}`, colour]));

// Each token is a variable that follows the phone's setting, so no class needs a dark twin.
const paletteVariables = plugin(({ addBase }) =>
  addBase({
    ':root': variablesOf(PALETTES.light),
    '@media (prefers-color-scheme: dark)': { ':root': variablesOf(PALETTES.dark) },
  }),
);

module.exports = {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  // Without this, a browser sets fifty unused variables on every element.
  experimental: { optimizeUniversalDefaults: process.env.NATIVEWIND_OS === 'web' },
  theme: {
    colors: {
      transparent: 'transparent',
      // Tailwind's reset colours placeholders with this one.
      gray: { 400: 'var(--muted)' },
      ...Object.fromEntries(Object.keys(PALETTES.light).map((name) => [kebab(name), `var(--${kebab(name)})`])),
    },
  },
  plugins: [paletteVariables],
};
