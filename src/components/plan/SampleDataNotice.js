import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../config/theme';
import { useTimetable } from '../../hooks/timetable/useTimetable';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText, Icon } from '../common';

/** Renders nothing when the timetable is real. */
export function SampleDataNotice({ style }) {
  const { t } = useTranslation('plan');
  const styles = useStyles();
  if (!useTimetable()?.region.isSample) return null;
  return (
    <View style={[styles.notice, style]}>
      <Icon icon={FlaskConical} size={13} color="textSecondary" />
      <AppText variant="footnote" weight="medium" color="textSecondary" maxFontSizeMultiplier={1}>
        {t('sampleData')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));
