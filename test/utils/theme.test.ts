import { DARK_COLORS, LIGHT_COLORS, TONES } from '../../src/utils/colors';

function computeLuminance(hex) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(hex.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(first, second) {
  const [darker, lighter] = [first, second]
    .map(computeLuminance)
    .sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const TEXT_PAIRS = [
  ...Object.values(TONES).map(({ color, tint }) => [color, tint]),
  ...['background', 'surface', 'surfaceMuted'].flatMap(surface =>
    ['textPrimary', 'textSecondary', 'primary', 'danger'].map(color => [
      color,
      surface,
    ]),
  ),
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
  ['onEmphasisSecondary', 'surfaceEmphasis'],
  ['textPrimary', 'highlight'],
];

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('text in the %s palette has a contrast of at least 4.5', (_name, colors) => {
  expect(
    TEXT_PAIRS.filter(
      ([text, surface]) => computeContrast(colors[text], colors[surface]) < 4.5,
    ),
  ).toEqual([]);
});
