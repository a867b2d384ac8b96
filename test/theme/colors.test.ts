import { darkColors, lightColors, tones, type ColorName } from '@theme/colors';

const MIN_TEXT_CONTRAST = 4.5;

const textColors: ColorName[] = ['textPrimary', 'textSecondary', 'textTertiary', 'primary'];
const neutralBackgrounds: ColorName[] = ['background', 'surface', 'surfaceVariant'];

const textPairs: [foreground: ColorName, background: ColorName][] = [
  ...textColors.flatMap((foreground) =>
    neutralBackgrounds.map((background): [ColorName, ColorName] => [foreground, background]),
  ),
  ...Object.values(tones).flatMap(({ foreground, container }): [ColorName, ColorName][] => [
    [foreground, container],
    [foreground, 'surface'],
    ['textPrimary', container],
    ['textSecondary', container],
    ['primary', container],
  ]),
  ['onPrimary', 'primary'],
  ['surface', 'danger'],
  ['onInverseSurface', 'danger'],
  ['onInverseSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s palette', (_name, palette) => {
  test.each(textPairs)('%s on %s reaches 4.5:1', (foreground, background) => {
    const luminances = [palette[foreground], palette[background]].map(getLuminance);
    const contrast = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
