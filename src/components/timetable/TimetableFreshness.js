import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { useTimetableStatus } from '../../hooks/timetable/useTimetable';
import { useChangeAnnouncement } from '../../hooks/useAnnouncement';
import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useClockValue } from '../../hooks/useClockValue';
import { getRegionDate } from '../../utils/regionTime';
import { AppText, IconButton, ListRow, RowGroup } from '../common';

/** A card with the time of the last check, and the validity and last import of each network. */
export function TimetableFreshness() {
  const { t } = useTranslation('timetable');
  const { formatShortDate, formatTime } = useFormat();
  const isOnline = useIsOnline();
  const today = useClockValue(getRegionDate);
  const { timetable, phase, failure, confirmedAt, networkFreshness, refresh } = useTimetableStatus();
  const isUpdating = phase !== 'idle' && phase !== 'opening';

  function describeCheck() {
    if (isUpdating) return t(`phases.${phase}`);
    if (confirmedAt === null) return t('freshness.never');
    return t('freshness.checked', { date: formatShortDate(getRegionDate(confirmedAt)), time: formatTime(confirmedAt) });
  }

  function describeValidity({ validFrom, validUntil }) {
    if (!validFrom) return t('freshness.none');
    if (today < validFrom) return t('freshness.validFrom', { date: formatShortDate(validFrom) });
    return t(today > validUntil ? 'freshness.ended' : 'freshness.validUntil', { date: formatShortDate(validUntil) });
  }

  function describeNetwork(network) {
    const importedAt = networkFreshness.find(({ id }) => id === network.id)?.importedAt;
    const lastImport = importedAt && t('freshness.imported', { date: formatShortDate(getRegionDate(importedAt)) });
    return [describeValidity(network), lastImport].filter(Boolean).join(' · ');
  }

  const failureTitle = failure && !isUpdating && t(`${failure}.title`);
  useChangeAnnouncement(failureTitle || describeCheck());

  const status = (
    <AppText variant="caption" color="textSecondary">
      {describeCheck()}
      {failureTitle && <AppText variant="caption" color="error">{`\n${failureTitle}`}</AppText>}
    </AppText>
  );
  const updateButton = (
    <IconButton
      icon={RefreshCw}
      label={t('update')}
      variant="tint"
      disabled={!isOnline || isUpdating}
      onPress={refresh}
    />
  );
  return (
    <RowGroup>
      <ListRow title={t('freshness.title')} subtitle={status} trailing={updateButton} />
      {timetable?.networks.map((network) => (
        <ListRow key={network.id} accessible title={network.name} subtitle={describeNetwork(network)} />
      ))}
    </RowGroup>
  );
}
