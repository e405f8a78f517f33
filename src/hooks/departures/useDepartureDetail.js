import { useQuery } from '@tanstack/react-query';

import { SECOND_MS } from '../../config/constants';
import { getDepartureResponseQuery } from '../../services/departures/liveQueries';
import { queryTrip } from '../../services/timetable/tripQueries';
import { getDepartureKey } from '../../utils/departures/departure';
import { listLiveCalls, listScheduledCalls } from '../../utils/departures/tripCalls';
import { getCallHeadsign } from '../../utils/lines/patterns';
import { isEstimateFresh } from '../../utils/liveStatus';
import { toEpochMs } from '../../utils/regionTime';
import { useTimetable } from '../timetable/useTimetable';
import { useTimetableQuery } from '../timetable/useTimetableQuery';
import { useNow } from '../useNow';
import { useTripStatus } from './useTripStatus';

const cancelCall = (call) => ({ ...call, status: 'cancelled', expectedAt: call.scheduledAt });

/** Whether the stop's own list holds a cancellation that is newer than `tripStatus`, as when the signal was lost since. */
function useIsCancelledAtStop(stopId, departureKey, tripStatus) {
  const { data: response } = useQuery(getDepartureResponseQuery(stopId));
  const departure = response?.departures.find(({ key }) => key === departureKey);
  if (departure?.status !== 'cancelled') return false;
  return !tripStatus?.receivedAt || departure.receivedAt > toEpochMs(tripStatus.receivedAt);
}

/**
 * Returns one trip as seen from call `callIndex`: from the phone's timetable at once, then with the server's live
 * times. `detail` is null while it loads, and when neither source has the trip.
 */
export function useDepartureDetail({ tripId, serviceDate, callIndex }) {
  const timetable = useTimetable();
  const now = useNow(5 * SECOND_MS);
  const tripQuery = useTimetableQuery(['trip', tripId, serviceDate], () => queryTrip(timetable, tripId, serviceDate));
  const statusQuery = useTripStatus(tripId, serviceDate);
  const { data: trip } = tripQuery;
  const { data: tripStatus } = statusQuery;
  const departureKey = getDepartureKey({ tripId, serviceDate, callIndex });
  const isCancelledAtStop = useIsCancelledAtStop(trip?.pattern.stops[callIndex]?.id, departureKey, tripStatus);

  const line = trip?.pattern.line ?? timetable?.getLine(tripStatus?.lineId);
  const calls = tripStatus ? listLiveCalls(tripStatus, now) : trip && listScheduledCalls(trip);
  const refresh = () => Promise.all([tripQuery.refetch(), statusQuery.refetch()]);
  if (!line || !calls?.[callIndex]) {
    return { detail: null, isLoading: tripQuery.isLoading || statusQuery.isLoading, refresh };
  }

  const vehicle = tripStatus?.vehicle;
  const detail = {
    line,
    pattern: trip?.pattern,
    headsign: trip ? getCallHeadsign(trip.pattern, callIndex) : tripStatus.headsign,
    calls: calls.map((call, index) => (isCancelledAtStop && index === callIndex ? cancelCall(call) : call)),
    isCancelled: tripStatus?.isCancelled ?? false,
    vehicle: vehicle && isEstimateFresh(vehicle.updatedAt, now) ? vehicle : null,
    bookingRule: trip?.pattern.bookingRulesByCall.get(callIndex),
  };
  return { detail, isLoading: false, refresh };
}
