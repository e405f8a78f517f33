import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Navigation from 'lucide-react-native/icons/navigation';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { SCREEN_PADDING, SPACING } from '../../config/theme';
import { useGuidance } from '../../hooks/trip/useGuidance';
import { useTripTranslator } from '../../hooks/trip/useTripTranslator';
import { useTheme } from '../../hooks/useTheme';
import { describeStep } from '../../utils/trip/describeStep';
import { describeDisruption, getDestinationName } from '../../utils/trip/tripText';
import { AppText, Icon, Touchable } from '../common';

const APPEARANCES = {
  active: { icon: Navigation, background: 'primary', foreground: 'onPrimary' },
  reminder: { icon: BellRing, background: 'primaryTint', foreground: 'text' },
  disrupted: { icon: TriangleAlert, background: 'error', foreground: 'onError' },
};

/** Leads back to the trip in progress, or else to the next one with a reminder. */
export function ActiveTripBanner() {
  const { active, reminders } = useGuidance();
  const translator = useTripTranslator();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const guidance = active ?? reminders.find(({ disruption }) => disruption) ?? reminders[0];
  if (!guidance) return null;

  const { t, format } = translator;
  const { trip, progress, disruption } = guidance;
  const { icon, background, foreground } = APPEARANCES[disruption ? 'disrupted' : active ? 'active' : 'reminder'];
  const { title } = disruption
    ? describeDisruption(disruption, trip.itinerary.legs, translator)
    : describeStep(guidance, translator);
  const textProps = { color: foreground, numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

  return (
    <Touchable
      accessibilityHint={t('banner.hint')}
      onPress={() => navigation.navigate('ActiveTrip')}
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} color={foreground} />
      <View style={styles.texts}>
        <AppText variant="label" {...textProps}>
          {title}
        </AppText>
        <AppText variant="caption" {...textProps}>
          {t(disruption ? 'banner.disrupted' : 'banner.arrival', {
            destination: getDestinationName(progress.legs, translator),
            time: format.formatTime(progress.legs.at(-1).end),
          })}
        </AppText>
      </View>
      <Icon icon={ChevronUp} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
});
