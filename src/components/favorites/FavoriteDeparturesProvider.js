import { createContext } from 'react';

import { useDepartures } from '../../hooks/departures/useDepartures';
import { useTimetable } from '../../hooks/timetable/useTimetable';

const DEPARTURE_COUNT = 2;

export const FavoriteDeparturesContext = createContext({});

/** Requests the departures of all `stopFavorites` at once. As context, an update skips the lists and their rows. */
export function FavoriteDeparturesProvider({ stopFavorites, children }) {
  const timetable = useTimetable();
  const stopIds = stopFavorites.map(({ refId }) => refId).filter((stopId) => timetable?.getParentStop(stopId));
  const { departuresByStopId } = useDepartures(stopIds, { limit: DEPARTURE_COUNT });
  return <FavoriteDeparturesContext value={departuresByStopId}>{children}</FavoriteDeparturesContext>;
}
