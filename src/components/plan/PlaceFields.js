import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../config/theme';
import { usePlaceLabel } from '../../hooks/plan/usePlaceLabel';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { usePlatform } from '../../hooks/usePlatform';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText, Divider, Icon, IconButton, Touchable } from '../common';
import { DottedLine } from '../itinerary/DottedLine';

const MARKER_SIZE = 20;

/** The origin and destination, joined by their markers. A null place shows its placeholder. */
export function PlaceFields({ origin, destination, onEdit, onSwap }) {
  const { t } = useTranslation('plan');
  const styles = useStyles();
  const { haptics } = usePlatform();
  const isLargeText = useIsLargeText();
  const getPlaceLabel = usePlaceLabel();

  function renderField(target, place, marker) {
    const text = place ? getPlaceLabel(place) : t(`fields.${target}.placeholder`);
    const placeColor = place?.isMyLocation ? 'primary' : 'text';
    return (
      <Touchable
        aria-label={`${t(`fields.${target}.label`)}, ${text}`}
        onPress={() => onEdit(target)}
        style={styles.field}
      >
        {!isLargeText && <View style={styles.marker}>{marker}</View>}
        <AppText
          weight="medium"
          color={place ? placeColor : 'textSecondary'}
          numberOfLines={isLargeText ? undefined : 2}
          style={styles.text}
        >
          {text}
        </AppText>
      </Touchable>
    );
  }

  function swapPlaces() {
    haptics.select();
    onSwap();
  }

  return (
    <View style={styles.container}>
      <View style={styles.fields}>
        {renderField('origin', origin, <View style={styles.originRing} />)}
        <View>
          {!isLargeText && <DottedLine style={styles.connector} />}
          <Divider style={!isLargeText && styles.divider} />
        </View>
        {renderField('destination', destination, <Icon icon={MapPin} size={MARKER_SIZE} color="error" />)}
      </View>
      <IconButton icon={ArrowUpDown} variant="tint" label={t('swap')} onPress={swapPlaces} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  fields: { flex: 1 },
  field: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xs },
  text: { flex: 1 },
  marker: { width: MARKER_SIZE, alignItems: 'center' },
  originRing: { width: 14, height: 14, borderWidth: 4, borderRadius: RADIUS.pill, borderColor: colors.primary },
  connector: { position: 'absolute', top: -13, left: 0, width: MARKER_SIZE, height: 24 },
  divider: { marginLeft: MARKER_SIZE + SPACING.md },
}));
