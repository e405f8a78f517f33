import { useMemo } from 'react';

/** Keeps markers and their labels clear of the map's edges, in dp. */
const CONTENT_MARGIN = 44;

/** Labels are wider than they are high. */
const SIDE_MARGIN_RATIO = 1.4;

/** Returns a camera that fits `bounds` in the uncovered part of the map. It changes only with their values. */
export function useFittedCamera([west, south, east, north], { top = 0, bottom = 0 } = {}, margin = CONTENT_MARGIN) {
  return useMemo(
    () => ({
      bounds: [west, south, east, north],
      padding: {
        top: Math.round(top) + margin,
        right: Math.round(margin * SIDE_MARGIN_RATIO),
        bottom: Math.round(bottom) + margin,
        left: Math.round(margin * SIDE_MARGIN_RATIO),
      },
    }),
    [west, south, east, north, top, bottom, margin],
  );
}
