import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../config/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Button, Card } from '../common';
import { TripCallRow } from './TripCallRow';

/** A trip's stops from `callIndex` on. The earlier ones are shown on request. */
export function TripCallList({ line, calls, callIndex, isCancelled }) {
  const { t } = useTranslation('departures');
  const { pushScreen } = useAppNavigation();
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(callIndex);
  return (
    <Card style={styles.card}>
      {firstVisibleIndex > 0 && (
        <Button
          variant="text"
          icon={ChevronUp}
          label={t('trip.earlier', { count: firstVisibleIndex })}
          onPress={() => setFirstVisibleIndex(0)}
        />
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
  card: { paddingHorizontal: 0, paddingVertical: SPACING.sm, overflow: 'hidden' },
});
