import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET } from '../../config/theme';
import { useAlertsByIds } from '../../hooks/alerts/useAlerts';
import { useOpenAlert } from '../../hooks/alerts/useOpenAlert';
import { useTheme } from '../../hooks/useTheme';
import { AppText, Icon, Touchable } from '../common';
import { SEVERITY_STYLES } from './severityStyles';

/** One link for each alert of a leg. An alert that is not loaded yet has a generic title. */
export function LegAlertLinks({ alertIds }) {
  const { t } = useTranslation('alerts');
  const { colors } = useTheme();
  const openAlert = useOpenAlert();
  const alerts = useAlertsByIds(alertIds);

  return alertIds.map((alertId) => {
    const { severity = 'warning', header = t('unloadedHeader') } = alerts.find(({ id }) => id === alertId) ?? {};
    const { icon, tone } = SEVERITY_STYLES[severity];
    return (
      <Touchable
        key={alertId}
        aria-label={`${t(`severityLabel.${severity}`)}, ${header}`}
        onPress={() => openAlert(alertId)}
        style={[styles.link, { backgroundColor: colors[`${tone}Tint`] }]}
      >
        <Icon icon={icon} color={tone} size={16} />
        <AppText variant="label" color={tone} numberOfLines={3} style={styles.header}>
          {header}
        </AppText>
        <Icon icon={ChevronRight} color={tone} size={16} />
      </Touchable>
    );
  });
}

const styles = StyleSheet.create({
  link: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.banner,
  },
  header: { flexShrink: 1 },
});
