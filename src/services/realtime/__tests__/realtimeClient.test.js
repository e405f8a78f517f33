import { createSocketStandIn } from '../../../../dev/testing/standins/socket';
import { createRealtimeClient } from '../realtimeClient';

function startClient() {
  const { openSocket, sockets } = createSocketStandIn();
  const onMessage = jest.fn();
  const client = createRealtimeClient({ apiUrl: 'https://api.example/', openSocket, onMessage });
  client.start();
  return { client, sockets, onMessage };
}

/** Drops the latest socket and returns the time until the client opens the next one. */
function measureReconnectDelay(sockets) {
  const droppedAt = Date.now();
  sockets.at(-1).drop();
  jest.advanceTimersToNextTimer();
  return Date.now() - droppedAt;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('connects to the secure socket of an HTTPS API', () => {
  expect(startClient().sockets[0].url).toBe('wss://api.example/realtime');
});

test('subscribes to the union of the topics once the socket opens', () => {
  const { client, sockets } = startClient();
  client.addTopics({ stopIds: ['a', 'b'], lineIds: [] });
  client.addTopics({ stopIds: ['b'], lineIds: ['x'] });
  sockets[0].accept();
  expect(sockets[0].sentMessages).toEqual([{ stopIds: ['a', 'b'], lineIds: ['x'], alerts: true }]);
});

test('unsubscribes from removed topics', () => {
  const { client, sockets } = startClient();
  sockets[0].accept();
  const removeTopics = client.addTopics({ stopIds: ['a'], lineIds: [] });
  removeTopics();
  expect(sockets[0].sentMessages.at(-1).stopIds).toEqual([]);
});

test('subscribes again after a reconnection', () => {
  const { client, sockets } = startClient();
  client.addTopics({ stopIds: ['a'], lineIds: [] });
  measureReconnectDelay(sockets);
  sockets[1].accept();
  expect(sockets[1].sentMessages[0].stopIds).toEqual(['a']);
});

test('doubles the reconnection delay up to a minute', () => {
  const { sockets } = startClient();
  const delays = Array.from({ length: 8 }, () => measureReconnectDelay(sockets));
  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000]);
});

test('resets the reconnection delay after a message', () => {
  const { sockets } = startClient();
  measureReconnectDelay(sockets);
  sockets[1].push({ type: 'alerts', alertsVersion: '1' });
  expect(measureReconnectDelay(sockets)).toBe(1000);
});

test('does not reconnect after stop', () => {
  const { client, sockets } = startClient();
  client.stop();
  jest.runAllTimers();
  expect(sockets.map((socket) => socket.isClosed)).toEqual([true]);
});

test('drops a malformed frame', () => {
  const { sockets, onMessage } = startClient();
  sockets[0].onmessage({ data: '<html>' });
  expect(onMessage).not.toHaveBeenCalled();
});
