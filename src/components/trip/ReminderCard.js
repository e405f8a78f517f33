import BellRing from 'lucide-react-native/icons/bell-ring';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { SPACING } from '../../config/theme';
import { useTripTranslator } from '../../hooks/trip/useTripTranslator';
import { reminderAdded, reminderRemoved } from '../../store/tripsSlice';
import { formatTimeRange } from '../../utils/itinerary/itineraryText';
import { getRegionDate } from '../../utils/regionTime';
import { getReminderTime } from '../../utils/trip/notices';
import { getDestinationName } from '../../utils/trip/tripText';
import { AppText, Button, ButtonRow, Card, Tag, useToast } from '../common';
import { SpokenLegChain } from '../itinerary/SpokenLegChain';
import { DisruptionCard } from './DisruptionCard';
import { StartTripButton } from './StartTripButton';

/** A trip with a leave reminder, which the rider can start or remove. */
export function ReminderCard({ guidance }) {
  const { trip, disruption } = guidance;
  const { legs, departAt } = trip.itinerary;
  const translator = useTripTranslator();
  const { t, format } = translator;
  const dispatch = useDispatch();
  const showToast = useToast();

  function removeReminder() {
    dispatch(reminderRemoved(trip.id));
    showToast({
      message: t('reminder.removed'),
      action: { label: t('common:actions.undo'), onPress: () => dispatch(reminderAdded(trip)) },
    });
  }

  return (
    <Card style={styles.card}>
      <Tag
        icon={BellRing}
        tone="accent"
        label={t('reminder.setFor', { time: format.formatTime(getReminderTime(legs)) })}
      />
      <View accessible>
        <AppText variant="title">{getDestinationName(legs, translator)}</AppText>
        <View style={styles.schedule}>
          <AppText color="textSecondary">{`${format.formatDay(getRegionDate(departAt))},`}</AppText>
          <AppText color="textSecondary" tabular>
            {formatTimeRange(trip.itinerary, format)}
          </AppText>
        </View>
      </View>
      <SpokenLegChain legs={legs} />
      {disruption && <DisruptionCard guidance={guidance} />}
      <ButtonRow>
        <Button label={t('common:actions.delete')} variant="secondary" onPress={removeReminder} />
        {!disruption && <StartTripButton itinerary={trip.itinerary} request={trip.request} />}
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  schedule: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
});
