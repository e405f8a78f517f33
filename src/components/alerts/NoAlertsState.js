import Bell from 'lucide-react-native/icons/bell';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';

import { hasAlertFilter } from '../../utils/alerts/alertList';
import { Button, EmptyState } from '../common';

export function NoAlertsState({ filter, hasFavorites, onClearFilter }) {
  const { t } = useTranslation('alerts');
  if (!hasAlertFilter(filter)) {
    return <EmptyState icon={Bell} title={t('empty.title')} message={t('empty.message')} />;
  }

  const lacksFavorites = filter.isFavoritesOnly && !hasFavorites;
  const textKey = lacksFavorites ? 'noFavorites' : 'noMatch';
  return (
    <EmptyState icon={lacksFavorites ? Star : Bell} title={t(`${textKey}.title`)} message={t(`${textKey}.message`)}>
      <Button variant="secondary" label={t('filters.clear')} onPress={onClearFilter} />
    </EmptyState>
  );
}
