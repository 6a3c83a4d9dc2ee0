import { HERO_COLORS, PALETTES, SESSION_COLORS, STIMULUS_COLORS, TONES } from '../palette';

const MIN_TEXT_CONTRAST = 4.5;

/** WCAG 2 relative luminance of `#RRGGBB`. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground: string, background: string) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS = ['text', 'textSecondary', 'primary', 'success', 'warning', 'danger'];
const SURFACES = ['background', 'surface', 'surfaceMuted', 'primaryTint'];

const TOKEN_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => SURFACES.map((surface) => [text, surface])),
  ...Object.values(TONES).map(({ content, tint }) => [content, tint]),
  ...['primary', 'success', 'danger'].map((fill) => ['onPrimary', fill]),
  ['text', 'surfaceRaised'],
  ['background', 'text'],
];

test('black on white has a contrast of 21', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each(Object.entries(PALETTES))('the %s palette', (_scheme, palette) => {
  test.each(TOKEN_PAIRS)('%s on %s is readable', (foreground, background) => {
    expect(getContrast(palette[foreground], palette[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});

test.each([
  ...HERO_COLORS.gradient.map((stop) => [PALETTES.light.onHero, stop]),
  ...SESSION_COLORS.gradient.flatMap((stop) =>
    TEXT_COLORS.map((name) => [PALETTES.dark[name], stop]),
  ),
  ...STIMULUS_COLORS.map(({ content, fill }) => [content, fill]),
])('%s on the fixed color %s is readable', (foreground, background) => {
  expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
