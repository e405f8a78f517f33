import { useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { HOUR_MS } from '../../config/constants';
import { getNow } from '../../services/clock';
import { getTripStatusQuery } from '../../services/departures/liveQueries';
import { tripStatusReceived } from '../../store/tripsSlice';
import { isRide } from '../../utils/itinerary/legs';
import { toEpochMs } from '../../utils/regionTime';
import { useApi } from '../useApi';
import { useIsAppActive } from '../useIsAppActive';

/** Feeds have no estimate for a ride that is further away. */
const POLLING_HORIZON_MS = 3 * HOUR_MS;

// A response restored from the cache can be older than the times stored with the trip.
const selectNewStatuses = (results) =>
  results.filter(({ isSuccess, isFetchedAfterMount }) => isSuccess && isFetchedAfterMount).map(({ data }) => data);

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

  const statuses = useQueries({
    queries: distinctRides.map(({ tripId, serviceDate }) => ({
      ...getTripStatusQuery(api, tripId, serviceDate),
      enabled: isAppActive,
    })),
    combine: selectNewStatuses,
  });

  useEffect(() => {
    statuses.forEach((status) => dispatch(tripStatusReceived({ status, now: getNow() })));
  }, [statuses, dispatch]);
}
