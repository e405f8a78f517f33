import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_PADDING, SPACING } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createThemedStyles } from '../../hooks/useTheme';
import { findBrokenRide, isRide } from '../../utils/itinerary/legs';
import { Button, ButtonRow } from '../common';
import { BuyTicketButton } from '../tickets/BuyTicketButton';
import { StartTripButton } from '../trip/StartTripButton';

/**
 * The bar at the bottom of Itinerary detail. An itinerary that no longer works cannot be started.
 * With large text, two stacked buttons would hide the steps, so the screen shows Buy ticket below the steps instead.
 */
export function ItineraryActions({ itinerary, request }) {
  const { t } = useTranslation('itinerary');
  const navigation = useNavigation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(bottom, SPACING.md) }]}>
      {findBrokenRide(itinerary.legs) ? (
        <Button label={t('disruption.seeOtherOptions')} onPress={() => navigation.goBack()} />
      ) : (
        <ButtonRow>
          {!isLargeText && itinerary.legs.some(isRide) && <BuyTicketButton itinerary={itinerary} />}
          <StartTripButton itinerary={itinerary} request={request} />
        </ButtonRow>
      )}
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
