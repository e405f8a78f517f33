import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_PADDING, SPACING } from '../../config/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { isRide } from '../../utils/itinerary/legs';
import { ButtonRow } from '../common';
import { BuyTicketButton } from '../tickets/BuyTicketButton';
import { StartTripButton } from '../trip/StartTripButton';

/** The bar at the bottom of Itinerary detail. */
export function ItineraryActions({ itinerary, request }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(bottom, SPACING.md) }]}>
      <ButtonRow>
        {itinerary.legs.some(isRide) && <BuyTicketButton itinerary={itinerary} />}
        <StartTripButton itinerary={itinerary} request={request} />
      </ButtonRow>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
