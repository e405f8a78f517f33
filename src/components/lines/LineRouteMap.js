import Radio from 'lucide-react-native/icons/radio';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../config/theme';
import { useLineVehicles } from '../../hooks/lines/useLineVehicles';
import { usePatternShapes } from '../../hooks/lines/usePatternShapes';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { selectCoveringPatterns } from '../../utils/lines/patterns';
import { ErrorState, Tag } from '../common';
import { LineMap } from '../map/LineMap';
import { MapCard } from '../map/MapCard';

/** One direction of a line on the map, with its live vehicles. It fills the height that is left. */
export function LineRouteMap({ line, direction, patterns, lineStops }) {
  const { t } = useTranslation('lines');
  const { pushScreen } = useAppNavigation();
  const { data: shapes, isError, refetch } = usePatternShapes(selectCoveringPatterns(patterns));
  const vehicles = useLineVehicles(line, direction);
  const stops = useMemo(() => lineStops.map(({ stop }) => stop), [lineStops]);
  const openStop = useCallback((stopId) => pushScreen('StopDepartures', { stopId }), [pushScreen]);

  if (isError) return <ErrorState onRetry={refetch} />;
  return (
    <MapCard style={styles.frame}>
      {shapes && <LineMap line={line} shapes={shapes} stops={stops} vehicles={vehicles} onStopPress={openStop} />}
      {vehicles.length > 0 && (
        <Tag
          tone="live"
          icon={Radio}
          label={t(`vehicles.${line.mode}`, { count: vehicles.length })}
          style={styles.tag}
        />
      )}
    </MapCard>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 300, marginBottom: -SPACING.md },
  tag: { position: 'absolute', top: SPACING.md, left: SPACING.md },
});
