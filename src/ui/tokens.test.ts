import { DARK_COLORS, LIGHT_COLORS } from './tokens';

function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const value = parseInt(color.slice(index, index + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const luminances = [first, second].map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const TEXT_COLORS_BY_GROUND = {
  background: ['textPrimary', 'textSecondary', 'accent', 'negative', 'success', 'warning'],
  surface: ['textPrimary', 'textSecondary', 'accent', 'negative', 'success', 'warning'],
  fill: ['textPrimary', 'textSecondary', 'accent', 'negative'],
  accentSubtle: ['textPrimary', 'textSecondary', 'accent'],
  negativeSubtle: ['textPrimary', 'negative'],
  accent: ['onAccent'],
  negative: ['onAccent'],
  toolbar: ['onToolbar'],
  brand: ['onBrand'],
};

it.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('keeps a text contrast of 4.5 in the %s scheme', (_, colors) => {
  const failingPairs = Object.entries(TEXT_COLORS_BY_GROUND).flatMap(([ground, textColors]) =>
    textColors
      .filter((text) => getContrast(colors[text], colors[ground]) < 4.5)
      .map((text) => `${text} on ${ground}`),
  );
  expect(failingPairs).toEqual([]);
});
