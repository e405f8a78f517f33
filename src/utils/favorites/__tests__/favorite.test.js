import { buildRouteFavorite, buildStopFavorite, formatRouteLabel } from '../favorite';

test('a platform is saved as its parent stop', () => {
  expect(buildStopFavorite({ id: 'envibus:1', parentId: 'envibus:P', name: 'Inria' }).refId).toBe('envibus:P');
});

test('a long stop name gives a label of 40 characters', () => {
  expect(buildStopFavorite({ id: 'envibus:P', name: 'x'.repeat(60) }).label).toBe(`${'x'.repeat(39)}…`);
});

test('a route from My location holds no coordinates', () => {
  const route = { origin: { isMyLocation: true, lat: 43.6, lon: 7 }, destination: { label: 'A', lat: 43, lon: 7 } };
  expect(buildRouteFavorite(route, 'Label').origin).toEqual({ isMyLocation: true });
});

test.each([
  ['Grasse', 'Antibes', 'Grasse → Antibes'],
  ['1 Boulevard de la Croisette, Cannes', 'Antibes', '1 Boulevard de la Croisette,… → Antibes'],
  ['1 Boulevard de la Croisette', '2004 Route des Lucioles', '1 Boulevard de la… → 2004 Route des Luc…'],
])('the label of a route from %s to %s shows both ends', (originName, destinationName, expectedLabel) => {
  expect(formatRouteLabel(originName, destinationName)).toBe(expectedLabel);
});
