import { alignPatterns } from '../alignPatterns';
import { buildTimetableGrid, getCellTime } from '../buildTimetableGrid';
import { compareLineNames } from '../lineName';
import { findNextTripIndex, getInitialViewport } from '../gridViewport';
import { listLineStops } from '../listLineStops';
import { selectCoveringPatterns } from '../patterns';

const MINUTE_MS = 60_000;

/** Each letter of `stops` is one stop. */
const createPattern = (stops, tripCount = 10) => ({ stops: [...stops], tripCount });
const joinStops = (rows) => rows.map((row) => row.stop).join('');

/** A trip that starts at `startMinute` and takes 10 minutes between stops. */
function createTrip(pattern, startMinute) {
  const departures = pattern.stops.map((_, callIndex) => callIndex * 600);
  return { pattern, startsAt: startMinute * MINUTE_MS, departures, arrivals: departures };
}

test('orders line names naturally, with single letters first', () => {
  expect(['N10', '10', 'B', '2', 'N2', '10A', 'A', '05'].sort(compareLineNames)).toEqual(
    'A B 2 05 10 10A N2 N10'.split(' '),
  );
});

test('covers a line without the patterns that add no stop', () => {
  const patterns = ['abc', 'abcd', 'abx'].map((stops) => createPattern(stops));
  expect(selectCoveringPatterns(patterns)).toEqual([patterns[1], patterns[2]]);
});

describe('listLineStops', () => {
  test.each([
    ['short runs', ['abc', 'abcde', 'cde'], 'abcde'],
    ['overlapping runs', ['abcd', 'cdef'], 'abcdef'],
    ['a run that starts earlier', ['cdef', 'abc'], 'abcdef'],
    ['a detour', ['abcde', 'abxe'], 'abxcde'],
    ['a run that joins mid-route', ['abcde', 'xde'], 'abcxde'],
    ['a loop', ['abcda'], 'abcda'],
    ['the end of a loop', ['abcda', 'cda'], 'abcda'],
    ['patterns that disagree on the order', ['abcde', 'acbe'], 'abcde'],
  ])('merges %s', (_, patterns, expectedStops) => {
    expect(joinStops(listLineStops(patterns.map((stops) => createPattern(stops))))).toBe(expectedStops);
  });

  test('marks the stops that most trips do not serve', () => {
    const rows = listLineStops([createPattern('abc', 20), createPattern('abxc', 2)]);
    expect(joinStops(rows.filter((row) => row.isOccasional))).toBe('x');
  });

  test('marks the last stop of short runs', () => {
    const rows = listLineStops([createPattern('abcd'), createPattern('ab')]);
    expect(joinStops(rows.filter((row) => row.isShortRunEnd))).toBe('b');
  });
});

describe('timetable grid', () => {
  test('keeps every call of every pattern in order', () => {
    const patterns = ['abcde', 'acbe', 'xcda', 'edcba'].map((stops) => createPattern(stops));
    const rows = alignPatterns(patterns);
    for (const pattern of patterns) {
      expect(joinStops(rows.filter((row) => row.callIndexes.has(pattern)))).toBe(pattern.stops.join(''));
    }
  });

  test('places a short run before a full run that reaches its first stop later', () => {
    const fullRun = createTrip(createPattern('abcde'), 0);
    const firstHalfRun = createTrip(createPattern('ab'), 5);
    const secondHalfRun = createTrip(createPattern('de'), 20);
    const { trips } = buildTimetableGrid([fullRun, firstHalfRun, secondHalfRun]);
    expect(trips).toEqual([secondHalfRun, fullRun, firstHalfRun]);
  });

  test('has no time where a trip does not call', () => {
    const shortRun = createTrip(createPattern('bc'), 30);
    const { rows } = buildTimetableGrid([createTrip(createPattern('abc'), 0), shortRun]);
    expect(rows.map((row) => getCellTime(shortRun, row))).toEqual([null, 30 * MINUTE_MS, 40 * MINUTE_MS]);
  });
});

describe('grid viewport', () => {
  const [fullRun, shortRun, firstHalfRun] = ['abcde', 'cde', 'abc'].map((stops) => createPattern(stops));
  const grid = buildTimetableGrid([
    createTrip(fullRun, 0),
    createTrip(shortRun, 60),
    createTrip(shortRun, 120),
    createTrip(fullRun, 180),
  ]);

  test.each([
    ['the first stop when a visible trip serves it', 0, { columnIndex: 0, rowIndex: 0 }],
    ['the first stop of the visible trips when they are short runs', 30, { columnIndex: 1, rowIndex: 2 }],
    ['the last trips after the end of service', 300, { columnIndex: 2, rowIndex: 0 }],
  ])('opens at %s', (_, minute, expectedViewport) => {
    expect(getInitialViewport(grid, minute * MINUTE_MS, 2)).toEqual(expectedViewport);
  });

  test('the next trip at a stop is not a short run that starts after it', () => {
    expect(findNextTripIndex(grid.trips, grid.rows[0], MINUTE_MS)).toBe(3);
  });

  test('the next trip at a stop is not one that ends there', () => {
    const { trips, rows } = buildTimetableGrid([createTrip(firstHalfRun, 0), createTrip(shortRun, 30)]);
    expect(findNextTripIndex(trips, rows[2], 0)).toBe(1);
  });
});
