import { ALERTS_QUERY_KEY } from '../alerts/alertService';
import { getNow } from '../clock';
import { storeDepartures, storeVehicles } from '../departures/liveQueries';

/** One poll of a feed sends a message for each subscribed stop. Applying them together costs one render, not 50. */
const BATCH_DELAY_MS = 50;

/** Returns the function that applies a `RealtimeMessage` to the query cache. */
export function createMessageHandler(queryClient) {
  let alertsVersion = null;
  const pendingMessages = [];

  function applyMessage({ message, arrivedAt }) {
    if (message.type === 'departures') {
      storeDepartures(queryClient, message.stopId, message.departures ?? [], arrivedAt);
    } else if (message.type === 'vehicles') {
      storeVehicles(queryClient, message.lineId, message.vehicles ?? []);
    } else if (message.type === 'alerts' && message.alertsVersion !== alertsVersion) {
      // The first version of a launch arrives together with the first request for alerts, which may finish.
      queryClient.invalidateQueries({ queryKey: ALERTS_QUERY_KEY }, { cancelRefetch: alertsVersion !== null });
      alertsVersion = message.alertsVersion;
    }
  }

  return (message) => {
    pendingMessages.push({ message, arrivedAt: getNow() });
    if (pendingMessages.length === 1) setTimeout(() => pendingMessages.splice(0).forEach(applyMessage), BATCH_DELAY_MS);
  };
}
