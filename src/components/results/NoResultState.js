import { useNavigation } from '@react-navigation/native';
import Footprints from 'lucide-react-native/icons/footprints';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Moon from 'lucide-react-native/icons/moon';
import RouteOff from 'lucide-react-native/icons/route-off';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { getRegionTime } from '../../utils/regionTime';
import { Button, EmptyState } from '../common';
import { ChangeSearchButton } from './ChangeSearchButton';

/**
 * Explains a response without itineraries, and offers the step most likely to find one.
 * `onShowFirstPage` is set when the response is an Earlier or Later page.
 */
export function NoResultState({ plan, request, search, onShowFirstPage, onChangeSearch }) {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const { formatDate, formatShortDate, formatDistance } = useFormat();
  const { noResultReason, nextServiceDate } = plan;

  /** Returns the key of the texts, the icon, and the handler of the main button when there is one. */
  function describeState() {
    if (onShowFirstPage) return { key: 'noMorePages', icon: RouteOff, onPress: onShowFirstPage };
    switch (noResultReason) {
      case 'outsideServiceArea':
        return { key: noResultReason, icon: MapPinOff };
      case 'noStopNearOrigin':
      case 'noStopNearDestination':
        return { key: noResultReason, icon: Footprints, onPress: () => navigation.navigate('Settings') };
      case 'noStepFreeRoute':
        return request.allowUnknownAccess
          ? { key: 'noUnconfirmedRoute', icon: RouteOff }
          : { key: noResultReason, icon: RouteOff, onPress: () => onChangeSearch({ allowUnknownAccess: true }) };
      default:
        return nextServiceDate
          ? {
              key: 'noServiceUntil',
              icon: Moon,
              onPress: () => onChangeSearch({ timeMode: 'departAt', time: getRegionTime(nextServiceDate) }),
            }
          : { key: 'noService', icon: RouteOff };
    }
  }

  const { key, icon, onPress } = describeState();
  const values = {
    distance: formatDistance(request.maxWalkM),
    ...(nextServiceDate && { date: formatDate(nextServiceDate), shortDate: formatShortDate(nextServiceDate) }),
  };

  return (
    <EmptyState icon={icon} title={t(`noResult.${key}.title`)} message={t(`noResult.${key}.message`, values)}>
      {onPress && <Button label={t(`noResult.${key}.action`, values)} onPress={onPress} />}
      <ChangeSearchButton search={search} variant={onPress ? 'secondary' : 'primary'} />
    </EmptyState>
  );
}
