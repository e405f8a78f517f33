import Locate from 'lucide-react-native/icons/locate-fixed';
import Route from 'lucide-react-native/icons/route';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Button, EmptyState } from '../common';

export function NoFavoritesState() {
  const { t } = useTranslation('favorites');
  const { openTab, openPlan } = useAppNavigation();
  return (
    <EmptyState icon={Star} title={t('empty.title')} message={t('empty.message')}>
      <Button icon={Route} label={t('empty.plan')} onPress={() => openPlan()} />
      <Button
        icon={Locate}
        variant="secondary"
        label={t('common:tabs.aroundMe')}
        onPress={() => openTab('AroundMeTab')}
      />
    </EmptyState>
  );
}
