import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import { AppText, Skeleton } from '../common';
import { FavoriteDepartureRow } from './FavoriteDepartureRow';

/** The height of a row with a line badge, so that loading moves nothing. */
const ROW_HEIGHT = 26;

/** `departures` is undefined while loading. */
export function FavoriteDepartures({ departures }) {
  const { t } = useTranslation('favorites');
  return (
    <View style={styles.list}>
      {!departures && ['100%', '80%'].map((width) => <Skeleton key={width} width={width} height={ROW_HEIGHT} />)}
      {departures?.length === 0 && (
        <AppText variant="callout" color="textSecondary">
          {t('noDepartures')}
        </AppText>
      )}
      {departures?.map((departure) => (
        <FavoriteDepartureRow key={departure.key} departure={departure} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
