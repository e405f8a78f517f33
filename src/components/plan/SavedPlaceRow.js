import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { IconButton, ListRow } from '../common';
import { SAVED_PLACE_ICONS } from './placeIcons';

/** Home or Work, with a separate button that changes it. */
export function SavedPlaceRow({ name, place, onSelect }) {
  const { t } = useTranslation('plan');
  const { pushScreen } = useAppNavigation();
  return (
    <View style={styles.row}>
      <ListRow
        icon={SAVED_PLACE_ICONS[name]}
        tone="primary"
        title={t(`savedPlaces.${name}.name`)}
        subtitle={place.label}
        onPress={() => onSelect(place)}
        style={styles.place}
      />
      <IconButton
        icon={Pencil}
        variant="plain"
        color="textSecondary"
        label={t(`savedPlaces.${name}.edit`)}
        onPress={() => pushScreen('PlaceSearch', { target: name })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  place: { flex: 1 },
});
