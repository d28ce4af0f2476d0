import { applyOpacity, colorsByScheme, getToneColor, getToneTint } from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const TONES = ['primary', 'success', 'warning', 'danger', 'neutral'] as const;
const BACKGROUNDS = ['background', 'surface', 'surfaceRaised'] as const;

/** Parses #RRGGBB or #RRGGBBAA into channels from 0 to 1. */
function parseColor(hexColor: string) {
  const channels = hexColor.match(/\w\w/g)!.map((pair) => parseInt(pair, 16) / 255);
  return { rgb: channels.slice(0, 3), alpha: channels[3] ?? 1 };
}

/** WCAG 2 relative luminance of `color` composited over the opaque `baseColor`. */
function getLuminance(color: string, baseColor = color) {
  const { rgb, alpha } = parseColor(color);
  const [red, green, blue] = parseColor(baseColor)
    .rgb.map((channel, index) => alpha * rgb[index]! + (1 - alpha) * channel)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function getContrast(textColor: string, fillColor: string, baseColor?: string) {
  const luminances = [getLuminance(textColor), getLuminance(fillColor, baseColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('the contrast formula gives the reference value for #767676 on white', () => {
  expect(getContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

test('applyOpacity appends a two-digit alpha channel', () => {
  expect(applyOpacity('#35E0B5', 0.04)).toBe('#35E0B50a');
});

describe.each(Object.entries(colorsByScheme))('contrast in the %s scheme', (_scheme, colors) => {
  describe.each(BACKGROUNDS)('on %s', (backgroundName) => {
    const background = colors[backgroundName];

    test('main text', () => {
      expect(getContrast(colors.text, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });

    test.each(TONES)('%s text', (tone) => {
      expect(getContrast(getToneColor(colors, tone), background)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    });
  });

  // Tints are drawn on a screen or on a card. `surfaceRaised` holds only plain text.
  describe.each(['background', 'surface'] as const)('on a tint over %s', (backgroundName) => {
    test.each(TONES)('%s, main and secondary text', (tone) => {
      const contrasts = [getToneColor(colors, tone), colors.text, colors.textSecondary].map(
        (color) => getContrast(color, getToneTint(colors, tone), colors[backgroundName]),
      );
      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });
  });

  test.each([
    ['onPrimary', 'primary'],
    ['onAccent', 'success'],
    ['onAccent', 'warning'],
    ['onAccent', 'danger'],
  ] as const)('%s on the %s fill', (textName, fillName) => {
    expect(getContrast(colors[textName], colors[fillName])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});
