import { palettes } from './palettes';
import { getToneColors } from './tones';

const MIN_CONTRAST_RATIO = 4.5;
const TONES = ['neutral', 'accent', 'success', 'warning', 'error', 'info'];
const TEXT_COLORS = [
  'text',
  'textMuted',
  'accentText',
  'success',
  'warning',
  'error',
  'info',
];
const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap(name => [
    [name, 'background'],
    [name, 'card'],
  ]),
  ...TONES.slice(1).map(tone => ['text', `${tone}Tint`]),
  ['onPrimary', 'primary'],
  ['onPrimary', 'error'],
  ['onAction', 'action'],
  ['mapLabel', 'mapLand'],
];

/** Relative luminance, as defined by WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hexByte => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(palettes))('%s palette', (_, colors) => {
  test.each(TEXT_PAIRS)('%s on %s has 4.5:1 contrast', (text, surface) => {
    expect(
      getContrastRatio(colors[text], colors[surface]),
    ).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  test.each(TONES)('the %s tone has 4.5:1 contrast', tone => {
    const { foreground, background } = getToneColors(colors, tone);

    expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });
});
