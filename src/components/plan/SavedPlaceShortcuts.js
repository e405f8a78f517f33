import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { RADIUS, SCREEN_PADDING, SPACING } from '../../config/theme';
import { SAVED_PLACE_NAMES } from '../../hooks/plan/usePlaceSelection';
import { createThemedStyles } from '../../hooks/useTheme';
import { selectSavedPlaces } from '../../store/savedPlacesSlice';
import { AppText, ButtonRow, Icon, Touchable } from '../common';
import { SAVED_PLACE_ICONS } from './placeIcons';

/** Home and Work. A tap plans a trip there, or sets the place when there is none; a long press changes it. */
export function SavedPlaceShortcuts({ onSelect, onEdit }) {
  const { t } = useTranslation('plan');
  const styles = useStyles();
  const savedPlaces = useSelector(selectSavedPlaces);
  return (
    <ButtonRow style={styles.row}>
      {SAVED_PLACE_NAMES.map((name) => {
        const place = savedPlaces[name];
        const title = t(`savedPlaces.${name}.name`);
        const detail = place?.label ?? t('savedPlaces.unset');
        return (
          <Touchable
            key={name}
            aria-label={`${title}, ${detail}`}
            accessibilityActions={[{ name: 'edit', label: t(`savedPlaces.${name}.edit`) }]}
            onAccessibilityAction={() => onEdit(name)}
            onPress={() => (place ? onSelect(place) : onEdit(name))}
            onLongPress={() => onEdit(name)}
            style={styles.shortcut}
          >
            <Icon icon={SAVED_PLACE_ICONS[name]} color={place ? 'primary' : 'textSecondary'} />
            <View style={styles.texts}>
              <AppText variant="label">{title}</AppText>
              <AppText variant="footnote" color="textSecondary" numberOfLines={1}>
                {detail}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ButtonRow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingHorizontal: SCREEN_PADDING },
  shortcut: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.background,
  },
  texts: { flex: 1 },
}));
