import { buildBundle } from '../../../../dev/testing/buildBundle';
import { seedTimetable } from '../../../../dev/testing/seedTimetable';
import { createOpenDatabase } from '../../../../dev/testing/standins/database';
import { queryNextDepartures } from '../departureQueries';
import { queryTimetableGrid } from '../gridQueries';
import { queryTrip } from '../tripQueries';

const MONDAY = '2026-11-30';
const TUESDAY = '2026-12-01';
const WEDNESDAY = '2026-12-02';
const STOPS = ['Inria', 'Trianon', 'Chancel'];

function installPatterns(patterns, dates = [MONDAY, TUESDAY, WEDNESDAY], editBundle = () => {}) {
  const bundle = buildBundle({ dates, lines: [{ name: 'A', patterns }] });
  editBundle(bundle);
  return seedTimetable(createOpenDatabase(), bundle);
}

const queryFrom = (timetable, stopName, from, limit = 10) =>
  queryNextDepartures(timetable, `envibus:${stopName}`, { from: Date.parse(from), limit });
const getTimes = (departures) => departures.map((departure) => departure.scheduledAt);

describe('departures', () => {
  test('orders a trip at 25:10 among the trips of the next day', async () => {
    const timetable = await installPatterns([
      { stops: STOPS, times: ['25:10'], dates: [MONDAY] },
      { stops: STOPS, times: ['01:00', '01:20'], dates: [TUESDAY] },
    ]);
    const departures = await queryFrom(timetable, 'Inria', '2026-12-01T00:30:00+01:00');
    expect(departures.map((departure) => departure.serviceDate)).toEqual([TUESDAY, MONDAY, TUESDAY]);
  });

  test.each([
    ['2027-03-28', '2027-03-28T08:00:00+02:00'],
    ['2027-10-31', '2027-10-31T08:00:00+01:00'],
  ])('leaves at 08:00 local time on %s', async (date, expectedTime) => {
    const timetable = await installPatterns([{ stops: STOPS, times: ['08:00'] }], [date]);
    expect(getTimes(await queryFrom(timetable, 'Inria', `${date}T03:00:00Z`))).toEqual([Date.parse(expectedTime)]);
  });

  test('includes a trip that left its first stop before the window', async () => {
    const timetable = await installPatterns([{ stops: STOPS, times: ['08:00'] }], [TUESDAY]);
    const time = '2026-12-01T08:05:00+01:00';
    expect(getTimes(await queryFrom(timetable, 'Trianon', time))).toEqual([Date.parse(time)]);
  });

  test('lists the first call of a loop and not its last', async () => {
    const timetable = await installPatterns([{ stops: [...STOPS, 'Inria'], times: ['08:00'] }], [TUESDAY]);
    const departures = await queryFrom(timetable, 'Inria', '2026-12-01T07:00:00+01:00');
    expect(departures.map((departure) => departure.callIndex)).toEqual([0]);
  });

  test('finds the next service months ahead', async () => {
    const timetable = await installPatterns(
      [{ stops: STOPS, times: ['08:00'], dates: ['2027-03-01'] }],
      [TUESDAY, '2027-03-01'],
    );
    const departures = await queryFrom(timetable, 'Inria', '2026-12-01T07:00:00+01:00');
    expect(getTimes(departures)).toEqual([Date.parse('2027-03-01T08:00:00+01:00')]);
  });

  test('does not look past a date that no feed covers', async () => {
    const patterns = [{ stops: STOPS, times: ['08:00'], dates: [MONDAY, WEDNESDAY] }];
    const timetable = await installPatterns(patterns, undefined, (bundle) => {
      bundle.networks[0].uncoveredDates = [TUESDAY];
    });
    const departures = await queryFrom(timetable, 'Inria', '2026-11-30T07:00:00+01:00');
    expect(departures.map((departure) => departure.serviceDate)).toEqual([MONDAY]);
  });

  test('uses the headsign of the call', async () => {
    const timetable = await installPatterns([{ stops: STOPS, times: ['08:00'] }], [TUESDAY], (bundle) => {
      bundle.patterns[0].callHeadsigns = [{ callIndex: 0, headsign: 'Chancel via Trianon' }];
    });
    const [departure] = await queryFrom(timetable, 'Inria', '2026-12-01T07:00:00+01:00');
    expect(departure.headsign).toBe('Chancel via Trianon');
  });

  test('returns nothing for an unknown stop', async () => {
    const timetable = await installPatterns([{ stops: STOPS, times: ['08:00'] }]);
    expect(await queryFrom(timetable, 'Nowhere', '2026-12-01T07:00:00+01:00')).toEqual([]);
  });
});

describe('trips', () => {
  test('finds a trip only on a date on which it runs', async () => {
    const timetable = await installPatterns([{ stops: STOPS, times: ['08:00', '09:00'], dates: [TUESDAY] }]);
    const trip = await queryTrip(timetable, 'envibus:A@09:00', TUESDAY);
    expect(trip.startsAt).toBe(Date.parse('2026-12-01T09:00:00+01:00'));
    expect(await queryTrip(timetable, 'envibus:A@09:00', MONDAY)).toBeNull();
  });
});

describe('timetable grid', () => {
  test('starts with the trips of the previous service date that leave after midnight', async () => {
    const timetable = await installPatterns([{ stops: STOPS, times: ['08:00', '25:10'] }]);
    const { trips } = await queryTimetableGrid(timetable, timetable.patterns, TUESDAY);
    expect(trips.map((trip) => `${trip.serviceDate} ${trip.tripId}`)).toEqual([
      `${MONDAY} envibus:A@25:10`,
      `${TUESDAY} envibus:A@08:00`,
      `${TUESDAY} envibus:A@25:10`,
    ]);
  });

  test('gives the next service date when it is empty', async () => {
    const timetable = await installPatterns([{ stops: STOPS, times: ['08:00'], dates: [WEDNESDAY] }]);
    const grid = await queryTimetableGrid(timetable, timetable.patterns, MONDAY);
    expect(grid).toEqual({ rows: [], trips: [], nextServiceDate: WEDNESDAY });
  });
});
