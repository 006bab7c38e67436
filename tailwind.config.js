const {
  DARK_COLORS,
  getColorVariable,
  convertToKebabCase,
} = require('./src/theme/colors');
const { FONT_FAMILIES, TYPE_SCALE } = require('./src/theme/typography');

const colors = Object.keys(DARK_COLORS).map(name => [
  convertToKebabCase(name),
  `var(${getColorVariable(name)})`,
]);
const fontSizes = Object.entries(TYPE_SCALE).map(
  ([name, { fontSize, lineHeight }]) => [
    name,
    [`${fontSize}px`, `${lineHeight}px`],
  ],
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [
    './App.tsx',
    './src/{components,navigation,screens,theme}/**/*.{ts,tsx}',
  ],
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      colors: Object.fromEntries(colors),
      fontFamily: FONT_FAMILIES,
      fontSize: Object.fromEntries(fontSizes),
      borderRadius: {
        thumbnail: '8px',
        card: '12px',
        canvas: '16px',
        sheet: '20px',
      },
    },
  },
};
