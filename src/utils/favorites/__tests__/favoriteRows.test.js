import { buildFavoriteRows, resolveDrop } from '../favoriteRows';

const rows = buildFavoriteRows([
  { id: 'route1', kind: 'route' },
  { id: 'stop1', kind: 'stop' },
  { id: 'route2', kind: 'route' },
  { id: 'stop2', kind: 'stop' },
  { id: 'stop3', kind: 'stop' },
]);

test('groups favorites under a heading for each kind that has one', () => {
  expect(rows.map((row) => row.key)).toEqual(['stop', 'stop1', 'stop2', 'stop3', 'route', 'route1', 'route2']);
});

test.each([
  ['inside its section', 1, 2, { id: 'stop1', toIndex: 1 }],
  ['below its section', 1, 6, { id: 'stop1', toIndex: 2 }],
  ['above its section', 6, 0, { id: 'route2', toIndex: 0 }],
])('resolves the drop of a favorite %s', (_, from, to, expectedMove) => {
  expect(resolveDrop(rows, { from, to })).toEqual(expectedMove);
});
