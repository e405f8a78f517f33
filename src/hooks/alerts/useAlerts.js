import { useCallback, useEffect, useMemo } from 'react';

import { referencesLineOfStop, referencesStop } from '../../utils/alerts/alertMatching';
import { compareAlerts, getAlertState } from '../../utils/alerts/alertState';
import { useTimetable } from '../timetable/useTimetable';
import { useClockValue } from '../useClockValue';
import { useAlertsQuery } from './useAlertsQuery';

const NO_ALERTS = [];

/** Sorts `alerts`, sets their current `state` and omits the expired. Re-renders only when a state changes. */
export function useCurrentAlerts(alerts = NO_ALERTS) {
  const joinedStates = useClockValue((now) => alerts.map((alert) => getAlertState(alert, now)).join());
  return useMemo(() => {
    const states = joinedStates.split(',');
    return alerts
      .map((alert, index) => (alert.state === states[index] ? alert : { ...alert, state: states[index] }))
      .filter((alert) => alert.state !== 'expired')
      .sort(compareAlerts);
  }, [alerts, joinedStates]);
}

/** Returns the current alerts that satisfy `isMatch`, which must be memoised. */
export function useMatchingAlerts(isMatch) {
  const select = useCallback((alerts) => alerts.filter(isMatch), [isMatch]);
  return useCurrentAlerts(useAlertsQuery({ select }).data);
}

export function useLineAlerts(lineId) {
  return useMatchingAlerts(useCallback((alert) => alert.lineIds.includes(lineId), [lineId]));
}

/** Returns the alerts that reference the stop, followed by the other alerts of its lines. */
export function useStopAlerts(stopId) {
  const stop = useTimetable()?.getParentStop(stopId);
  const alerts = useMatchingAlerts(
    useCallback((alert) => Boolean(stop) && (referencesStop(alert, stop) || referencesLineOfStop(alert, stop)), [stop]),
  );
  return useMemo(
    () => [...alerts].sort((first, second) => referencesStop(second, stop) - referencesStop(first, stop)),
    [alerts, stop],
  );
}

/** A plan or a link can name an alert that is newer than the cached list, so an unknown id causes one refresh. */
export function useAlertsByIds(alertIds) {
  const { data, refetch } = useAlertsQuery();
  const knownAlerts = useMemo(() => data?.filter((alert) => alertIds.includes(alert.id)), [data, alertIds]);
  const unknownIds = alertIds.filter((id) => !knownAlerts?.some((alert) => alert.id === id)).join();

  useEffect(() => {
    if (unknownIds) refetch({ cancelRefetch: false });
  }, [unknownIds, refetch]);

  return useCurrentAlerts(knownAlerts);
}
