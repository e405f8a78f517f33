import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import Share2 from 'lucide-react-native/icons/share-2';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton, IconButton, MapSheet } from '../../components/common';
import { FavoriteButton } from '../../components/favorites/FavoriteButton';
import { ItineraryActions } from '../../components/itinerary/ItineraryActions';
import { ItinerarySteps } from '../../components/itinerary/ItinerarySteps';
import { ItinerarySummary } from '../../components/itinerary/ItinerarySummary';
import { ItineraryMap } from '../../components/map/ItineraryMap';
import { BuyTicketButton } from '../../components/tickets/BuyTicketButton';
import { LeaveReminderButton } from '../../components/trip/LeaveReminderButton';
import { SCREEN_PADDING, SPACING, TOUCH_TARGET } from '../../config/theme';
import { useLiveItinerary } from '../../hooks/itinerary/useLiveItinerary';
import { useFormat } from '../../hooks/useFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useLayoutHeight } from '../../hooks/useLayoutHeight';
import { usePlatform } from '../../hooks/usePlatform';
import { createThemedStyles } from '../../hooks/useTheme';
import { buildShareText } from '../../utils/itinerary/itineraryText';
import { findBrokenRide, isRide } from '../../utils/itinerary/legs';

/** The sheet's heights, as fractions of the area below the header. */
const SHEET_FRACTIONS = [0.25, 0.62, 1];
const SNAP_POINTS = SHEET_FRACTIONS.map((fraction) => `${fraction * 100}%`);
const DEFAULT_SHEET_INDEX = 1;

/** Shows `route.params.itinerary`, which `request` returned for `search`, and keeps its times live. */
export function ItineraryDetailScreen({ route }) {
  const { itinerary: plannedItinerary, request, search } = route.params;
  const { t } = useTranslation('itinerary');
  const styles = useStyles();
  const format = useFormat();
  const isLargeText = useIsLargeText();
  const { shareText } = usePlatform();
  const { top: topInset } = useSafeAreaInsets();
  const itinerary = useLiveItinerary(plannedItinerary);
  const sheetRef = useRef(null);
  const [areaHeight, onAreaLayout] = useLayoutHeight();
  const [sheetIndex, setSheetIndex] = useState(DEFAULT_SHEET_INDEX);
  const [focusedLegIndex, setFocusedLegIndex] = useState(undefined);

  const headerHeight = topInset + TOUCH_TARGET + 2 * SPACING.sm;
  // The fully open sheet hides the map, which keeps its previous framing.
  const sheetHeight =
    Math.max(0, areaHeight - headerHeight) * SHEET_FRACTIONS[Math.min(sheetIndex, DEFAULT_SHEET_INDEX)];
  const isFeasible = !findBrokenRide(itinerary.legs);
  const lineIds = plannedItinerary.legs.filter(isRide).map((leg) => leg.lineId);

  function toggleLegFocus(legIndex) {
    setFocusedLegIndex(legIndex === focusedLegIndex ? undefined : legIndex);
    if (sheetIndex > DEFAULT_SHEET_INDEX) sheetRef.current.snapToIndex(DEFAULT_SHEET_INDEX);
  }

  return (
    <View style={styles.screen}>
      <View style={styles.area} onLayout={onAreaLayout}>
        <ItineraryMap
          itinerary={plannedItinerary}
          focusedLegIndex={focusedLegIndex}
          padding={{ top: headerHeight, bottom: sheetHeight }}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.header, { paddingTop: topInset + SPACING.sm }]}>
          <BackButton />
          <View style={styles.headerActions}>
            <FavoriteButton
              route={{ origin: search.origin, destination: search.destination, modes: request.modes, lineIds }}
            />
            <IconButton
              icon={Share2}
              label={t('share')}
              onPress={() => shareText(buildShareText(itinerary, t, format))}
            />
          </View>
        </View>
        <MapSheet
          ref={sheetRef}
          index={DEFAULT_SHEET_INDEX}
          snapPoints={SNAP_POINTS}
          topInset={headerHeight}
          onChange={setSheetIndex}
        >
          <BottomSheetScrollView contentContainerStyle={styles.sheetContent}>
            <ItinerarySummary itinerary={itinerary} />
            <ItinerarySteps itinerary={itinerary} request={request} onLegPress={toggleLegFocus} />
            {isFeasible && isLargeText && <BuyTicketButton itinerary={itinerary} />}
            {isFeasible && <LeaveReminderButton itinerary={itinerary} request={request} />}
          </BottomSheetScrollView>
        </MapSheet>
      </View>
      <ItineraryActions itinerary={itinerary} request={request} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  area: { flex: 1, overflow: 'hidden' },
  header: {
    pointerEvents: 'box-none',
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SCREEN_PADDING,
  },
  headerActions: { flexDirection: 'row', gap: SPACING.md },
  sheetContent: { gap: SPACING.md, paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.lg },
}));
