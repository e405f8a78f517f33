import { buildBundle } from '../../../../dev/testing/buildBundle';
import {
  createAlert,
  createLineFavorite,
  createRouteFavorite,
  createStopFavorite,
} from '../../../../dev/testing/riderData';
import { i18n } from '../../../locales';
import { createFormatter } from '../../formatter';
import { createTimetable } from '../../timetable/createTimetable';
import { resolveAlertSubjects, affectsFavorite } from '../alertMatching';
import { describeAlertPeriod } from '../alertPeriod';
import { compareAlerts, getAlertState } from '../alertState';

const timetable = createTimetable(
  buildBundle({
    lines: [
      { name: 'A', patterns: [{ stops: ['Inria', 'Tulipes'], times: ['08:00'] }] },
      { name: 'B', patterns: [{ stops: ['Biot', 'Fontonne'], times: ['08:00'] }] },
    ],
  }),
);

test.each([
  [99, 200, 'upcoming'],
  [100, 200, 'active'],
  [200, 200, 'expired'],
  [900, null, 'active'],
])('at %i, an alert from 100 to %s is %s', (now, endsAt, expectedState) => {
  expect(getAlertState({ startsAt: 100, endsAt }, now)).toBe(expectedState);
});

test('active alerts sort by severity, before upcoming alerts by start', () => {
  const expectedOrder = [
    { state: 'active', severity: 'severe', startsAt: 1 },
    { state: 'active', severity: 'info', startsAt: 2 },
    { state: 'upcoming', severity: 'info', startsAt: 3 },
    { state: 'upcoming', severity: 'severe', startsAt: 4 },
  ];
  expect([...expectedOrder].reverse().sort(compareAlerts)).toEqual(expectedOrder);
});

describe('affectsFavorite', () => {
  const favorites = {
    stop: createStopFavorite('envibus:Inria', 'Inria'),
    removedStop: createStopFavorite('envibus:Removed', 'Removed'),
    line: createLineFavorite('envibus:A', 'A'),
    route: createRouteFavorite('Route', {
      origin: { isMyLocation: true },
      destination: { label: 'Inria', lat: 43.6, lon: 7.05, stopId: 'envibus:Inria' },
      lineIds: ['envibus:B'],
    }),
  };

  test.each([
    [{ stopIds: ['envibus:Inria'] }, ['stop', 'route']],
    [{ stopIds: ['envibus:Inria:1'] }, ['stop', 'route']],
    [{ lineIds: ['envibus:A'] }, ['stop', 'line']],
    [{ lineIds: ['envibus:A'], affectedStopIds: ['envibus:Tulipes'] }, ['line']],
    [{ lineIds: ['envibus:A'], affectedStopIds: ['envibus:Inria:1'] }, ['stop', 'line', 'route']],
    [{ lineIds: ['envibus:B'] }, ['route']],
    [{ networkIds: ['envibus'] }, []],
  ])('an alert on %j affects %j', (selector, expectedNames) => {
    const alert = createAlert('alert', selector);
    const names = Object.keys(favorites).filter((name) => affectsFavorite(alert, favorites[name], timetable));
    expect(names).toEqual(expectedNames);
  });
});

test('resolveAlertSubjects merges platforms and omits unknown ids', () => {
  const alert = createAlert('alert', { stopIds: ['envibus:Inria', 'envibus:Inria:1', 'envibus:Unknown'] });
  expect(resolveAlertSubjects(alert, timetable).stops.map((stop) => stop.name)).toEqual(['Inria']);
});

test('resolveAlertSubjects lists lines in natural order', () => {
  const alert = createAlert('alert', { lineIds: ['envibus:B', 'envibus:A'] });
  expect(resolveAlertSubjects(alert, timetable).lines.map((line) => line.shortName)).toEqual(['A', 'B']);
});

test.each([
  ['active', '2026-11-01T08:00', null, 'Until further notice'],
  ['active', '2026-11-01T08:00', '2026-12-01T21:00', 'Until 21:00'],
  ['active', '2026-11-01T08:00', '2026-12-02T00:30', 'Until tomorrow 00:30'],
  ['active', '2026-11-01T08:00', '2026-12-04T18:00', 'Until 4 Dec'],
  ['active', '2026-11-01T08:00', '2027-12-04T18:00', 'Until 4 Dec 2027'],
  ['upcoming', '2026-12-02T05:00', null, 'From tomorrow 05:00'],
  ['upcoming', '2026-12-05T08:00', '2026-12-05T18:00', '5 Dec, 08:00 – 18:00'],
  ['upcoming', '2026-12-05T08:00', '2027-01-03T18:00', '5 Dec – 3 Jan'],
])('on 1 December, an %s alert from %s to %s reads "%s"', (state, start, end, expectedText) => {
  const t = i18n.getFixedT('en', 'alerts');
  const today = '2026-12-01';
  const context = { today, t, format: createFormatter({ t, language: 'en', is24Hour: true, today }) };
  const alert = { state, startsAt: Date.parse(`${start}+01:00`), endsAt: end && Date.parse(`${end}+01:00`) };
  expect(describeAlertPeriod(alert, context)).toBe(expectedText);
});
