import { useMemo } from 'react';

import { createRiderOverlay } from '../../utils/map/positionOverlays';
import { useLocation } from '../location/useLocation';
import { useMapPalette } from './useMapPalette';

/** Returns the overlay with the rider's dot, which is empty without a position. */
export function useRiderOverlay() {
  const palette = useMapPalette();
  const { position } = useLocation();
  return useMemo(() => createRiderOverlay(position, palette), [position, palette]);
}
