import { buildBundle } from '../../../../dev/testing/buildBundle';
import { createTimetable } from '../createTimetable';
import { findNearbyStops, findNearestStop } from '../findNearbyStops';
import { getStopAccess } from '../stopAccess';
import { coversDate, isCheckDue, isCopyStale } from '../validity';

const { stops, getParentStop } = createTimetable(
  buildBundle({
    stops: {
      Far: { lat: 43.61, lon: 7 },
      East: { lat: 43.6, lon: 7.005 },
      Near: { lat: 43.601, lon: 7 },
    },
    lines: [
      { name: '10', patterns: [{ stops: ['Far', 'East', 'Near'], times: ['08:00'] }] },
      { name: '2', patterns: [{ stops: ['Far', 'Near', 'Far'], times: ['08:00'] }] },
    ],
  }),
);

test('resolves a platform to its parent stop, which lists each line once in natural order', () => {
  expect(getParentStop('envibus:Far:1').lines.map((line) => line.shortName)).toEqual(['2', '10']);
});

test('lists the stops within the radius, nearest first', () => {
  const nearby = findNearbyStops(stops, { lat: 43.6, lon: 7 }, 500);
  expect(nearby.map(({ stop, distanceM }) => [stop.name, Math.round(distanceM)])).toEqual([
    ['Near', 111],
    ['East', 403],
  ]);
});

test('finds the nearest stop at any distance', () => {
  expect(findNearestStop(stops, { lat: 44, lon: 7 }).stop.name).toBe('Far');
});

test.each([
  [['yes', 'yes'], 'yes'],
  [['yes', 'no'], 'partial'],
  [['no'], 'no'],
  [['no', 'unknown'], 'unknown'],
])('gives platforms with access %j the stop access %s', (values, expected) => {
  expect(getStopAccess({ platforms: values.map((wheelchair) => ({ wheelchair })) })).toBe(expected);
});

test('covers the first and the last date of the validity', () => {
  const network = { validFrom: '2026-12-01', validUntil: '2026-12-02' };
  const dates = ['2026-11-30', '2026-12-01', '2026-12-02', '2026-12-03'];
  expect(dates.map((date) => coversDate(network, date))).toEqual([false, true, true, false]);
});

test('does not cover a date between two feeds', () => {
  const network = { validFrom: '2026-12-01', validUntil: '2026-12-03', uncoveredDates: ['2026-12-02'] };
  expect(coversDate(network, '2026-12-02')).toBe(false);
});

test('checks the version once per calendar day', () => {
  const confirmedAt = Date.parse('2026-12-01T07:30:00+01:00');
  expect(isCheckDue(confirmedAt, Date.parse('2026-12-01T23:59:00+01:00'))).toBe(false);
  expect(isCheckDue(confirmedAt, Date.parse('2026-12-02T07:00:00+01:00'))).toBe(true);
});

test('calls a copy stale only after more than 7 days', () => {
  const confirmedAt = Date.parse('2026-12-01T07:30:00Z');
  expect(isCopyStale(confirmedAt, Date.parse('2026-12-08T07:30:00Z'))).toBe(false);
  expect(isCopyStale(confirmedAt, Date.parse('2026-12-08T07:30:01Z'))).toBe(true);
});
