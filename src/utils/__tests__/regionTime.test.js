import { addDays, getRegionClock, getRegionDate, getRegionTime } from '../regionTime';

test.each([
  ['2026-11-30T23:00:00Z', '2026-12-01', { hour: 0, minute: 0 }],
  ['2026-07-14T22:30:00Z', '2026-07-15', { hour: 0, minute: 30 }],
  ['2027-03-28T00:59:00Z', '2027-03-28', { hour: 1, minute: 59 }],
  ['2027-03-28T01:00:00Z', '2027-03-28', { hour: 3, minute: 0 }],
  ['2027-10-31T01:00:00Z', '2027-10-31', { hour: 2, minute: 0 }],
])('%s is on %s at %j in the region', (time, expectedDate, expectedClock) => {
  expect(getRegionDate(time)).toBe(expectedDate);
  expect(getRegionClock(time)).toEqual(expectedClock);
});

test.each([
  ['2026-12-01', 7, 21, '2026-12-01T07:21:00+01:00'],
  ['2027-03-28', 0, 0, '2027-03-28T00:00:00+01:00'],
  ['2027-03-28', 1, 30, '2027-03-28T01:30:00+01:00'],
  ['2027-03-28', 2, 30, '2027-03-28T03:30:00+02:00'],
  ['2027-10-31', 8, 0, '2027-10-31T08:00:00+01:00'],
])('getRegionTime(%s, %i, %i) is %s', (date, hour, minute, expectedTime) => {
  expect(getRegionTime(date, hour, minute)).toBe(Date.parse(expectedTime));
});

test('addDays crosses a year boundary', () => {
  expect(addDays('2026-12-31', 1)).toBe('2027-01-01');
});
