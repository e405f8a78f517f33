import { MINUTE_MS, SECOND_MS } from '../../config/constants';

const MIN_RECONNECT_DELAY_MS = SECOND_MS;
const MAX_RECONNECT_DELAY_MS = MINUTE_MS;

// The limits of RealtimeSubscription.
const MAX_STOP_COUNT = 50;
const MAX_LINE_COUNT = 10;

/** Exponential backoff with jitter, so that phones do not reconnect together after a server restart. */
function getReconnectDelayMs(failureCount) {
  const ceilingMs = Math.min(MAX_RECONNECT_DELAY_MS, MIN_RECONNECT_DELAY_MS * 2 ** failureCount);
  return (ceilingMs * (1 + Math.random())) / 2;
}

function parseMessage(text) {
  try {
    return JSON.parse(text);
  } catch {
    // Polling delivers the same data, so a malformed frame is dropped.
    return null;
  }
}

/**
 * Creates the client of `GET /realtime`. Between `start` and `stop` it keeps one socket open, subscribed to alerts
 * and to the union of the topics that were added.
 *
 * @param {object} options
 * @param {(message: import('../api').components['schemas']['RealtimeMessage']) => void} options.onMessage
 */
export function createRealtimeClient({ apiUrl, openSocket, onMessage }) {
  const url = `${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/realtime`;
  const topicSets = new Set();
  let socket = null;
  let isOpen = false;
  let failureCount = 0;
  let reconnectTimer = null;

  function sendSubscription() {
    if (!isOpen) return;
    const collectIds = (field, limit) =>
      [...new Set([...topicSets].flatMap((topics) => topics[field]))].slice(0, limit);
    const stopIds = collectIds('stopIds', MAX_STOP_COUNT);
    const lineIds = collectIds('lineIds', MAX_LINE_COUNT);
    socket.send(JSON.stringify({ stopIds, lineIds, alerts: true }));
  }

  function start() {
    socket = openSocket(url);
    socket.onopen = () => {
      isOpen = true;
      sendSubscription();
    };
    socket.onmessage = (event) => {
      const message = parseMessage(event.data);
      if (!message) return;
      failureCount = 0;
      onMessage(message);
    };
    socket.onclose = () => {
      isOpen = false;
      reconnectTimer = setTimeout(start, getReconnectDelayMs(failureCount));
      failureCount += 1;
    };
  }

  function stop() {
    clearTimeout(reconnectTimer);
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
    isOpen = false;
    failureCount = 0;
  }

  /** Subscribes to `topics`, which is `{stopIds, lineIds}`, and returns the function that unsubscribes. */
  function addTopics(topics) {
    topicSets.add(topics);
    sendSubscription();
    return () => {
      topicSets.delete(topics);
      sendSubscription();
    };
  }

  return { start, stop, addTopics };
}
