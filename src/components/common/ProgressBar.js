import { View } from 'react-native';

import { RADIUS } from '../../config/theme';
import { createThemedStyles } from '../../hooks/useTheme';

/** `label` names the bar for screen readers. */
export function ProgressBar({ percent, label }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  fill: { height: 6, minWidth: 6, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
