import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { SPACING } from '../../config/theme';
import { useBikeAvailabilityText } from '../../hooks/nearby/useBikeAvailabilityText';
import { useFormat } from '../../hooks/useFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { selectPreferences } from '../../store/preferencesSlice';
import { estimateWalkMinutes } from '../../utils/geo/distance';
import { AppText, ListRow, MODE_ICONS } from '../common';
import { LineBadgeList } from '../lines/LineBadgeList';

const MAX_WALK_MINUTES = 60;

/** A stop with its lines, or a bike station with its counts, and how far it is. */
export const NearbyRow = memo(function NearbyRow({ place, onPress }) {
  const { stop, station, distanceM } = place;
  const { t } = useTranslation('nearby');
  const { formatDistance, formatDuration } = useFormat();
  const describeAvailability = useBikeAvailabilityText();
  const isLargeText = useIsLargeText();
  const { walkSpeedKmh } = useSelector(selectPreferences);

  const distance = formatDistance(distanceM);
  const walkMinutes = Math.max(1, estimateWalkMinutes(distanceM, walkSpeedKmh));
  const walkTime = walkMinutes <= MAX_WALK_MINUTES ? t('walkTime', { duration: formatDuration(walkMinutes) }) : null;
  const description = stop
    ? t('stopLines', {
        network: stop.network.name,
        count: stop.lines.length,
        lines: stop.lines.map(({ shortName }) => shortName).join(', '),
      })
    : `${t('bikeStation')}, ${describeAvailability(station)}`;
  const { name } = stop ?? station;

  return (
    <ListRow
      title={name}
      icon={MODE_ICONS[stop?.mode ?? 'bike']}
      tone={stop ? 'primary' : 'live'}
      subtitle={stop ? <LineBadgeList lines={stop.lines} /> : describeAvailability(station)}
      value={isLargeText && [distance, walkTime].filter(Boolean).join(' · ')}
      trailing={
        !isLargeText && (
          <View style={styles.distance}>
            <AppText variant="headline" tabular>
              {distance}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {walkTime}
            </AppText>
          </View>
        )
      }
      aria-label={[name, distance, walkTime, description].filter(Boolean).join(', ')}
      onPress={() => onPress(place)}
    />
  );
});

const styles = StyleSheet.create({
  distance: { alignItems: 'flex-end', paddingLeft: SPACING.xs },
});
