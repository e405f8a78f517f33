import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import { useTimetable } from '../../hooks/timetable/useTimetable';
import { Banner } from '../common';

/** Names the networks without an alert feed, whose empty list would otherwise read as normal service. */
export function MissingFeedNotice({ networkIds, style }) {
  const { t } = useTranslation('alerts');
  const networks = (useTimetable()?.networks ?? []).filter(
    ({ id, hasAlerts }) => hasAlerts === false && (networkIds.length === 0 || networkIds.includes(id)),
  );
  if (networks.length === 0) return null;

  const names = networks.map((network) => network.name).join(', ');
  return <Banner tone="primary" icon={Info} title={t('noFeed', { count: networks.length, names })} style={style} />;
}
