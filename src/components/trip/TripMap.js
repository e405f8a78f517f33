import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { MINUTE_MS } from '../../config/constants';
import { useFittedCamera } from '../../hooks/map/useFittedCamera';
import { useMapCamera } from '../../hooks/map/useMapCamera';
import { useMapPalette } from '../../hooks/map/useMapPalette';
import { measureDistanceToBoundsM } from '../../utils/geo/distance';
import { extendBounds } from '../../utils/geo/geometry';
import { createRiderOverlay } from '../../utils/map/positionOverlays';
import { createItineraryOverlay } from '../../utils/map/routeOverlays';
import { computeSegmentBounds, findVisibleSegment } from '../../utils/trip/visibleSegment';
import { BaseMap } from '../map/BaseMap';
import { RecenterButton } from '../map/RecenterButton';

const SHOWN_FIX_MAX_AGE_MS = MINUTE_MS;

/** A rider who has left the route by up to this distance stays in view. */
const MAX_FRAMED_DEVIATION_M = 1000;

/** The itinerary, framed on the rider and the segment ahead until the rider moves the map. */
export function TripMap({ guidance: { trip, route, progress, fix, now }, padding }) {
  const { t } = useTranslation('map');
  const palette = useMapPalette();
  const { legs } = trip.itinerary;
  const { phase, legIndex, point } = progress;
  const hasArrived = phase === 'arrived';

  // On foot the rider needs their true position, even off the route. On a vehicle, the point on the route is steadier.
  const vehicleMode = phase === 'riding' ? legs[legIndex].mode : undefined;
  const { lat, lon } = !vehicleMode && fix && now - fix.time < SHOWN_FIX_MAX_AGE_MS ? fix : point;

  const { path } = route[legIndex];
  const { fromM, toM } = findVisibleSegment(route[legIndex], progress);
  const frame = useMemo(() => computeSegmentBounds(path, fromM, toM), [path, fromM, toM]);
  const isRiderFramed = !hasArrived && measureDistanceToBoundsM({ lat, lon }, frame) <= MAX_FRAMED_DEVIATION_M;
  const camera = useFittedCamera(isRiderFramed ? extendBounds(frame, { lat, lon }) : frame, padding);
  const { cameraProps, isFollowing, resetCamera } = useMapCamera(camera);

  const routeOverlay = useMemo(
    () => createItineraryOverlay(legs, palette, isFollowing ? frame : undefined),
    [legs, palette, isFollowing, frame],
  );
  const riderOverlay = useMemo(
    () => createRiderOverlay(hasArrived ? null : { lat, lon }, palette, vehicleMode),
    [hasArrived, lat, lon, palette, vehicleMode],
  );
  const overlays = useMemo(() => [routeOverlay, riderOverlay], [routeOverlay, riderOverlay]);

  return (
    <>
      <BaseMap label={t('labels.itinerary')} overlays={overlays} padding={padding} {...cameraProps} />
      {!isFollowing && <RecenterButton bottom={padding.bottom} onPress={resetCamera} />}
    </>
  );
}
