import { useCallback, useImperativeHandle, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { OVERVIEW_BOUNDS, STREET_ZOOM } from '../../config/map/camera';
import { useFittedCamera } from '../../hooks/map/useFittedCamera';
import { useMapCamera } from '../../hooks/map/useMapCamera';
import { useMapPalette } from '../../hooks/map/useMapPalette';
import { useRiderOverlay } from '../../hooks/map/useRiderOverlay';
import { useBikeAvailabilityText } from '../../hooks/nearby/useBikeAvailabilityText';
import { useTimetable } from '../../hooks/timetable/useTimetable';
import { computeBounds, toLonLat } from '../../utils/geo/geometry';
import { createBikeStationOverlay, createRadiusOverlay, createStopOverlay } from '../../utils/map/stopOverlays';
import { NEARBY_RADIUS_M } from '../../utils/nearby/nearbyPlaces';
import { useToast } from '../common';
import { BaseMap } from '../map/BaseMap';
import { RecenterButton } from '../map/RecenterButton';

/** Slightly less than the radius, so that the circle overflows the view and stops are no longer clustered. */
const VIEW_RADIUS_M = 440;
/** Keeps the name of a distant stop clear of the attribution. */
const DISTANT_STOP_MARGIN = 64;

/** Every stop and bike station, framed on the rider. `ref.current.showPoint(point)` moves the map to a point. */
export function NearbyMap({ ref, surroundings: { status, position, stations, distantStop }, padding, onStopPress }) {
  const { t } = useTranslation('map');
  const palette = useMapPalette();
  const timetable = useTimetable();
  const showToast = useToast();
  const describeAvailability = useBikeAvailabilityText();

  const center = status === 'ready' ? position : null;
  const bounds = center ? computeBounds([center, distantStop?.stop ?? center], VIEW_RADIUS_M) : OVERVIEW_BOUNDS;
  const margin = distantStop ? DISTANT_STOP_MARGIN : 0;
  const fittedCamera = useFittedCamera(bounds, padding, center ? margin : undefined);
  const { cameraProps, zoomTo, resetCamera } = useMapCamera(fittedCamera);
  useImperativeHandle(ref, () => ({ showPoint: (point) => zoomTo(toLonLat(point), STREET_ZOOM + 1) }));

  const handleStopPress = useCallback(
    ({ properties, geometry }) => (properties.cluster ? zoomTo(geometry.coordinates) : onStopPress(properties.stopId)),
    [zoomTo, onStopPress],
  );

  const radiusOverlay = useMemo(() => createRadiusOverlay(center, NEARBY_RADIUS_M, palette), [center, palette]);
  const bikeOverlay = useMemo(
    () =>
      createBikeStationOverlay(stations, (station) =>
        showToast({ message: `${station.name} · ${describeAvailability(station)}` }),
      ),
    [stations, showToast, describeAvailability],
  );
  const stopOverlay = useMemo(
    () => createStopOverlay(timetable?.stops ?? [], palette, handleStopPress),
    [timetable, palette, handleStopPress],
  );
  const riderOverlay = useRiderOverlay();
  const overlays = useMemo(
    () => [radiusOverlay, bikeOverlay, stopOverlay, riderOverlay],
    [radiusOverlay, bikeOverlay, stopOverlay, riderOverlay],
  );

  return (
    <>
      <BaseMap label={t('labels.nearby')} overlays={overlays} showsLines padding={padding} {...cameraProps} />
      {center && <RecenterButton bottom={padding.bottom} onPress={resetCamera} />}
    </>
  );
}
