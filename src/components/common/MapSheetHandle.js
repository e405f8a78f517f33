import { useBottomSheet } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../config/theme';
import { createThemedStyles } from '../../hooks/useTheme';

/** The drag handle. Its accessibility actions replace the drag gesture. */
export function MapSheetHandle() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { expand, collapse } = useBottomSheet();
  return (
    <View
      accessible
      role="group"
      aria-label={t('sheet.handle')}
      accessibilityActions={[
        { name: 'expand', label: t('sheet.expand') },
        { name: 'collapse', label: t('sheet.collapse') },
      ]}
      onAccessibilityAction={(event) => (event.nativeEvent.actionName === 'expand' ? expand() : collapse())}
      style={styles.handle}
    >
      <View style={styles.indicator} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  handle: { alignItems: 'center', paddingVertical: SPACING.sm },
  indicator: { width: 36, height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.control, opacity: 0.6 },
}));
