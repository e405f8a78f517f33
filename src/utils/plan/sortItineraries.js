import { getRegionDate, toEpochMs } from '../regionTime';

const getArrival = (itinerary) => toEpochMs(itinerary.arriveAt);
const getDuration = (itinerary) => itinerary.durationMin;

const SORT_KEYS = {
  fastest: [getDuration, getArrival],
  fewestTransfers: [(itinerary) => itinerary.transfers, getDuration, getArrival],
  leastWalking: [(itinerary) => itinerary.walkMin, getDuration, getArrival],
};

export const SORT_ORDERS = Object.keys(SORT_KEYS);

/**
 * Returns a sorted copy. In every order, the day nearest to the search comes first: later days are last, or earlier
 * days when `timeMode` is `arriveBy`.
 */
export function sortItineraries(itineraries, sortOrder, timeMode) {
  const getDayRank = (itinerary) =>
    timeMode === 'arriveBy'
      ? -Date.parse(getRegionDate(itinerary.arriveAt))
      : Date.parse(getRegionDate(itinerary.departAt));
  const keys = [getDayRank, ...SORT_KEYS[sortOrder]];
  return [...itineraries].sort(
    (first, second) => keys.map((getKey) => getKey(first) - getKey(second)).find((difference) => difference !== 0) ?? 0,
  );
}

export function sortByArrival(itineraries) {
  return [...itineraries].sort((first, second) => getArrival(first) - getArrival(second));
}
