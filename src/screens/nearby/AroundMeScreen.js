import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapSheet, OfflineBanner, SearchField, SettingsButton } from '../../components/common';
import { NearbyContent } from '../../components/nearby/NearbyContent';
import { NearbyMap } from '../../components/nearby/NearbyMap';
import { StopSearchResults } from '../../components/nearby/StopSearchResults';
import { TimetableBanner } from '../../components/timetable/TimetableBanner';
import { SCREEN_PADDING, SPACING } from '../../config/theme';
import { useSurroundings } from '../../hooks/nearby/useSurroundings';
import { useBackAction } from '../../hooks/useBackAction';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useLayoutHeight } from '../../hooks/useLayoutHeight';
import { createThemedStyles } from '../../hooks/useTheme';

/** Heights of the sheet, as fractions of the screen below the search field. */
const SHEET_FRACTIONS = [0.2, 0.48, 1];
const SNAP_POINTS = SHEET_FRACTIONS.map((fraction) => `${fraction * 100}%`);
const DEFAULT_SHEET_INDEX = 1;
const FULL_SHEET_INDEX = 2;

export function AroundMeScreen() {
  const { t } = useTranslation('nearby');
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const surroundings = useSurroundings();
  const isLargeText = useIsLargeText();
  const mapRef = useRef(null);
  const sheetRef = useRef(null);
  const searchRef = useRef(null);

  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  useBackAction(isSearching, () => setQuery(''));

  const [screenHeight, measureScreen] = useLayoutHeight();
  const [headerHeight, measureHeader] = useLayoutHeight();
  const [sheetIndex, setSheetIndex] = useState(DEFAULT_SHEET_INDEX);
  const sheetFraction = SHEET_FRACTIONS[Math.min(sheetIndex, DEFAULT_SHEET_INDEX)];
  const padding = { top: headerHeight, bottom: (screenHeight - headerHeight) * sheetFraction };

  // With large text, the button under an explanation would be out of sight.
  const needsFullSheet = isLargeText && !['loading', 'noTimetable', 'ready'].includes(surroundings.status);

  const openStop = useCallback((stopId) => navigation.navigate('StopDepartures', { stopId }), [navigation]);
  const handlePlacePress = useCallback(
    ({ stop, station }) => {
      if (stop) return openStop(stop.id);
      sheetRef.current.snapToIndex(DEFAULT_SHEET_INDEX);
      mapRef.current?.showPoint(station);
    },
    [openStop],
  );

  return (
    <View onLayout={measureScreen} style={styles.screen}>
      <View onLayout={measureHeader} style={[styles.header, { paddingTop: insets.top + SPACING.sm }]}>
        <SearchField
          ref={searchRef}
          value={query}
          onChangeText={setQuery}
          aria-label={t('search')}
          placeholder={t(isLargeText ? 'searchShort' : 'search')}
          style={styles.search}
        />
        <SettingsButton />
      </View>

      <View aria-hidden={isSearching} style={StyleSheet.absoluteFill}>
        <NearbyMap ref={mapRef} surroundings={surroundings} padding={padding} onStopPress={openStop} />
        <MapSheet
          ref={sheetRef}
          index={needsFullSheet ? FULL_SHEET_INDEX : DEFAULT_SHEET_INDEX}
          snapPoints={SNAP_POINTS}
          topInset={headerHeight}
          onChange={setSheetIndex}
        >
          <BottomSheetScrollView contentContainerStyle={styles.sheetContent}>
            <TimetableBanner style={styles.banner} />
            <OfflineBanner style={styles.banner} />
            <NearbyContent
              surroundings={surroundings}
              onPlacePress={handlePlacePress}
              onSearchPress={() => searchRef.current.focus()}
            />
          </BottomSheetScrollView>
        </MapSheet>
      </View>

      {isSearching && (
        <View style={[styles.results, { paddingTop: headerHeight }]}>
          <StopSearchResults query={query} onStopPress={openStop} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: SPACING.sm,
    pointerEvents: 'box-none',
  },
  search: { flex: 1 },
  sheetContent: { paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  banner: { marginHorizontal: SCREEN_PADDING, marginBottom: SPACING.md },
  results: { position: 'absolute', inset: 0, backgroundColor: colors.background },
}));
