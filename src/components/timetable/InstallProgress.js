import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import { AppText } from '../common';
import { ProgressBar } from '../common/ProgressBar';

// The bundle is compressed in transit, so its size is unknown and progress is counted in phases.
const PERCENT_BY_PHASE = { checking: 15, downloading: 50, installing: 85 };

export function InstallProgress({ phase }) {
  const { t } = useTranslation('timetable');
  const label = t(`phases.${phase}`);
  return (
    <View style={styles.container}>
      <ProgressBar percent={PERCENT_BY_PHASE[phase]} label={label} />
      <AppText variant="caption" color="textSecondary" align="center">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
});
