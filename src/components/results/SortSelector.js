import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SCREEN_PADDING, SPACING } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Chip, ChipRow, SegmentedControl } from '../common';

/** Shows every sort order at once. With large text they scroll, because wrapped segments would hide the results. */
export function SortSelector({ sortOrders, value, onChange }) {
  const { t } = useTranslation('plan');
  const isLargeText = useIsLargeText();
  const options = sortOrders.map((sortOrder) => ({ value: sortOrder, label: t(`sort.${sortOrder}`) }));

  if (!isLargeText) {
    return (
      <SegmentedControl
        label={t('sort.label')}
        options={options}
        value={value}
        onChange={onChange}
        style={styles.segments}
      />
    );
  }
  return (
    <ChipRow role="radiogroup" aria-label={t('sort.label')} style={styles.chips}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: SCREEN_PADDING, marginTop: SPACING.xs, marginBottom: SPACING.sm },
  chips: { marginBottom: SPACING.xs },
});
