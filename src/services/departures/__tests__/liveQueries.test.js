import { MINUTE_MS, SECOND_MS } from '../../../config/constants';
import { createQueryClient } from '../../queryClient';
import { createMessageHandler } from '../../realtime/createMessageHandler';
import { getDeparturePollingQuery, getDepartureResponseQuery, storeDepartures } from '../liveQueries';

const NOW = Date.parse('2026-12-01T08:00:00+01:00');
const STOP_ID = 'envibus:Inria';

const queryClient = createQueryClient();

const createDeparture = (status) => ({ parentStopId: STOP_ID, scheduledTime: '2026-12-01T08:10:00+01:00', status });
const getStoredResponse = () => queryClient.getQueryData(getDepartureResponseQuery(STOP_ID).queryKey);

/** Polls the stop, and runs `whilePending` between the request and a response that lists a scheduled departure. */
function pollStop(whilePending = () => {}) {
  async function get() {
    whilePending();
    return { data: { departures: [createDeparture('scheduled')] } };
  }
  return queryClient.fetchQuery(getDeparturePollingQuery({ get }, [STOP_ID]));
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));

afterEach(() => {
  queryClient.clear();
  jest.useRealTimers();
});

test('a slow poll does not replace a cancellation that the socket delivered meanwhile', async () => {
  const handleMessage = createMessageHandler(queryClient);
  await pollStop(() => {
    jest.advanceTimersByTime(SECOND_MS);
    handleMessage({ type: 'departures', stopId: STOP_ID, departures: [createDeparture('cancelled')] });
    jest.advanceTimersByTime(SECOND_MS);
  });
  expect(getStoredResponse().departures).toMatchObject([{ status: 'cancelled' }]);
});

test('a response that is read after a suspension has the time of its request', async () => {
  await pollStop(() => jest.setSystemTime(NOW + 30 * MINUTE_MS));
  expect(getStoredResponse().fetchedAt).toBe(NOW);
});

test('a socket message that is applied after a suspension has the time of its arrival', () => {
  createMessageHandler(queryClient)({ type: 'departures', stopId: STOP_ID, departures: [] });
  jest.setSystemTime(NOW + 30 * MINUTE_MS);
  jest.advanceTimersByTime(SECOND_MS);
  expect(getStoredResponse().fetchedAt).toBe(NOW);
});

test('a poll replaces a response that a fast clock dated in the future', async () => {
  storeDepartures(queryClient, STOP_ID, [], NOW + 4 * MINUTE_MS);
  await pollStop();
  expect(getStoredResponse().departures).toHaveLength(1);
});
