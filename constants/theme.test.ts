import { type ColorRole, PALETTES, TYPOGRAPHY } from './theme';

// Relative luminance and contrast ratio as WCAG 2 defines them.
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_ON_FILL: [ColorRole, ColorRole][] = [
  ['primary', 'background'],
  ['primary', 'surface'],
  ['secondary', 'background'],
  ['secondary', 'surface'],
  ['tertiary', 'background'],
  ['error', 'background'],
  ['error', 'surface'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'error'],
];

describe.each(Object.entries(PALETTES))('%s palette', (_colorScheme, palette) => {
  test.each(TEXT_ON_FILL)('gives %s on %s a contrast of at least 4.5', (text, fill) => {
    expect(getContrastRatio(palette[text], palette[fill])).toBeGreaterThanOrEqual(4.5);
  });
});

test('has no text variant below 12 pt', () => {
  expect(Math.min(...Object.values(TYPOGRAPHY).map((variant) => variant.fontSize))).toBe(12);
});
