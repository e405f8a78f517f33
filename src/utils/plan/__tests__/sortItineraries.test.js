import { buildItinerary, buildRide, buildWalk } from '../../../../dev/testing/buildItinerary';
import { sortItineraries } from '../sortItineraries';

const ITINERARIES = {
  tomorrow: buildItinerary(buildRide('N', '2026-12-02T05:40:00+01:00', '2026-12-02T05:45:00+01:00')),
  quickLater: buildItinerary(
    buildWalk('21:00', '21:05'),
    buildRide('A', '21:05', '21:15'),
    buildRide('B', '21:20', '21:30'),
  ),
  quick: buildItinerary(
    buildWalk('20:00', '20:02'),
    buildRide('A', '20:02', '20:15'),
    buildRide('B', '20:20', '20:30'),
  ),
  direct: buildItinerary(buildWalk('20:00', '20:04'), buildRide('C', '20:04', '20:50')),
};

function sortNames(sortOrder, timeMode) {
  const itineraries = Object.entries(ITINERARIES).map(([id, itinerary]) => ({ ...itinerary, id }));
  return sortItineraries(itineraries, sortOrder, timeMode).map(({ id }) => id);
}

test.each([
  ['soonest', ['quick', 'direct', 'quickLater', 'tomorrow']],
  ['latest', ['quickLater', 'quick', 'direct', 'tomorrow']],
  ['fastest', ['quick', 'quickLater', 'direct', 'tomorrow']],
  ['fewestTransfers', ['direct', 'quick', 'quickLater', 'tomorrow']],
  ['leastWalking', ['quick', 'direct', 'quickLater', 'tomorrow']],
])('%s gives %j', (sortOrder, expectedNames) => {
  expect(sortNames(sortOrder, 'now')).toEqual(expectedNames);
});

test('Arrive by puts the itineraries of an earlier day last', () => {
  expect(sortNames('fastest', 'arriveBy')).toEqual(['tomorrow', 'quick', 'quickLater', 'direct']);
});
