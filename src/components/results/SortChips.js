import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../config/theme';
import { Chip, ChipRow } from '../common';

export function SortChips({ sortOrders, value, onChange }) {
  const { t } = useTranslation('plan');
  return (
    <ChipRow role="radiogroup" aria-label={t('sort.label')} style={styles.row}>
      {sortOrders.map((sortOrder) => (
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
