import { storeDepartures, storeVehicles } from '../departures/liveQueries';

/** Returns the function that applies a `RealtimeMessage` to the query cache. */
export function createMessageHandler(queryClient) {
  let alertsVersion = null;
  return (message) => {
    if (message.type === 'departures') {
      storeDepartures(queryClient, message.stopId, message.departures ?? []);
    } else if (message.type === 'vehicles') {
      storeVehicles(queryClient, message.lineId, message.vehicles ?? []);
    } else if (message.type === 'alerts' && message.alertsVersion !== alertsVersion) {
      // The first version of a launch arrives together with the first request for alerts, which may finish.
      queryClient.invalidateQueries({ queryKey: ['alerts'] }, { cancelRefetch: alertsVersion !== null });
      alertsVersion = message.alertsVersion;
    }
  };
}
