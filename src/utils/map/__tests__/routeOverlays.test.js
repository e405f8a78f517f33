import { buildItinerary, FIRST_RIDE, toPosition } from '../../../../dev/testing/tripFixtures';
import { MAP_PALETTES } from '../../../config/map/palettes';
import { computeBounds } from '../../geo/geometry';
import { createItineraryOverlay, createLineOverlay } from '../routeOverlays';

const listNames = ({ data }) => data.features.map(({ properties }) => properties.name).filter(Boolean);

test.each([
  ['light', '#FFED00', 'contrastCasing'],
  ['light', '#0C1C5B', 'routeCasing'],
  ['dark', '#0C1C5B', 'contrastCasing'],
])('in the %s theme a %s line gets the %s', (theme, colour, casingName) => {
  const { legs } = buildItinerary([{ ...FIRST_RIDE, line: { colour } }]);
  const [rideFeature] = createItineraryOverlay(legs, MAP_PALETTES[theme]).data.features;
  expect(rideFeature.properties.casingColor).toBe(MAP_PALETTES[theme][casingName]);
});

test('a loop has one feature for its terminus', () => {
  const stops = ['Gare', 'Mairie', 'Gare'].map((name) => ({ id: name, name, ...toPosition([0, 0]) }));
  const overlay = createLineOverlay({ line: FIRST_RIDE.line, shapes: [], stops }, MAP_PALETTES.light);
  expect(listNames(overlay)).toEqual(['Gare', 'Mairie']);
});

test('an itinerary names only the stops inside its frame', () => {
  const frame = computeBounds([toPosition([300, 900]), toPosition([300, 2000])]);
  expect(listNames(createItineraryOverlay([FIRST_RIDE], MAP_PALETTES.light, frame))).toEqual(['Trianon', 'Chancel']);
});
