import { getRegionDate, toEpochMs } from '../regionTime';

const getArrival = (itinerary) => toEpochMs(itinerary.arriveAt);
const getDuration = (itinerary) => itinerary.durationMin;

const SORT_KEYS = {
  soonest: [getArrival, getDuration],
  latest: [(itinerary) => -toEpochMs(itinerary.departAt), getDuration],
  fastest: [getDuration, getArrival],
  fewestTransfers: [(itinerary) => itinerary.transfers, getDuration, getArrival],
  leastWalking: [(itinerary) => itinerary.walkMin, getDuration, getArrival],
};

/**
 * Lists the sort orders of a time mode, the default first. The default is by time: the fastest itinerary often leaves
 * hours away from the time that the rider asked for.
 */
export function listSortOrders(timeMode) {
  return [timeMode === 'arriveBy' ? 'latest' : 'soonest', 'fastest', 'fewestTransfers', 'leastWalking'];
}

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
