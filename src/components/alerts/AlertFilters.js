import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';

import { useTimetable } from '../../hooks/timetable/useTimetable';
import { hasAlertFilter, NO_ALERT_FILTER } from '../../utils/alerts/alertList';
import { Chip, ChipRow } from '../common';

export function AlertFilters({ filter, onChange, style }) {
  const { t } = useTranslation('alerts');
  const networks = useTimetable()?.networks ?? [];

  function toggleNetwork(id) {
    const { networkIds } = filter;
    onChange({
      ...filter,
      networkIds: networkIds.includes(id) ? networkIds.filter((otherId) => otherId !== id) : [...networkIds, id],
    });
  }

  return (
    <ChipRow style={style}>
      <Chip label={t('filters.all')} isSelected={!hasAlertFilter(filter)} onPress={() => onChange(NO_ALERT_FILTER)} />
      <Chip
        label={t('filters.favorites')}
        icon={Star}
        isSelected={filter.isFavoritesOnly}
        onPress={() => onChange({ ...filter, isFavoritesOnly: !filter.isFavoritesOnly })}
      />
      {networks.map(({ id, name }) => (
        <Chip key={id} label={name} isSelected={filter.networkIds.includes(id)} onPress={() => toggleNetwork(id)} />
      ))}
    </ChipRow>
  );
}
