import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MINUTE_MS } from '../../config/constants';
import { SCREEN_PADDING, SPACING } from '../../config/theme';
import { useTripTranslator } from '../../hooks/trip/useTripTranslator';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { toEpochMs } from '../../utils/regionTime';
import { getDestinationName } from '../../utils/trip/tripText';
import { AppText, IconButton } from '../common';

/** Beyond this scale, the arrival leaves the destination too little width at 320 dp. */
const MAX_FONT_SCALE = 1.2;

/** The destination and the expected arrival. Its button leaves the screen, and the trip goes on. */
export function TripHeader({ guidance: { progress, disruption, now } }) {
  const translator = useTripTranslator();
  const { t, format } = translator;
  const styles = useStyles();
  const { isDark } = useTheme();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();

  const arrivalTime = progress.legs.at(-1).end;
  const remainingMinutes = Math.max(1, Math.ceil((toEpochMs(arrivalTime) - now) / MINUTE_MS));
  const hasArrived = progress.phase === 'arrived';
  const textProps = { color: isDark ? 'text' : 'onPrimary', maxFontSizeMultiplier: MAX_FONT_SCALE };

  return (
    <View style={[styles.header, isDark && styles.darkHeader, { paddingTop: insets.top + SPACING.md }]}>
      {isFocused && <StatusBar style="light" />}
      <IconButton
        icon={ChevronDown}
        variant="plain"
        color={textProps.color}
        label={t('minimize')}
        onPress={() => navigation.goBack()}
        style={styles.button}
      />
      <View accessible style={styles.destination}>
        <AppText variant="caption" {...textProps}>
          {t(hasArrived ? 'arrivedAt' : 'goingTo')}
        </AppText>
        <AppText variant="title" numberOfLines={2} {...textProps}>
          {getDestinationName(progress.legs, translator)}
        </AppText>
      </View>
      {!hasArrived && (
        <View accessible style={styles.arrival}>
          <AppText
            variant="figure"
            tabular
            aria-label={t('arrivalAt', { time: format.formatTime(arrivalTime) })}
            {...textProps}
          >
            {format.formatTime(arrivalTime)}
          </AppText>
          <AppText variant="caption" {...textProps}>
            {disruption ? t('arrivalAtRisk') : t('arrivalIn', { duration: format.formatDuration(remainingMinutes) })}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: SPACING.md,
    backgroundColor: colors.primary,
  },
  darkHeader: { backgroundColor: colors.primaryTint },
  button: { backgroundColor: '#FFFFFF2E' },
  destination: { flex: 1 },
  arrival: { alignItems: 'flex-end' },
}));
