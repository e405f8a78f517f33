import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import { useAlertPeriod } from '../../hooks/alerts/useAlertPeriod';
import { useOpenAlert } from '../../hooks/alerts/useOpenAlert';
import { useTimetable } from '../../hooks/timetable/useTimetable';
import { resolveAlertSubjects } from '../../utils/alerts/alertMatching';
import { AppText, Card, Icon } from '../common';
import { LineBadgeList } from '../lines/LineBadgeList';
import { SeverityTag } from './SeverityTag';

const MAX_BADGE_COUNT = 4;

export const AlertCard = memo(function AlertCard({ alert }) {
  const { t } = useTranslation('alerts');
  const openAlert = useOpenAlert();
  const period = useAlertPeriod(alert);
  const { networks, lines, stops } = resolveAlertSubjects(alert, useTimetable());

  const stopSummary = stops.length > 1 ? t('stopCount', { count: stops.length }) : stops[0]?.name;
  const scope = [...networks.map((network) => network.name), stopSummary].filter(Boolean).join(' · ');
  const names = lines.map((line) => line.shortName).join(', ');
  const spokenParts = [
    t(`severityLabel.${alert.severity}`),
    alert.header,
    names && t('lineNames', { count: lines.length, names }),
    scope,
    period,
  ];

  return (
    <Card aria-label={spokenParts.filter(Boolean).join(', ')} onPress={() => openAlert(alert.id)} style={styles.card}>
      <View style={styles.summary}>
        <SeverityTag severity={alert.severity} />
        <AppText variant="caption" color="textSecondary" tabular>
          {period}
        </AppText>
      </View>
      <AppText variant="headline" numberOfLines={4}>
        {alert.header}
      </AppText>
      <View style={styles.footer}>
        <View style={styles.subjects}>
          {lines.length > 0 && <LineBadgeList lines={lines} maxCount={MAX_BADGE_COUNT} style={styles.badges} />}
          <AppText variant="caption" color="textSecondary" style={styles.scope}>
            {scope}
          </AppText>
        </View>
        <Icon icon={ChevronRight} color="control" size={16} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, marginBottom: SPACING.md },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  subjects: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  badges: { paddingTop: 0 },
  scope: { flexShrink: 1 },
});
