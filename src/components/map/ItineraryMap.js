import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFittedCamera } from '../../hooks/map/useFittedCamera';
import { useMapPalette } from '../../hooks/map/useMapPalette';
import { useRiderOverlay } from '../../hooks/map/useRiderOverlay';
import { computeLegBounds } from '../../utils/geo/geometry';
import { createItineraryOverlay } from '../../utils/map/routeOverlays';
import { BaseMap } from './BaseMap';

/** An itinerary's legs, fitted whole or to the leg at `focusedLegIndex`. */
export function ItineraryMap({ itinerary: { legs }, focusedLegIndex, padding, style }) {
  const { t } = useTranslation('map');
  const palette = useMapPalette();
  const focusedLeg = legs[focusedLegIndex];
  const frame = useMemo(() => computeLegBounds(focusedLeg ? [focusedLeg] : legs), [focusedLeg, legs]);
  const camera = useFittedCamera(frame, padding);

  const routeOverlay = useMemo(() => createItineraryOverlay(legs, palette, frame), [legs, palette, frame]);
  const riderOverlay = useRiderOverlay();
  const overlays = useMemo(() => [routeOverlay, riderOverlay], [routeOverlay, riderOverlay]);

  return <BaseMap label={t('labels.itinerary')} overlays={overlays} camera={camera} padding={padding} style={style} />;
}
