import { THEME_COLORS, type ColorToken } from './theme';

function calculateLuminance(hexColor: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const TEXT_PAIRS: [ColorToken, ColorToken][] = [
  ['foreground', 'surface'],
  ['muted', 'background'],
  ['muted', 'surface'],
  ['accent', 'background'],
  ['primary-foreground', 'primary'],
  ['success', 'success-fill'],
  ['warning', 'warning-fill'],
  ['danger', 'danger-fill'],
  ['danger', 'surface'],
];

describe.each(Object.entries(THEME_COLORS))('%s colors', (_scheme, colors) => {
  it.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (text, background) => {
    const luminances = [text, background].map((token) => calculateLuminance(colors[token]) + 0.05);

    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
  });
});
