import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Card } from '../common';
import { EarlierStopsButton } from '../lines/EarlierStopsButton';
import { TripCallRow } from './TripCallRow';

/** A trip's stops from `callIndex` on. The earlier ones are shown on request. */
export function TripCallList({ line, calls, callIndex, isCancelled }) {
  const { pushScreen } = useAppNavigation();
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(callIndex);
  return (
    <Card style={styles.card}>
      {firstVisibleIndex > 0 && (
        <EarlierStopsButton count={firstVisibleIndex} onPress={() => setFirstVisibleIndex(0)} />
      )}
      {calls.map(
        (call, index) =>
          index >= firstVisibleIndex && (
            <TripCallRow
              key={index}
              call={call}
              isTripCancelled={isCancelled}
              colour={line.colour}
              isFirst={index === 0}
              isLast={index === calls.length - 1}
              isHighlighted={index === callIndex}
              onPress={() => pushScreen('StopDepartures', { stopId: call.stopId })}
            />
          ),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
});
