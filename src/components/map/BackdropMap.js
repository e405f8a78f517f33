import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OVERVIEW_BOUNDS } from '../../config/map/camera';
import { useFittedCamera } from '../../hooks/map/useFittedCamera';
import { useRiderOverlay } from '../../hooks/map/useRiderOverlay';
import { BaseMap } from './BaseMap';

/** The whole served area, with the rider's position when it is known. Touches pass through it. */
export function BackdropMap({ padding, style }) {
  const { t } = useTranslation('map');
  const riderOverlay = useRiderOverlay();
  const overlays = useMemo(() => [riderOverlay], [riderOverlay]);
  const camera = useFittedCamera(OVERVIEW_BOUNDS, padding, 0);

  return (
    <BaseMap
      label={t('labels.area')}
      overlays={overlays}
      camera={camera}
      padding={padding}
      style={[styles.map, style]}
    />
  );
}

const styles = StyleSheet.create({
  map: { pointerEvents: 'none' },
});
