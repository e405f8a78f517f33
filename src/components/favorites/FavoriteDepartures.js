import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { SPACING } from '../../config/theme';
import { AppText, Skeleton } from '../common';
import { FavoriteDepartureRow } from './FavoriteDepartureRow';
import { FavoriteDeparturesContext } from './FavoriteDeparturesProvider';

/** The height of a row with a line badge, so that loading moves nothing. */
const ROW_HEIGHT = 26;

/** Extends the row's touch target. Screen readers read each departure, and open the stop from the row. */
export function FavoriteDepartures({ stopId, onPress }) {
  const { t } = useTranslation('favorites');
  // Undefined while loading.
  const departures = use(FavoriteDeparturesContext)[stopId];
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={onPress} style={styles.list}>
      {!departures && ['100%', '80%'].map((width) => <Skeleton key={width} width={width} height={ROW_HEIGHT} />)}
      {departures?.length === 0 && (
        <AppText variant="callout" color="textSecondary">
          {t('noDepartures')}
        </AppText>
      )}
      {departures?.map((departure) => (
        <FavoriteDepartureRow key={departure.key} departure={departure} />
      ))}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
