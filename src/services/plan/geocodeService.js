import { MINUTE_MS, SECOND_MS } from '../../config/constants';

const GEOCODE_TIMEOUT_MS = 5 * SECOND_MS;

/** Two decimals, about 1 km, are enough to rank nearer places first. */
const roundCoordinate = (degrees) => Number(degrees.toFixed(2));

/** Options of the query for the addresses and named places that complete `text`, nearest to `position` first. */
export function getGeocodeQuery(api, text, position) {
  const params = {
    q: text,
    ...(position && { lat: roundCoordinate(position.lat), lon: roundCoordinate(position.lon) }),
  };
  return {
    queryKey: ['geocode', params],
    queryFn: async ({ signal }) =>
      (await api.get('/geocode', { params, signal, timeout: GEOCODE_TIMEOUT_MS })).data.places,
    staleTime: 5 * MINUTE_MS,
    retry: false,
  };
}
