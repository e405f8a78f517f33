import { View } from 'react-native';

import { RADIUS, SPACING } from '../../config/theme';
import { useTripTranslator } from '../../hooks/trip/useTripTranslator';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles } from '../../hooks/useTheme';
import { describeDisruption } from '../../utils/trip/tripText';
import { Banner } from '../common';
import { AlternativeOffer } from './AlternativeOffer';

/** Says what broke the trip of `guidance`, and offers another route. */
export function DisruptionCard({ guidance }) {
  const styles = useStyles();
  const { title, body } = describeDisruption(guidance.disruption, guidance.trip.itinerary.legs, useTripTranslator());
  useAnnouncement(`${title}. ${body}`);
  return (
    <View style={styles.card}>
      <Banner role="alert" aria-live="off" tone="error" title={title} message={body} style={styles.banner} />
      <View style={styles.offer}>
        <AlternativeOffer guidance={guidance} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { overflow: 'hidden', borderWidth: 1, borderColor: colors.border, borderRadius: RADIUS.card },
  banner: { borderRadius: 0 },
  offer: { padding: SPACING.md },
}));
