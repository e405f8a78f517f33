import { useRoute } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { MINUTE_MS } from '../../config/constants';
import { selectPreferences } from '../../store/preferencesSlice';
import { buildPlanRequest } from '../../utils/plan/planRequest';
import { useLocation } from '../location/useLocation';
import { useIsScreenActive } from '../useIsScreenActive';

/** A rider who returns to the screen after this long may have moved. */
const POSITION_MAX_AGE_MS = 5 * MINUTE_MS;

/**
 * Builds the request for a search. "My location" is read when the screen opens, which prompts on first need.
 * `request` is null until then, and when `locationFailure` is set.
 *
 * @param {import('../../utils/plan/planRequest').Search} search
 */
export function usePlanRequest(search) {
  const { t } = useTranslation();
  const { key: screenKey } = useRoute();
  const preferences = useSelector(selectPreferences);
  const { status, requestPosition } = useLocation();
  const isScreenActive = useIsScreenActive();
  const needsPosition = Boolean(search.origin.isMyLocation || search.destination.isMyLocation);

  const {
    data: fix,
    isFetching,
    refetch,
  } = useQuery({
    // The key changes, and the position is read again, when access is granted in the system settings.
    queryKey: ['searchPosition', screenKey, status === 'granted'],
    queryFn: requestPosition,
    enabled: needsPosition && status !== 'loading' && isScreenActive,
    staleTime: POSITION_MAX_AGE_MS,
    gcTime: 0,
    networkMode: 'always',
  });

  const resolvePlace = (place) => (place.isMyLocation ? { ...fix.position, label: t('myLocation') } : place);
  const isResolved = !needsPosition || fix?.position;
  const places = isResolved && { origin: resolvePlace(search.origin), destination: resolvePlace(search.destination) };

  return {
    request: places ? buildPlanRequest({ ...search, ...places }, preferences) : null,
    locationFailure: isFetching ? undefined : fix?.failure,
    refreshPosition: async () => needsPosition && refetch(),
  };
}
