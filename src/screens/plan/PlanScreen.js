import { useTranslation } from 'react-i18next';

import { Screen, TabHeader } from '../../components/common';

export function PlanScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('tabs.plan')} />
    </Screen>
  );
}
