const path = require('node:path');

const { colors, fontFamilies, layout } = require('./src/constants/themeTokens.json');

const mapValues = (record, transform) =>
  Object.fromEntries(Object.entries(record).map(([key, value]) => [key, transform(value, key)]));

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute, because the Expo project in dev/ shares this configuration.
  content: ['app', 'src'].map((directory) => path.join(__dirname, directory, '**/*.{ts,tsx}')),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      // ThemeScope assigns these variables for the active color scheme.
      colors: {
        ...mapValues(colors.light, (_, token) => `var(--color-${token})`),
        // Tailwind's base styles color placeholders with gray-400, whose contrast is too low.
        gray: { 400: 'var(--color-muted)' },
      },
      fontFamily: mapValues(fontFamilies, (family) => [family]),
      fontSize: {
        hero: ['52px', { lineHeight: '56px', letterSpacing: '-2.08px' }],
        title: ['32px', { lineHeight: '36px', letterSpacing: '-1.28px' }],
        heading: ['24px', { lineHeight: '28px', letterSpacing: '-0.48px' }],
        amount: ['17px', { lineHeight: '22px', letterSpacing: '-0.17px' }],
        body: ['15px', { lineHeight: '22px' }],
        button: ['14px', { lineHeight: '18px', letterSpacing: '0.56px' }],
        caption: ['13px', { lineHeight: '18px' }],
        label: ['12px', { lineHeight: '16px', letterSpacing: '0.96px' }],
        small: ['12px', { lineHeight: '16px' }],
        // No line height: it displaces the text of a single-line input on iOS.
        input: '16px',
      },
      spacing: { gutter: `${layout.gutter}px` },
      maxWidth: { readable: `${layout.readableWidth}px` },
      borderRadius: { badge: '4px', chip: '6px', control: '8px' },
    },
  },
};
