import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderHookWithApp } from '../../../../dev/testing/render';
import { MINUTE_MS, SECOND_MS } from '../../../config/constants';
import { useToast } from '../ToastProvider';

async function showUndoToast({ isScreenReaderEnabled = false, minimumTimeoutMs = 0 } = {}) {
  const accessibilityInfo = {
    isScreenReaderEnabled: async () => isScreenReaderEnabled,
    getRecommendedTimeoutMillis: async (timeoutMs) => Math.max(timeoutMs, minimumTimeoutMs),
  };
  const { result } = await renderHookWithApp(useToast, { platform: { accessibilityInfo } });
  await act(async () => result.current({ message: 'Deleted', action: { label: 'Undo', onPress: jest.fn() } }));
}

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

test('hides a toast with an action after 8 s', async () => {
  await showUndoToast();
  await advanceTime(7 * SECOND_MS);
  expect(screen.getByText('Undo')).toBeOnTheScreen();
  await advanceTime(SECOND_MS);
  expect(screen.queryByText('Undo')).toBeNull();
});

test("applies the system's longer timeout", async () => {
  await showUndoToast({ minimumTimeoutMs: 30 * SECOND_MS });
  await advanceTime(29 * SECOND_MS);
  expect(screen.getByText('Undo')).toBeOnTheScreen();
});

test('with a screen reader, keeps a toast with an action until it is dismissed', async () => {
  await showUndoToast({ isScreenReaderEnabled: true });
  await advanceTime(5 * MINUTE_MS);
  fireEvent.press(screen.getByRole('button', { name: 'Dismiss message' }));
  expect(screen.queryByText('Undo')).toBeNull();
});

test('announces the action with the message', async () => {
  await showUndoToast();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Deleted. The Undo button is at the bottom of the screen.',
  );
});
