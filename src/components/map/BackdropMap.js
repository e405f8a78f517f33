import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OVERVIEW_BOUNDS } from '../../config/map/camera';
import { useFittedCamera } from '../../hooks/map/useFittedCamera';
import { useMapPalette } from '../../hooks/map/useMapPalette';
import { useRiderOverlay } from '../../hooks/map/useRiderOverlay';
import { createEndpointOverlay } from '../../utils/map/routeOverlays';
import { BaseMap } from './BaseMap';

/** "My location" is already drawn, as the rider's dot. */
const toFixedPoint = (place) => (place?.isMyLocation ? null : place);

/** The whole network, with the rider and the places of the search. Touches pass through it. */
export function BackdropMap({ origin, destination, padding, style }) {
  const { t } = useTranslation('map');
  const palette = useMapPalette();
  const riderOverlay = useRiderOverlay();
  const endpointOverlay = useMemo(
    () => createEndpointOverlay(toFixedPoint(origin), toFixedPoint(destination), palette),
    [origin, destination, palette],
  );
  const overlays = useMemo(() => [riderOverlay, endpointOverlay], [riderOverlay, endpointOverlay]);
  const camera = useFittedCamera(OVERVIEW_BOUNDS, padding, 0);

  return (
    <BaseMap
      label={t('labels.area')}
      overlays={overlays}
      showsLines
      camera={camera}
      padding={padding}
      style={[styles.map, style]}
    />
  );
}

const styles = StyleSheet.create({
  map: { pointerEvents: 'none' },
});
