import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { MINUTE_MS } from '../../config/constants';
import { useFittedCamera } from '../../hooks/map/useFittedCamera';
import { useMapCamera } from '../../hooks/map/useMapCamera';
import { useMapPalette } from '../../hooks/map/useMapPalette';
import { computeBounds } from '../../utils/geo/geometry';
import { getPointAtDistance } from '../../utils/geo/path';
import { createRiderOverlay } from '../../utils/map/positionOverlays';
import { createItineraryOverlay } from '../../utils/map/routeOverlays';
import { BaseMap } from '../map/BaseMap';
import { RecenterButton } from '../map/RecenterButton';

const SHOWN_FIX_MAX_AGE_MS = MINUTE_MS;

/** How much of the current leg is in view ahead of the rider. */
const LOOK_AHEAD_M = { walk: 1000, bike: 1500, bus: 1500, train: 6000 };

/** The itinerary, framed on the rider and the stretch ahead until the rider moves the map. */
export function TripMap({ guidance: { trip, route, progress, fix, now }, padding }) {
  const { t } = useTranslation('map');
  const palette = useMapPalette();
  const { legs } = trip.itinerary;
  const { phase, legIndex, point, remainingM } = progress;
  const hasArrived = phase === 'arrived';
  const { mode } = legs[legIndex];

  // On foot the rider needs their true position, even off the route. On a vehicle, the point on the route is steadier.
  const vehicleMode = phase === 'riding' ? mode : undefined;
  const { lat, lon } = !vehicleMode && fix && now - fix.time < SHOWN_FIX_MAX_AGE_MS ? fix : point;
  const routeOverlay = useMemo(() => createItineraryOverlay(legs, palette), [legs, palette]);
  const riderOverlay = useMemo(
    () => createRiderOverlay(hasArrived ? null : { lat, lon }, palette, vehicleMode),
    [hasArrived, lat, lon, palette, vehicleMode],
  );
  const overlays = useMemo(() => [routeOverlay, riderOverlay], [routeOverlay, riderOverlay]);

  const { path, endM } = route[legIndex];
  const fromM = endM - remainingM;
  const toM = Math.min(endM, fromM + (phase === 'waiting' ? 0 : LOOK_AHEAD_M[mode]));
  const pathAhead = path.filter(({ distanceM }) => distanceM >= fromM && distanceM <= toM);
  const bounds = computeBounds([point, ...pathAhead, getPointAtDistance(path, toM)]);
  const { cameraProps, isFollowing, resetCamera } = useMapCamera(useFittedCamera(bounds, padding));

  return (
    <>
      <BaseMap label={t('labels.itinerary')} overlays={overlays} padding={padding} {...cameraProps} />
      {!isFollowing && <RecenterButton bottom={padding.bottom} onPress={resetCamera} />}
    </>
  );
}
