import { estimateWalkMinutes, measureDistanceM, measureDistanceToBoundsM } from '../distance';
import { computeBounds } from '../geometry';

const CANNES = { lat: 43.5528, lon: 7.0174 };
const REGION_BOUNDS = [6.6, 43.4, 7.45, 43.95];

test('measureDistanceM agrees with the great circle over one degree of the equator and of a meridian', () => {
  expect(measureDistanceM({ lat: 0, lon: 0 }, { lat: 0, lon: 1 })).toBeCloseTo(111_195, -1);
  expect(measureDistanceM({ lat: 43, lon: 7 }, { lat: 44, lon: 7 })).toBeCloseTo(111_195, -1);
});

test('measureDistanceM halves a degree of longitude at latitude 60', () => {
  expect(measureDistanceM({ lat: 60, lon: 0 }, { lat: 60, lon: 1 })).toBeCloseTo(55_597, -1);
});

test('measureDistanceToBoundsM is 0 inside the bounds', () => {
  expect(measureDistanceToBoundsM(CANNES, REGION_BOUNDS)).toBe(0);
});

test('measureDistanceToBoundsM measures to the nearest edge', () => {
  expect(measureDistanceToBoundsM({ lat: 44.95, lon: 7 }, REGION_BOUNDS)).toBeCloseTo(111_195, -1);
});

test.each([
  [4.5, 6],
  [3, 9],
])('estimateWalkMinutes at %d km/h gives %d minutes for 330 m in a straight line', (walkSpeedKmh, expected) => {
  expect(estimateWalkMinutes(330, walkSpeedKmh)).toBe(expected);
});

test('computeBounds widens a single point to the minimum radius', () => {
  const [west, south, , north] = computeBounds([CANNES], 100);
  expect(measureDistanceM({ lat: south, lon: west }, { lat: north, lon: west })).toBeCloseTo(200);
});
