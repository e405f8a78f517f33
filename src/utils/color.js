const MIN_TEXT_CONTRAST = 4.5;
const BLACK = '#000000';
const WHITE = '#FFFFFF';

/** Returns the red, green and blue of a `#RRGGBB` colour, each from 0 to 255. */
const parseChannels = (color) => [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16));

/** Mixes two `#RRGGBB` colours. `colorShare`, from 0 to 1, is the share of `color`. */
export function mixColors(color, otherColor, colorShare) {
  const otherChannels = parseChannels(otherColor);
  const channels = parseChannels(color).map((channel, index) =>
    Math.round(channel * colorShare + otherChannels[index] * (1 - colorShare)),
  );
  return `rgb(${channels.join()})`;
}

/** WCAG relative luminance of a `#RRGGBB` colour. */
function getLuminance(color) {
  const [red, green, blue] = parseChannels(color).map((value) => {
    const channel = value / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** WCAG contrast ratio of two `#RRGGBB` colours, from 1 to 21. */
export function getContrastRatio(firstColor, secondColor) {
  const first = getLuminance(firstColor) + 0.05;
  const second = getLuminance(secondColor) + 0.05;
  return Math.max(first, second) / Math.min(first, second);
}

/** Returns `preferredColor` when its contrast on `background` is at least 4.5, otherwise black or white. */
export function getReadableTextColor(background, preferredColor) {
  if (preferredColor && getContrastRatio(background, preferredColor) >= MIN_TEXT_CONTRAST) return preferredColor;
  return getContrastRatio(background, BLACK) > getContrastRatio(background, WHITE) ? BLACK : WHITE;
}
