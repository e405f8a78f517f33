import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import { useTripTranslator } from '../../hooks/trip/useTripTranslator';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { describeStep } from '../../utils/trip/describeStep';
import { AppText, BookingNotice, ListRow, MODE_ICONS } from '../common';
import { ProgressBar } from '../common/ProgressBar';
import { RideStatus } from './RideStatus';

const DETAIL_ICONS = { ...MODE_ICONS, stop: MapPin };

/** The one thing to do now, and what comes next. Under a disruption it is compact, or absent if its ride is cancelled. */
export function TripStep({ guidance }) {
  const translator = useTripTranslator();
  const isLargeText = useIsLargeText();
  const { title, details, ride, fraction } = describeStep(guidance, translator);
  const isOnBoard = guidance.progress.phase === 'riding';
  const isCompact = guidance.disruption !== null;
  // A disruption has its own announcement.
  useAnnouncement(!isCompact && title);
  if (isCompact && ride?.cancellation) return null;

  function renderDetail(detail, index) {
    const time = translator.format.formatTime(detail.time);
    return (
      <ListRow
        key={index}
        accessible
        icon={DETAIL_ICONS[detail.icon]}
        title={detail.title}
        subtitle={isLargeText ? [time, detail.subtitle].filter(Boolean).join(' · ') : detail.subtitle}
        trailing={
          !isLargeText && (
            <AppText variant="headline" tabular>
              {time}
            </AppText>
          )
        }
        style={styles.detail}
      />
    );
  }

  return (
    <View style={styles.step}>
      {ride && <RideStatus ride={ride} isOnBoard={isOnBoard} now={guidance.now} />}
      <AppText role="heading" variant={isCompact ? 'title' : 'largeTitle'} maxFontSizeMultiplier={1.3}>
        {title}
      </AppText>
      {fraction !== undefined && <ProgressBar percent={Math.round(fraction * 100)} label={translator.t('progress')} />}
      <View>{(isCompact ? details.slice(0, 1) : details).map(renderDetail)}</View>
      {ride?.bookingRule && !isOnBoard && <BookingNotice rule={ride.bookingRule} />}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { gap: SPACING.md },
  detail: { minHeight: 52, paddingHorizontal: 0, paddingVertical: 6 },
});
