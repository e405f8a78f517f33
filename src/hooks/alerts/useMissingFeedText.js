import { useTranslation } from 'react-i18next';

import { useTimetable } from '../timetable/useTimetable';

/** Returns the text that names those of `networkIds` without an alert feed, or null. An empty list means all networks. */
export function useMissingFeedText(networkIds) {
  const { t } = useTranslation('alerts');
  const names = (useTimetable()?.networks ?? [])
    .filter(({ id, hasAlerts }) => hasAlerts === false && (networkIds.length === 0 || networkIds.includes(id)))
    .map(({ name }) => name);
  return names.length > 0 ? t('noFeed', { count: names.length, names: names.join(', ') }) : null;
}
