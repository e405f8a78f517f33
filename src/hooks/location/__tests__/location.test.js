import { act, waitFor } from '@testing-library/react-native';

import { setAppState } from '../../../../dev/testing/appState';
import { renderHookWithApp } from '../../../../dev/testing/render';
import { createLocation } from '../../../../dev/testing/standins/location';
import { fetchPosition, FIX_TIMEOUT_MS } from '../../../services/positionService';
import { useLocation } from '../useLocation';
import { usePositionWatch } from '../usePositionWatch';

const CANNES = { lat: 43.55, lon: 7.01 };

async function renderLocation(options, isWatching = false) {
  const location = createLocation({ position: CANNES, ...options });
  function useWatchedLocation() {
    usePositionWatch(isWatching);
    return useLocation();
  }
  const { result } = await renderHookWithApp(useWatchedLocation, { platform: { location } });
  await waitFor(() => expect(result.current.status).not.toBe('loading'));
  return { location, result, requestPosition: () => act(() => result.current.requestPosition()) };
}

afterEach(() => setAppState('active'));

test('neither prompts nor watches before a position is requested', async () => {
  const { location } = await renderLocation({}, true);
  expect(location.getState()).toMatchObject({ promptCount: 0, watcherCount: 0 });
});

test('prompts on the first request only', async () => {
  const { location, requestPosition } = await renderLocation();
  await requestPosition();
  expect(await requestPosition()).toMatchObject({ position: CANNES });
  expect(location.getState().promptCount).toBe(1);
});

test.each([
  ['denied', { promptAnswer: 'denied' }],
  ['off', { isEnabled: false }],
  ['noFix', { position: null }],
])('resolves with the failure %s', async (failure, options) => {
  const { requestPosition } = await renderLocation(options);
  expect(await requestPosition()).toEqual({ failure });
});

test('drops a fix older than 5 minutes when a request finds no new one', async () => {
  const position = { ...CANNES, timestamp: Date.now() - 6 * 60_000 };
  const { location, result, requestPosition } = await renderLocation({ permission: 'granted', position });
  location.update({ position: null });
  await requestPosition();
  expect(result.current.position).toBeNull();
});

test('keeps a recent fix on a return to the foreground when the system has none cached', async () => {
  const { location, result } = await renderLocation({ permission: 'granted' });
  await setAppState('background');
  location.update({ position: null });
  await setAppState('active');
  expect(result.current.position).toMatchObject(CANNES);
});

test('stops the watch in the background', async () => {
  const { location } = await renderLocation({ permission: 'granted' }, true);
  await waitFor(() => expect(location.getState().watcherCount).toBe(1));
  await setAppState('background');
  expect(location.getState().watcherCount).toBe(0);
});

test('drops the position when the permission is revoked in the system settings', async () => {
  const { location, result } = await renderLocation({ permission: 'granted' });
  await setAppState('background');
  location.update({ permission: 'denied' });
  await setAppState('active');
  expect(result.current).toMatchObject({ status: 'denied', position: null });
});

test('fetchPosition resolves with null when the receiver never answers', async () => {
  jest.useFakeTimers();
  const location = { getLastKnownPosition: async () => null, getCurrentPosition: () => new Promise(() => {}) };
  const position = fetchPosition(location);
  jest.advanceTimersByTime(FIX_TIMEOUT_MS);
  jest.useRealTimers();
  expect(await position).toBeNull();
});
