import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS } from '../../config/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from './AppText';

export function LiveMarker({ hasLabel = true }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.marker}>
      <View role="img" aria-label={t('status.live')} aria-hidden={hasLabel} style={styles.halo}>
        <View style={styles.dot} />
      </View>
      {hasLabel && (
        <AppText variant="caption" weight="semiBold" color="live">
          {t('status.live')}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  marker: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  halo: { padding: 3, borderRadius: RADIUS.pill, backgroundColor: colors.liveTint },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.live },
}));
