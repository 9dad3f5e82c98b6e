const { READABLE_WIDTH } = require('./theme/layout');
const { PALETTES, listCssColors } = require('./theme/palette');
const { FONT_FAMILIES, FONT_SIZES } = require('./theme/typography');

// ThemeProvider sets the variables, so no class needs a `dark:` variant.
const colors = Object.fromEntries(
  listCssColors(PALETTES.light).map(([name]) => [name, `var(--color-${name})`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./{app,components,context}/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...colors },
    fontSize: FONT_SIZES,
    extend: {
      fontFamily: FONT_FAMILIES,
      maxWidth: { readable: `${READABLE_WIDTH}px` },
      borderRadius: { xl: '12px', '2xl': '16px', '3xl': '20px' },
    },
  },
};
