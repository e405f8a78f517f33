/** @jest-environment node */
import { strFromU8, unzipSync } from 'fflate';

import { getServiceDayStartMs } from '../calendar';
import { buildGtfsArchive } from '../gtfs';
import { NETWORKS, getNetwork, getStop, listDatedTrips, listDepartures } from '../timetable';

const HOUR_MS = 60 * 60 * 1000;

test('has four networks with at least 14 lines and 150 stops', () => {
  expect(NETWORKS.map(({ id }) => id)).toEqual(['envibus', 'palmbus', 'sillages', 'ter']);
  expect(NETWORKS.flatMap(({ lines }) => lines).length).toBeGreaterThanOrEqual(14);
  expect(NETWORKS.flatMap(({ stops }) => stops).length).toBeGreaterThanOrEqual(150);
});

describe.each(NETWORKS)('$id', (network) => {
  test('has unique trip ids', () => {
    expect(new Set(network.trips.map(({ id }) => id)).size).toBe(network.trips.length);
  });

  test('serves every stop', () => {
    const servedStops = new Set(network.patterns.flatMap(({ calls }) => calls.map(({ stop }) => stop)));
    expect(network.stops.filter((stop) => !servedStops.has(stop))).toEqual([]);
  });
});

test.each(['envibus', 'palmbus', 'sillages'])('%s starts a trip in every hour of a Sunday', (networkId) => {
  const dayStartMs = getServiceDayStartMs('2026-12-06');
  const startHours = listDatedTrips(getNetwork(networkId), dayStartMs).map(({ startMs }) =>
    Math.floor((startMs - dayStartMs) / HOUR_MS),
  );
  expect(startHours).toEqual(expect.arrayContaining([...Array(24).keys()]));
});

test.each([
  ['2027-03-28', '2027-03-27T23:00:00+01:00'],
  ['2027-10-31', '2027-10-31T01:00:00+02:00'],
])('counts the times of the daylight-saving day %s from noon minus 12 hours', (date, expectedStart) => {
  expect(getServiceDayStartMs(date)).toBe(Date.parse(expectedStart));
});

test('publishes a calendar around the current date', () => {
  const archive = unzipSync(buildGtfsArchive(getNetwork('ter'), Date.parse('2031-01-01T00:30:00+01:00')));
  expect(strFromU8(archive['calendar.txt'])).toContain('daily,1,1,1,1,1,1,1,20301225,20310302');
});

test("lists a stop's next departures on one line", () => {
  const stop = getStop('sillages', 'Grasse Centre Ville');
  const [departure] = listDepartures(stop.id, Date.parse('2026-12-01T08:00:00+01:00'), 'sillages:A');
  expect(departure).toEqual({
    tripId: 'sillages:A-0-0801',
    lineId: 'sillages:A',
    headsign: 'Mouans-Sartoux Gare SNCF',
    time: new Date('2026-12-01T08:01:00+01:00'),
  });
});
