import { useQuery } from '@tanstack/react-query';

import { getDepartureResponseQuery } from '../../services/departures/liveQueries';
import { queryTrip } from '../../services/timetable/tripQueries';
import { getDepartureKey } from '../../utils/departures/departure';
import { listLiveCalls, listScheduledCalls } from '../../utils/departures/tripCalls';
import { getCallHeadsign } from '../../utils/lines/patterns';
import { isEstimateFresh } from '../../utils/liveStatus';
import { toEpochMs } from '../../utils/regionTime';
import { useTimetable } from '../timetable/useTimetable';
import { useTimetableQuery } from '../timetable/useTimetableQuery';
import { useClockValue } from '../useClockValue';
import { useTripStatus } from './useTripStatus';

const useIsEstimateFresh = (receivedAt) => useClockValue((now) => isEstimateFresh(receivedAt, now));

/**
 * Returns the `status` and `expectedAt` of the departure in the stop's own list, when that is a cancellation or a
 * fresh estimate and is newer than `tripStatus`, as when the connection was lost since. Otherwise returns null.
 */
function useNewerStopUpdate(stopId, departureKey, tripStatus) {
  const { data: response } = useQuery(getDepartureResponseQuery(stopId));
  const { status, expectedAt, receivedAt } = response?.departures.find(({ key }) => key === departureKey) ?? {};
  const isFresh = useIsEstimateFresh(receivedAt);
  const isValid = status === 'cancelled' || (status === 'live' && isFresh);
  const isNewer = !tripStatus?.receivedAt || receivedAt > toEpochMs(tripStatus.receivedAt);
  return isValid && isNewer ? { status, expectedAt } : null;
}

/**
 * Returns one trip as seen from call `callIndex`: from the phone's timetable at once, then with the server's live
 * times. `detail` is null while it loads, and when neither source has the trip. The clock re-renders the caller only
 * when an estimate expires.
 */
export function useDepartureDetail({ tripId, serviceDate, callIndex }) {
  const timetable = useTimetable();
  const tripQuery = useTimetableQuery(['trip', tripId, serviceDate], () => queryTrip(timetable, tripId, serviceDate));
  const statusQuery = useTripStatus(tripId, serviceDate);
  const { data: trip } = tripQuery;
  const { data: tripStatus } = statusQuery;
  const departureKey = getDepartureKey({ tripId, serviceDate, callIndex });
  const stopUpdate = useNewerStopUpdate(trip?.pattern.stops[callIndex]?.id, departureKey, tripStatus);
  const isStatusFresh = useIsEstimateFresh(tripStatus?.receivedAt);
  const isVehicleFresh = useIsEstimateFresh(tripStatus?.vehicle?.updatedAt);

  const line = trip?.pattern.line ?? timetable?.getLine(tripStatus?.lineId);
  const calls = tripStatus ? listLiveCalls(tripStatus, isStatusFresh) : trip && listScheduledCalls(trip);
  const refresh = () => Promise.all([tripQuery.refetch(), statusQuery.refetch()]);
  if (!line || !calls?.[callIndex]) {
    return { detail: null, isLoading: tripQuery.isLoading || statusQuery.isLoading, refresh };
  }

  const detail = {
    line,
    pattern: trip?.pattern,
    headsign: trip ? getCallHeadsign(trip.pattern, callIndex) : tripStatus.headsign,
    calls: calls.map((call, index) => (index === callIndex ? { ...call, ...stopUpdate } : call)),
    isCancelled: tripStatus?.isCancelled ?? false,
    vehicle: isVehicleFresh ? tripStatus.vehicle : null,
    bookingRule: trip?.pattern.bookingRulesByCall.get(callIndex),
  };
  return { detail, isLoading: false, refresh };
}
