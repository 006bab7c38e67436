import { DARK_COLORS, LIGHT_COLORS } from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

function computeLuminance(hex: string) {
  return LUMINANCE_WEIGHTS.reduce((sum, weight, index) => {
    const channel = parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum +
      weight *
        (channel <= 0.04045
          ? channel / 12.92
          : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function computeContrast(...colors: [string, string]) {
  const luminances = colors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['dark', DARK_COLORS],
  ['light', LIGHT_COLORS],
])('%s theme', (_name, colors) => {
  test.each([
    'primary',
    'secondary',
    'accentText',
    'successText',
    'warningText',
    'dangerText',
  ] as const)('%s meets WCAG AA on every surface', textColor => {
    const surfaces = [
      colors.workspace,
      colors.background,
      colors.card,
      colors.control,
      colors.accentTint,
    ];
    const contrasts = surfaces.map(surface =>
      computeContrast(colors[textColor], surface),
    );
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each([
    ['onFill', 'accentFill'],
    ['onFill', 'dangerFill'],
    ['proText', 'proFill'],
    ['primary', 'controlSelected'],
    ['primary', 'controlOnTint'],
  ] as const)('%s meets WCAG AA on %s', (textColor, fill) => {
    expect(
      computeContrast(colors[textColor], colors[fill]),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
