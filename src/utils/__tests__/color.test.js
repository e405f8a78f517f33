import { DARK_THEME, LIGHT_THEME, TONES } from '../../config/theme';
import { getContrastRatio, getReadableTextColor } from '../color';

test.each([
  ['#003399', '#FFFF00', '#FFFF00'],
  ['#FFFF00', '#FFFFFF', '#000000'],
  ['#003399', '#000000', '#FFFFFF'],
])('on %s, the feed text colour %s becomes %s', (background, preferredColor, expectedColor) => {
  expect(getReadableTextColor(background, preferredColor)).toBe(expectedColor);
});

const TEXT_TOKENS = ['text', 'textSecondary', 'primary', 'live', 'warning', 'error'];
const TOKEN_PAIRS = [
  ...TEXT_TOKENS.flatMap((token) => [
    [token, 'surface'],
    [token, 'background'],
    [token, 'pressed'],
  ]),
  ...Object.values(TONES).map(({ foreground, background }) => [foreground, background]),
  ['onPrimary', 'primary'],
  ['onError', 'error'],
  ['onInverse', 'inverseSurface'],
  ['accent', 'inverseSurface'],
];

test.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('every text colour of the %s theme has a contrast of at least 4.5', (name, { colors }) => {
  expect(TOKEN_PAIRS.filter(([text, background]) => getContrastRatio(colors[text], colors[background]) < 4.5)).toEqual(
    [],
  );
});
