import { useMemo } from 'react';

/** Keeps markers and their labels clear of the map's edges, in dp. */
const CONTENT_MARGIN = 44;

/** Returns a camera that fits `bounds` in the uncovered part of the map. It changes only with their values. */
export function useFittedCamera([west, south, east, north], { top = 0, bottom = 0 } = {}, margin = CONTENT_MARGIN) {
  return useMemo(
    () => ({
      bounds: [west, south, east, north],
      padding: {
        top: Math.round(top) + margin,
        right: margin,
        bottom: Math.round(bottom) + margin,
        left: margin,
      },
    }),
    [west, south, east, north, top, bottom, margin],
  );
}
