import { type ColorToken, PALETTES } from '@/theme/palette';

const SURFACES: ColorToken[] = [
  'background',
  'surface',
  'surfaceVariant',
  'surfaceRaised',
  'surfaceActive',
];
const STATUS_TOKENS = ['success', 'danger', 'info', 'warning'] as const;

const TEXT_PAIRS: ColorToken[][] = [
  ...SURFACES.flatMap((surface): ColorToken[][] => [
    ['text', surface],
    ['textSecondary', surface],
    ['primary', surface],
  ]),
  ...STATUS_TOKENS.flatMap((status): ColorToken[][] => [
    [status, `${status}Fill`],
    ['text', `${status}Fill`],
    [status, 'surface'],
    [status, 'background'],
  ]),
  ['placeholder', 'surface'],
  ['onPrimary', 'primary'],
  ['text', 'thumb'],
  ['onPrimary', 'text'],
  ['onAccent', 'accent'],
  ['onSummary', 'summary'],
  ['onSummarySecondary', 'summary'],
  ['accent', 'summary'],
];

function calculateLuminance(color: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(colors: string[]) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'] as const)('the %s palette', (colorScheme) => {
  it.each(TEXT_PAIRS)('meets WCAG AA for %s on %s', (...tokens) => {
    const colors = tokens.map((token) => PALETTES[colorScheme][token]);

    expect(calculateContrast(colors)).toBeGreaterThanOrEqual(4.5);
  });
});
