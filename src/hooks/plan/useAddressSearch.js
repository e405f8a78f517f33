import { useQuery } from '@tanstack/react-query';

import { getGeocodeQuery } from '../../services/plan/geocodeService';
import { useApi } from '../useApi';
import { useDebouncedValue } from '../useDebouncedValue';
import { useIsOnline } from '../useIsOnline';

const DEBOUNCE_MS = 150;
const MIN_TEXT_LENGTH = 2;

/**
 * Completes `text` with addresses. `places` is only ever the answer to the current text: the query is keyed by it,
 * and only the request is debounced.
 *
 * @returns {{status: 'idle' | 'offline' | 'loading' | 'error' | 'success', places: object[], retry: () => void}}
 */
export function useAddressSearch(text, position) {
  const api = useApi();
  const isOnline = useIsOnline();
  const isLongEnough = text.length >= MIN_TEXT_LENGTH;
  const isSettled = useDebouncedValue(text, DEBOUNCE_MS) === text;
  const query = useQuery({ ...getGeocodeQuery(api, text, position), enabled: isLongEnough && isSettled });

  function getStatus() {
    if (!isLongEnough) return 'idle';
    if (query.data) return 'success';
    if (!isOnline) return 'offline';
    return query.isError ? 'error' : 'loading';
  }

  return { status: getStatus(), places: query.data ?? [], retry: () => query.refetch() };
}
