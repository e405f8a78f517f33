import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { SPACING } from '../../config/theme';
import { useDepartureLabel } from '../../hooks/departures/useDepartureLabel';
import { useTimetable } from '../../hooks/timetable/useTimetable';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText, LineBadge, Touchable } from '../common';
import { DelayText } from './DelayText';
import { DepartureTime } from './DepartureTime';

const arePropsEqual = (previous, next) =>
  previous.onPress === next.onPress && shallowEqual(previous.departure, next.departure);

/** One departure. `onPress` receives it, and must be stable for the row to skip renders. */
export const DepartureRow = memo(function DepartureRow({ departure, onPress }) {
  const { t } = useTranslation('departures');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const timetable = useTimetable();
  const label = useDepartureLabel(departure);
  // The server can name a line or a platform that is newer than the phone's timetable.
  const line = timetable?.getLine(departure.lineId);
  const platformName = timetable?.getStop(departure.stopId)?.platform;
  const platformText = line && platformName && t(`platform.${line.mode}`, { name: platformName });
  const isCancelled = departure.status === 'cancelled';

  return (
    <Touchable
      aria-label={platformText ? `${label}, ${platformText}` : label}
      onPress={() => onPress(departure)}
      style={[styles.row, isLargeText && styles.stackedRow]}
      pressedStyle={styles.pressed}
    >
      {line && <LineBadge line={line} size="large" style={isLargeText && styles.stackedBadge} />}
      <View style={!isLargeText && styles.texts}>
        <AppText variant="headline" color={isCancelled ? 'textSecondary' : 'text'} isStruck={isCancelled}>
          {departure.headsign}
        </AppText>
        <DelayText departure={departure} />
        {platformText ? (
          <AppText variant="caption" color="textSecondary">
            {platformText}
          </AppText>
        ) : null}
        {departure.bookingRule && (
          <AppText variant="caption" color="warning">
            {t('common:booking.required')}
          </AppText>
        )}
      </View>
      <DepartureTime departure={departure} isInline={isLargeText} />
    </Touchable>
  );
}, arePropsEqual);

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  stackedRow: { flexDirection: 'column', alignItems: 'stretch', gap: SPACING.xs },
  pressed: { backgroundColor: colors.pressed },
  stackedBadge: { alignSelf: 'flex-start' },
  texts: { flex: 1 },
}));
