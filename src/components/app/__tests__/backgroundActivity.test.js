import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { setAppState } from '../../../../dev/testing/appState';
import { buildBundle } from '../../../../dev/testing/buildBundle';
import { renderApp } from '../../../../dev/testing/render';
import { createStopFavorite, toStorageItems } from '../../../../dev/testing/riderData';
import { seedTimetable } from '../../../../dev/testing/seedTimetable';
import { createOpenDatabase } from '../../../../dev/testing/standins/database';
import { createStorage } from '../../../../dev/testing/standins/storage';
import { MINUTE_MS } from '../../../config/constants';
import * as apiClient from '../../../services/apiClient';

const TODAY = '2026-12-01';
const LINES = [{ name: 'A', patterns: [{ stops: ['Inria', 'Trianon'], times: ['08:30'] }] }];

const requestPath = jest.fn(() => Promise.reject(new Error('The test has no server')));
const listRequestedPaths = () => requestPath.mock.calls.map(([path]) => path);
const advanceMinutes = (minutes) => act(() => jest.advanceTimersByTimeAsync(minutes * MINUTE_MS));

/** The timetable was last confirmed at the epoch, so its daily check is due and is retried. */
async function startApp() {
  const openDatabase = createOpenDatabase();
  await seedTimetable(openDatabase, buildBundle({ dates: [TODAY], lines: LINES }), 0);
  const storage = createStorage(toStorageItems({ favorites: [createStopFavorite('envibus:Inria', 'Inria')] }));
  return renderApp({ platform: { openDatabase, storage } });
}

async function expectPollingOnlyInForeground(path) {
  await advanceMinutes(1);
  requestPath.mockClear();
  await advanceMinutes(2);
  expect(listRequestedPaths()).toContain(path);

  await setAppState('background');
  requestPath.mockClear();
  await advanceMinutes(16);
  expect(listRequestedPaths()).toEqual([]);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse(`${TODAY}T08:00:00+01:00`), doNotFake: ['nextTick', 'setImmediate'] });
  jest.spyOn(apiClient, 'createApiClient').mockReturnValue({ get: requestPath });
  await setAppState('active');
  focusManager.setFocused(true);
});
afterEach(() => jest.useRealTimers());

test.each([
  ['AlertsTab', undefined, '/alerts'],
  ['FavoritesTab', undefined, '/departures'],
  ['StopDepartures', { stopId: 'envibus:Inria' }, '/departures'],
  ['DepartureDetail', { tripId: 'envibus:A@08:30', serviceDate: TODAY, callIndex: 0 }, '/trip'],
])('%s polls only in the foreground', async (routeName, params, path) => {
  const { navigationRef } = await startApp();
  await act(async () => navigationRef.navigate(routeName, params));
  await expectPollingOnlyInForeground(path);
});

test("a line's map polls only in the foreground", async () => {
  const { navigationRef } = await startApp();
  await act(async () => navigationRef.navigate('LineDetail', { lineId: 'envibus:A' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Map' }));
  await expectPollingOnlyInForeground('/vehicles');
});
