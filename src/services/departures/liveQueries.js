import { skipToken } from '@tanstack/react-query';

import { HOUR_MS, SECOND_MS } from '../../config/constants';
import { parseDeparture } from '../../utils/departures/departure';
import { DEPARTURE_WINDOW_MS, MAX_DEPARTURE_COUNT } from '../../utils/departures/mergeDepartures';
import { getNow, toServerTime } from '../clock';

// A failed request is not retried: the next one is at most 30 s away, and the screen shows scheduled times meanwhile.
const POLLING_OPTIONS = { refetchInterval: 30 * SECOND_MS, staleTime: 5 * SECOND_MS, retry: false };
const TRIP_STATUS_PERSISTENCE_MS = 6 * HOUR_MS;

/**
 * Options of the cache entry that holds a stop's `DepartureResponse`. Polling and the socket both write to it.
 * It is persisted, so that a cancellation survives an offline restart.
 */
export function getDepartureResponseQuery(stopId) {
  return {
    queryKey: ['departures', stopId],
    queryFn: skipToken,
    gcTime: DEPARTURE_WINDOW_MS,
    meta: { persistForMs: DEPARTURE_WINDOW_MS },
  };
}

/** Stores the API's `departures` as of `fetchedAt`, unless the entry is newer: a socket message can arrive during a slow poll. */
export function storeDepartures(queryClient, stopId, departures, fetchedAt) {
  const { queryKey } = getDepartureResponseQuery(stopId);
  const storedFetchedAt = queryClient.getQueryData(queryKey)?.fetchedAt;
  // A time in the future was read before the clock was corrected.
  if (storedFetchedAt > fetchedAt && storedFetchedAt <= getNow()) return;

  queryClient.setQueryData(queryKey, {
    fetchedAt,
    departures: departures.slice(0, MAX_DEPARTURE_COUNT).map(parseDeparture),
  });
}

/** Options of the query that refreshes the cache entries of up to 50 stops with one request. */
export function getDeparturePollingQuery(api, stopIds) {
  return {
    ...POLLING_OPTIONS,
    queryKey: ['departurePolling', stopIds],
    async queryFn({ client, signal }) {
      // The system can suspend the app before it reads the response, so the time of arrival says nothing of its age.
      const sentAt = Date.now();
      const { data } = await api.get('/departures', { params: { stopId: stopIds }, signal });
      for (const stopId of stopIds) {
        const isAtStop = (departure) => departure.parentStopId === stopId || departure.stopId === stopId;
        storeDepartures(client, stopId, data.departures.filter(isAtStop), toServerTime(sentAt));
      }
      return null;
    },
  };
}

export function getTripStatusQuery(api, tripId, serviceDate) {
  return {
    ...POLLING_OPTIONS,
    queryKey: ['tripStatus', tripId, serviceDate],
    queryFn: async ({ signal }) => (await api.get('/trip', { params: { tripId, serviceDate }, signal })).data,
    meta: { persistForMs: TRIP_STATUS_PERSISTENCE_MS },
  };
}

const getVehiclesKey = (lineId) => ['vehicles', lineId];

export function getVehiclesQuery(api, lineId) {
  return {
    ...POLLING_OPTIONS,
    queryKey: getVehiclesKey(lineId),
    queryFn: async ({ signal }) => (await api.get('/vehicles', { params: { lineId }, signal })).data.vehicles,
  };
}

export function storeVehicles(queryClient, lineId, vehicles) {
  queryClient.setQueryData(getVehiclesKey(lineId), vehicles);
}
