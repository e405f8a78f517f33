import { keepPreviousData, useQueries, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { MINUTE_MS } from '../../config/constants';
import { getDeparturePollingQuery, getDepartureResponseQuery } from '../../services/departures/liveQueries';
import { queryNextDepartures } from '../../services/timetable/departureQueries';
import {
  DEPARTED_GRACE_MS,
  listChangeTimes,
  MAX_DEPARTURE_COUNT,
  mergeDepartures,
} from '../../utils/departures/mergeDepartures';
import { useRealtimeTopics } from '../realtime/useRealtimeTopics';
import { useTimetable } from '../timetable/useTimetable';
import { getTimetableQuery } from '../timetable/useTimetableQuery';
import { useApi } from '../useApi';
import { useIsScreenActive } from '../useIsScreenActive';
import { useClockValue } from '../useClockValue';

// SQLite is read once a period, with extra rows to replace the departures that leave during it.
const READ_PERIOD_MS = 5 * MINUTE_MS;
const EXTRA_DEPARTURE_COUNT = 20;

const selectData = (results) => results.map((result) => result.data);

function useSortedIds(ids) {
  const serializedIds = JSON.stringify([...new Set(ids)].sort());
  return useMemo(() => JSON.parse(serializedIds), [serializedIds]);
}

function useScheduledDepartures(stopIds, periodStart, limit) {
  const range = { from: periodStart - DEPARTED_GRACE_MS, limit: limit + EXTRA_DEPARTURE_COUNT };
  async function readDepartures(timetable) {
    const readStop = async (stopId) => [stopId, await queryNextDepartures(timetable, stopId, range)];
    return new Map(await Promise.all(stopIds.map(readStop)));
  }
  return useQuery({
    ...getTimetableQuery(useTimetable(), ['departures', stopIds, range], readDepartures),
    placeholderData: keepPreviousData,
    gcTime: READ_PERIOD_MS,
  });
}

function useDepartureResponses(stopIds) {
  const isEnabled = useIsScreenActive() && stopIds.length > 0;
  const { refetch } = useQuery({ ...getDeparturePollingQuery(useApi(), stopIds), enabled: isEnabled });
  useRealtimeTopics({ stopIds });
  const responses = useQueries({ queries: stopIds.map(getDepartureResponseQuery), combine: selectData });
  return { responses, refetch };
}

/**
 * Returns the next `limit` departures of up to 50 stops, however far away: scheduled times from the phone, merged with
 * the server's live times while the screen is visible. A stop's list is undefined until the timetable has been read.
 *
 * The caller re-renders only when a list can change. Countdowns tick in the rows.
 */
export function useDepartures(unsortedStopIds, { limit = MAX_DEPARTURE_COUNT } = {}) {
  const stopIds = useSortedIds(unsortedStopIds);
  const periodStart = useClockValue((now) => now - (now % READ_PERIOD_MS));
  const {
    data: scheduledByStopId,
    isError,
    refetch: rereadTimetable,
  } = useScheduledDepartures(stopIds, periodStart, limit);
  const { responses, refetch } = useDepartureResponses(stopIds);

  const changeTimes = useMemo(
    () => stopIds.flatMap((stopId, index) => listChangeTimes(scheduledByStopId?.get(stopId) ?? [], responses[index])),
    [stopIds, scheduledByStopId, responses],
  );
  const lastChangeTime = useClockValue((now) =>
    changeTimes.reduce((last, time) => (time <= now && time > last ? time : last), periodStart),
  );

  const departuresByStopId = useMemo(() => {
    const entries = stopIds.map((stopId, index) => {
      const scheduled = scheduledByStopId?.get(stopId);
      return [stopId, scheduled && mergeDepartures(scheduled, responses[index], lastChangeTime).slice(0, limit)];
    });
    return Object.fromEntries(entries);
  }, [stopIds, scheduledByStopId, responses, lastChangeTime, limit]);

  async function refresh() {
    if (isError) await rereadTimetable();
    if (stopIds.length > 0) await refetch();
  }

  return {
    departuresByStopId,
    /** When the server last answered for one of the stops, or 0. */
    updatedAt: Math.max(0, ...responses.map((response) => response?.fetchedAt ?? 0)),
    /** The phone's timetable could not be read. */
    isError,
    refresh,
  };
}
