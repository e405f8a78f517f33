import { act, screen } from '@testing-library/react-native';

import { startFakeApi } from '../../../../dev/fake-api';
import { setAppState } from '../../../../dev/testing/appState';
import { buildBundle } from '../../../../dev/testing/buildBundle';
import { setClock } from '../../../../dev/testing/buildItinerary';
import { renderHookWithApp, renderWithApp } from '../../../../dev/testing/render';
import { seedTimetable } from '../../../../dev/testing/seedTimetable';
import { createOpenDatabase } from '../../../../dev/testing/standins/database';
import { useFormat } from '../../../hooks/useFormat';
import { getClockMeasurement, getNow } from '../../../services/clock';

let fakeApi;

beforeAll(async () => {
  fakeApi = await startFakeApi();
});
beforeEach(async () => {
  await setAppState('active');
  setClock('08:00');
});
afterAll(() => fakeApi.close());

test("follows the phone's time format on return from the system settings", async () => {
  const { result, platform } = await renderHookWithApp(useFormat);
  await setAppState('background');
  platform.locale.uses24HourClock = () => false;
  await setAppState('active');
  expect(result.current.is24Hour).toBe(false);
});

test('saves the clock offset on leaving the foreground', async () => {
  const { platform } = await renderWithApp(null);
  await setAppState('background');
  const { state } = JSON.parse(await platform.storage.getItem('mimosa/clock'));
  expect(state).toEqual(getClockMeasurement());
});

test("downloads the timetable again when an open screen's query finds corruption", async () => {
  const lines = [{ name: 'A', patterns: [{ stops: ['Inria', 'Trianon'], times: ['08:30'] }] }];
  const bundle = buildBundle({ dates: ['2026-12-01'], lines });
  fakeApi.setResponse('GET /timetable/version', { body: { version: bundle.version, networks: [] } });
  fakeApi.setResponse('GET /timetable/bundle', { body: bundle });
  fakeApi.setResponse('GET /departures', { status: 503 });
  const openValidDatabase = createOpenDatabase();
  await seedTimetable(openValidDatabase, bundle, getNow());
  const database = await openValidDatabase('timetable.db');
  const query = (sql, parameters) =>
    sql.includes('trips')
      ? Promise.reject(new Error('database disk image is malformed'))
      : database.query(sql, parameters);
  const openDatabase = jest.fn(openValidDatabase).mockResolvedValueOnce({ ...database, query });

  const { navigationRef } = await renderWithApp(null, { platform: { apiUrl: fakeApi.url, openDatabase } });
  await act(async () => navigationRef.navigate('StopDepartures', { stopId: 'envibus:Inria' }));

  expect(await screen.findByRole('button', { name: /^Line A to Trianon/ })).toBeOnTheScreen();
  expect(fakeApi.requests.map(({ path }) => path)).toContain('/timetable/bundle');
});
