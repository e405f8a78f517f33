import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../config/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../common';

// The bundle is compressed in transit, so its size is unknown and progress is counted in phases.
const PERCENT_BY_PHASE = { checking: 15, downloading: 50, installing: 85 };

export function InstallProgress({ phase }) {
  const { t } = useTranslation('timetable');
  const styles = useStyles();
  const label = t(`phases.${phase}`);
  const percent = PERCENT_BY_PHASE[phase];
  return (
    <View accessible role="progressbar" aria-label={label} aria-valuenow={percent} style={styles.container}>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
      <AppText variant="caption" color="textSecondary" align="center">
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: SPACING.sm },
  track: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  bar: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
