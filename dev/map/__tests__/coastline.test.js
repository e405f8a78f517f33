const { refineSea, roundRing } = require('../coastline');

const parseLine = (text) => text.split(' ').map((pair) => pair.split(',').map(Number));

// The sea is south of latitude 10, and its area is 400.
const COARSE_SHORE = parseLine('0,0 40,0 40,10 30,10 20,10 10,10 0,10 0,0');

function measureRing(ring) {
  return Math.abs(ring.slice(1).reduce((sum, [x, y], index) => sum + ring[index][0] * y - x * ring[index][1], 0)) / 2;
}

function measureSea(coarseIslands, ways) {
  const [[shore, ...islands]] = refineSea([COARSE_SHORE, ...coarseIslands.map(parseLine)], ways.map(parseLine));
  return islands.reduce((area, island) => area - measureRing(island), measureRing(shore));
}

test('keeps the coarse sea without a coastline', () => {
  expect(measureSea([], [])).toBe(400);
});

test('follows a cape whose ways are out of order', () => {
  expect(measureSea([], ['20,5 30,10', '10,10 20,5'])).toBe(350);
});

test('ignores a fragment that runs against the coast', () => {
  expect(measureSea([], ['21,9 19,9'])).toBe(400);
});

test('replaces a coarse island with the one that overlaps it', () => {
  expect(measureSea(['2,2 2,6 6,6 6,2 2,2'], ['3,3 5,3 5,5', '5,5 3,5 3,3'])).toBe(396);
});

test('keeps a coarse island that the extract does not have', () => {
  expect(measureSea(['2,2 2,6 6,6 6,2 2,2'], ['10,10 20,5 30,10'])).toBe(334);
});

test('rounds the corners of a ring and keeps its sides in place', () => {
  const lostArea = 1 - measureRing(roundRing(parseLine('0,0 1,0 1,1 0,1 0,0')));
  expect(lostArea).toBeGreaterThan(0);
  expect(lostArea).toBeLessThan(0.0001);
});
