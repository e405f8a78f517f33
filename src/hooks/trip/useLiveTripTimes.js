import { useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { HOUR_MS } from '../../config/constants';
import { getNow } from '../../services/clock';
import { getTripStatusQuery } from '../../services/departures/liveQueries';
import { tripPollingFailed, tripStatusReceived } from '../../store/tripsSlice';
import { isRide } from '../../utils/itinerary/legs';
import { toEpochMs } from '../../utils/regionTime';
import { useApi } from '../useApi';
import { useIsAppActive } from '../useIsAppActive';

/** Feeds have no estimate for a ride that is further away. */
const POLLING_HORIZON_MS = 3 * HOUR_MS;

function combineResults(results) {
  // A response restored from the cache can be older than the times stored with the trip.
  const newResults = results.filter(({ isSuccess, isFetchedAfterMount }) => isSuccess && isFetchedAfterMount);
  return {
    statuses: newResults.map(({ data }) => data),
    isFailing: results.length > 0 && results.every(({ isError, isPaused }) => isError || isPaused),
  };
}

/** Polls the unfinished rides of each of `guidances` in the foreground, and stores their times with the trips. */
export function useLiveTripTimes(guidances, now) {
  const api = useApi();
  const dispatch = useDispatch();
  const isAppActive = useIsAppActive();

  const rides = guidances
    .filter(({ progress }) => progress.phase !== 'arrived')
    .flatMap(({ progress }) => progress.legs.slice(progress.legIndex))
    .filter((leg) => isRide(leg) && toEpochMs(leg.start) - now < POLLING_HORIZON_MS);
  const distinctRides = [...new Map(rides.map((ride) => [ride.serviceDate + ride.tripId, ride])).values()];

  const { statuses, isFailing } = useQueries({
    queries: distinctRides.map(({ tripId, serviceDate }) => ({
      ...getTripStatusQuery(api, tripId, serviceDate),
      enabled: isAppActive,
    })),
    combine: combineResults,
  });

  useEffect(() => {
    statuses.forEach((status) => dispatch(tripStatusReceived({ status, now: getNow() })));
  }, [statuses, dispatch]);

  // Age alone is no reason: on each return to the foreground, the times would jump until the next response.
  useEffect(() => {
    if (isFailing) dispatch(tripPollingFailed({ now }));
  }, [isFailing, now, dispatch]);
}
