import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';

import { useMissingFeedText } from '../../hooks/alerts/useMissingFeedText';
import { hasAlertFilter } from '../../utils/alerts/alertList';
import { Button, EmptyState } from '../common';

export function NoAlertsState({ filter, hasFavorites, onClearFilter }) {
  const { t } = useTranslation('alerts');
  const missingFeedText = useMissingFeedText(filter.networkIds);
  const isFiltered = hasAlertFilter(filter);

  function describeState() {
    if (filter.isFavoritesOnly && !hasFavorites) {
      return { icon: Star, title: t('noFavorites.title'), message: t('noFavorites.message') };
    }
    // Without a feed, an empty list does not mean that service is normal.
    if (missingFeedText) return { icon: BellOff, title: t('noFeedTitle'), message: missingFeedText };
    const textKey = isFiltered ? 'noMatch' : 'empty';
    return { icon: Bell, title: t(`${textKey}.title`), message: t(`${textKey}.message`) };
  }

  return (
    <EmptyState {...describeState()}>
      {isFiltered && <Button variant="secondary" label={t('filters.clear')} onPress={onClearFilter} />}
    </EmptyState>
  );
}
