import { DARK_COLORS, LIGHT_COLORS } from '../colors';

/** WCAG relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const TONES = ['accent', 'positive', 'info', 'negative'];
const TEXT_PAIRS = [
  ...['primaryText', 'secondaryText', ...TONES].flatMap((text) =>
    ['page', 'card', 'sunken'].map((background) => [text, background]),
  ),
  ...TONES.map((tone) => [tone, `${tone}Tint`]),
  ['onFill', 'fill'],
  ['onToast', 'toast'],
  ['toastAction', 'toast'],
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s colors', (_scheme, colors) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of 4.5', (text, background) => {
    const values = [text, background].map((name) => getLuminance(colors[name]) + 0.05);
    expect(Math.max(...values) / Math.min(...values)).toBeGreaterThanOrEqual(4.5);
  });
});
