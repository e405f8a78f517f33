import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Button } from '../common';

/** Opens Plan with the places of `search`. */
export function ChangeSearchButton({ search: { origin, destination }, label, variant = 'secondary' }) {
  const { t } = useTranslation('plan');
  const { openPlan } = useAppNavigation();
  return (
    <Button
      variant={variant}
      label={label ?? t('results.changeSearch')}
      onPress={() => openPlan({ origin, destination })}
    />
  );
}
