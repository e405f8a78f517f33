import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../config/theme';
import { SORT_ORDERS } from '../../utils/plan/sortItineraries';
import { Chip, ChipRow } from '../common';

export function SortChips({ value, onChange }) {
  const { t } = useTranslation('plan');
  return (
    <ChipRow role="radiogroup" aria-label={t('sort.label')} style={styles.row}>
      {SORT_ORDERS.map((sortOrder) => (
        <Chip
          key={sortOrder}
          role="radio"
          label={t(`sort.${sortOrder}`)}
          isSelected={sortOrder === value}
          onPress={() => onChange(sortOrder)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: SPACING.xs },
});
