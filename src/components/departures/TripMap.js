import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { usePatternShapes } from '../../hooks/lines/usePatternShapes';
import { LineMap } from '../map/LineMap';
import { MapCard } from '../map/MapCard';

/** A trip's route, with the rider's stop and the vehicle when its position is known. */
export function TripMap({ pattern, callIndex, vehicle }) {
  const { data: shapes } = usePatternShapes([pattern]);
  const vehicles = useMemo(() => (vehicle ? [vehicle] : []), [vehicle]);
  return (
    <MapCard style={styles.frame}>
      {shapes && (
        <LineMap
          line={pattern.line}
          shapes={shapes}
          stops={pattern.stops}
          vehicles={vehicles}
          highlightedStopId={pattern.stops[callIndex]?.id}
        />
      )}
    </MapCard>
  );
}

const styles = StyleSheet.create({
  frame: { height: 220 },
});
