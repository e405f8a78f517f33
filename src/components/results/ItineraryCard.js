import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SPACING } from '../../config/theme';
import { useOpenAlert } from '../../hooks/alerts/useOpenAlert';
import { useDepartureStatus } from '../../hooks/itinerary/useDepartureStatus';
import { useFormat } from '../../hooks/useFormat';
import { createThemedStyles } from '../../hooks/useTheme';
import { describeEffort, describeItinerary } from '../../utils/itinerary/itineraryText';
import { getLegDelayMinutes, isRide } from '../../utils/itinerary/legs';
import { getRegionDate } from '../../utils/regionTime';
import { AppText, Card, TimeStatus } from '../common';
import { getDepartureTag, listConditionTags } from '../itinerary/itineraryTags';
import { ItineraryTimes } from '../itinerary/ItineraryTimes';
import { LegChain } from '../itinerary/LegChain';
import { TagRow } from '../itinerary/TagRow';

/** A card that is neither highlighted nor the first to arrive shows its countdown only when it is this short. */
const URGENT_COUNTDOWN_MIN = 10;
const BORDER_WIDTH = 2;

export const ItineraryCard = memo(function ItineraryCard({
  itinerary,
  searchDate,
  isHighlighted,
  arrivesFirst,
  isStepFreeSearch,
  onSelect,
}) {
  const { t } = useTranslation('itinerary');
  const styles = useStyles();
  const format = useFormat();
  const openAlert = useOpenAlert();
  const status = useDepartureStatus(itinerary, isHighlighted || arrivesFirst ? Infinity : URGENT_COUNTDOWN_MIN);

  const date = getRegionDate(itinerary.departAt);
  const topTags = [
    getDepartureTag(status, t),
    date !== searchDate && { label: format.formatDay(date), tone: 'primary' },
    arrivesFirst && { label: t('arrivesFirst'), tone: 'primary' },
  ].filter(Boolean);
  const conditionTags = listConditionTags(itinerary, { isStepFreeSearch }, t);
  const sentence = [...topTags, { label: describeItinerary(itinerary, t, format) }, ...conditionTags]
    .map(({ label }) => label)
    .join('; ');

  const rides = itinerary.legs.filter(isRide);
  const isLive = rides.some((leg) => leg.realtime);
  const delayMinutes = rides.map(getLegDelayMinutes).find(Boolean);
  const [alertId] = itinerary.legs.flatMap((leg) => leg.alertIds);

  return (
    <Card
      aria-label={sentence}
      accessibilityActions={alertId ? [{ name: 'openAlert', label: t('openAlert') }] : []}
      onAccessibilityAction={() => openAlert(alertId)}
      onPress={() => onSelect(itinerary)}
      style={[styles.card, isHighlighted && styles.highlightedCard]}
    >
      <TagRow tags={topTags} />
      <ItineraryTimes itinerary={itinerary} isPast={status.kind === 'departed'} />
      <LegChain legs={itinerary.legs} />
      <View style={styles.footer}>
        <AppText variant="caption" color="textSecondary" style={styles.effort}>
          {describeEffort(itinerary, t)}
        </AppText>
        {delayMinutes && (
          <AppText variant="caption" weight="medium" color="error">
            {format.formatDelay(delayMinutes)}
          </AppText>
        )}
        {rides.length > 0 && <TimeStatus status={isLive ? 'live' : 'scheduled'} />}
      </View>
      <TagRow tags={conditionTags} />
    </Card>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg - BORDER_WIDTH,
    paddingVertical: SPACING.md - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: 'transparent',
  },
  highlightedCard: { borderColor: colors.primary },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  effort: { flexGrow: 1, flexShrink: 1 },
}));
