import { useEffect, useMemo, useState } from 'react';

import { measureDistanceM } from '../../utils/geo/distance';
import { isOutsideServedArea, listNearbyPlaces, NEARBY_RADIUS_M } from '../../utils/nearby/nearbyPlaces';
import { useLocation } from '../location/useLocation';
import { usePositionWatch } from '../location/usePositionWatch';
import { useNearbyStops } from '../timetable/useNearbyStops';
import { useTimetable } from '../timetable/useTimetable';
import { useIsScreenActive } from '../useIsScreenActive';
import { useBikeStations } from './useBikeStations';

/** A shorter move is receiver noise, which would reorder the rows under the rider's finger. */
const MIN_MOVE_M = 15;

function useFilteredPosition(position) {
  const [filteredPosition, setFilteredPosition] = useState(position);
  const hasMoved =
    position && filteredPosition
      ? measureDistanceM(position, filteredPosition) >= MIN_MOVE_M
      : position !== filteredPosition;
  if (hasMoved) setFilteredPosition(position);
  return filteredPosition;
}

/** Requests a position each time that `isEnabled` becomes true. `hasFailed` stays true until `retry` is called. */
function useFirstFix(isEnabled) {
  const { requestPosition } = useLocation();
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => {
    if (isEnabled && !hasFailed) requestPosition().then(({ failure }) => setHasFailed(failure === 'noFix'));
  }, [isEnabled, hasFailed, requestPosition]);
  return { hasFailed, retry: () => setHasFailed(false) };
}

/**
 * Watches the position while the screen is visible, and lists what is around it. `status` is one of
 * `loading`, `notAsked`, `denied`, `off`, `noFix`, `noTimetable`, `outside` and `ready`.
 */
export function useSurroundings() {
  const isScreenActive = useIsScreenActive();
  const { status: accessStatus, position: latestPosition } = useLocation();
  usePositionWatch(isScreenActive);
  const firstFix = useFirstFix(isScreenActive && accessStatus === 'granted');
  const position = useFilteredPosition(latestPosition);

  const timetable = useTimetable();
  const stations = useBikeStations();
  const { nearby, nearest } = useNearbyStops(position, NEARBY_RADIUS_M);
  const places = useMemo(
    () => (position ? listNearbyPlaces(position, nearby, stations) : []),
    [position, nearby, stations],
  );

  function getStatus() {
    if (accessStatus !== 'granted') return accessStatus;
    if (!position) return firstFix.hasFailed ? 'noFix' : 'loading';
    if (!timetable) return 'noTimetable';
    return isOutsideServedArea(position, timetable.region) ? 'outside' : 'ready';
  }

  return {
    status: getStatus(),
    position,
    stations,
    places,
    distantStop: nearby.length === 0 ? nearest : null,
    retryFix: firstFix.retry,
  };
}
