import { createMessageHandler } from '../createMessageHandler';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('invalidates the alerts once for each version', () => {
  const queryClient = { invalidateQueries: jest.fn() };
  const handleMessage = createMessageHandler(queryClient);
  ['1', '1', '2'].forEach((alertsVersion) => handleMessage({ type: 'alerts', alertsVersion }));
  jest.runAllTimers();
  expect(queryClient.invalidateQueries.mock.calls.map(([filter]) => filter.queryKey)).toEqual([['alerts'], ['alerts']]);
});

test('applies a burst of messages in one task', () => {
  const queryClient = { getQueryData: jest.fn(), setQueryData: jest.fn() };
  const handleMessage = createMessageHandler(queryClient);
  ['a', 'b'].forEach((stopId) => handleMessage({ type: 'departures', stopId, departures: [] }));
  expect(queryClient.setQueryData).not.toHaveBeenCalled();
  jest.advanceTimersToNextTimer();
  expect(queryClient.setQueryData).toHaveBeenCalledTimes(2);
});
