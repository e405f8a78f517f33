import { useSelector } from 'react-redux';

import { selectFavorites } from '../../store/favoritesSlice';
import { selectRecents } from '../../store/recentsSlice';
import { isSamePlace } from '../../utils/places';
import { describeStop, toPlace } from '../../utils/timetable/stopPlace';
import { useTimetable } from '../timetable/useTimetable';

const MAX_PLACE_COUNT = 12;

/** Lists the rider's favorite stops, then the places of recent searches, each once. */
export function useKnownPlaces() {
  const timetable = useTimetable();
  const favorites = useSelector(selectFavorites);
  const recents = useSelector(selectRecents);

  const favoriteEntries = favorites.flatMap(({ kind, refId, label }) => {
    const stop = kind === 'stop' && timetable?.getParentStop(refId);
    return stop ? [{ place: toPlace(stop), title: label, subtitle: describeStop(stop), isFavorite: true }] : [];
  });
  const recentEntries = recents
    .flatMap(({ origin, destination }) => [destination, origin])
    .filter((place) => !place.isMyLocation)
    .map((place) => {
      const stop = place.stopId && timetable?.getParentStop(place.stopId);
      return { place, title: place.label, subtitle: stop ? describeStop(stop) : undefined, isFavorite: false };
    });

  return [...favoriteEntries, ...recentEntries]
    .filter((entry, index, entries) => index === entries.findIndex(({ place }) => isSamePlace(place, entry.place)))
    .slice(0, MAX_PLACE_COUNT);
}
