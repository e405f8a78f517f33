import LocateOff from 'lucide-react-native/icons/locate-off';
import { useTranslation } from 'react-i18next';

import { useLocation } from '../../hooks/location/useLocation';
import { Button, EmptyState, RetryButton } from '../common';
import { ChangeSearchButton } from './ChangeSearchButton';

const omitMyLocation = (place) => (place.isMyLocation ? null : place);

/** @param {{failure: 'denied' | 'off' | 'noFix'}} props */
export function LocationFailureState({ failure, search, onRetry }) {
  const { t } = useTranslation('plan');
  const { openSettings } = useLocation();
  return (
    <EmptyState icon={LocateOff} title={t(`location.${failure}.title`)} message={t(`location.${failure}.message`)}>
      <ChangeSearchButton
        variant="primary"
        label={t('location.enterPlace')}
        search={{ origin: omitMyLocation(search.origin), destination: omitMyLocation(search.destination) }}
      />
      {failure === 'noFix' ? (
        <RetryButton variant="secondary" onPress={onRetry} />
      ) : (
        <Button variant="secondary" label={t('common:actions.openSettings')} onPress={openSettings} />
      )}
    </EmptyState>
  );
}
