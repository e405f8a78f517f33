import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { OVERVIEW_BOUNDS } from '../../config/map/camera';
import { useFittedCamera } from '../../hooks/map/useFittedCamera';
import { useMapPalette } from '../../hooks/map/useMapPalette';
import { useRiderOverlay } from '../../hooks/map/useRiderOverlay';
import { computeBounds, decodePath } from '../../utils/geo/geometry';
import { createVehicleOverlay } from '../../utils/map/positionOverlays';
import { createLineOverlay } from '../../utils/map/routeOverlays';
import { BaseMap } from './BaseMap';

const NO_VEHICLES = [];

/** A line's `shapes` (encoded polylines), its `stops` in travel order and its live `vehicles`. */
export function LineMap({
  line,
  shapes,
  stops,
  vehicles = NO_VEHICLES,
  highlightedStopId,
  onStopPress,
  padding,
  style,
}) {
  const { t } = useTranslation('map');
  const palette = useMapPalette();
  const lineOverlay = useMemo(
    () => createLineOverlay({ line, shapes, stops, highlightedStopId, onStopPress }, palette),
    [line, shapes, stops, highlightedStopId, onStopPress, palette],
  );
  const riderOverlay = useRiderOverlay();
  const vehicleOverlay = useMemo(() => createVehicleOverlay(vehicles, line.mode, palette), [vehicles, line, palette]);
  const overlays = useMemo(
    () => [lineOverlay, riderOverlay, vehicleOverlay],
    [lineOverlay, riderOverlay, vehicleOverlay],
  );

  const bounds = useMemo(
    () => (stops.length > 0 ? computeBounds([...stops, ...shapes.flatMap(decodePath)]) : OVERVIEW_BOUNDS),
    [stops, shapes],
  );
  const camera = useFittedCamera(bounds, padding);
  const label = t('labels.line', { line: line.shortName, count: vehicles.length });

  return <BaseMap label={label} overlays={overlays} camera={camera} padding={padding} style={style} />;
}
