import BellOff from 'lucide-react-native/icons/bell-off';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertDetails } from '../../components/alerts/AlertDetails';
import { StaleAlertsBanner } from '../../components/alerts/StaleAlertsBanner';
import { UnloadedAlertsState } from '../../components/alerts/UnloadedAlertsState';
import { Button, EmptyState, RefreshIndicator, Screen, ScreenScrollView, StackHeader } from '../../components/common';
import { useAlertsByIds } from '../../hooks/alerts/useAlerts';
import { usePolledAlertsQuery } from '../../hooks/alerts/useAlertsQuery';
import { useTimetable } from '../../hooks/timetable/useTimetable';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { resolveAlertSubjects } from '../../utils/alerts/alertMatching';

export function AlertDetailScreen({ route }) {
  const { alertId } = route.params;
  const { t } = useTranslation('alerts');
  const { openTab } = useAppNavigation();
  const timetable = useTimetable();
  const [alert] = useAlertsByIds(useMemo(() => [alertId], [alertId]));
  const { data, isSuccess, isFetchedAfterMount, isPaused, refetch } = usePolledAlertsQuery();

  const networks = alert ? resolveAlertSubjects(alert, timetable).networks : [];
  const isExpired = !alert && Boolean(data?.some(({ id }) => id === alertId));
  // Only a response received on this screen shows that the server no longer has the alert.
  const isWithdrawn = !alert && isSuccess && isFetchedAfterMount && !isPaused;
  const hasEnded = isExpired || isWithdrawn;

  return (
    <Screen>
      <StackHeader title={t('detail.title')} subtitle={networks.map((network) => network.name).join(' · ')} />
      <ScreenScrollView refreshControl={<RefreshIndicator onRefresh={refetch} />}>
        {alert && <StaleAlertsBanner />}
        {alert && <AlertDetails alert={alert} />}
        {hasEnded && (
          <EmptyState icon={BellOff} title={t('ended.title')} message={t('ended.message')}>
            <Button label={t('ended.action')} onPress={() => openTab('AlertsTab')} />
          </EmptyState>
        )}
        {!alert && !hasEnded && <UnloadedAlertsState />}
      </ScreenScrollView>
    </Screen>
  );
}
