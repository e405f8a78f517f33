const { getDemoTripState, listDemoAlerts } = require('./demoScenario');
const { getNetwork } = require('./timetable');

/** What the realtime feeds report: the demo scenario, if enabled, under the changes that a test makes. Ids are API ids. */
class RealtimeState {
  #hasDemoScenario;
  #tripStates = new Map();
  #alerts = [];

  constructor({ hasDemoScenario }) {
    this.#hasDemoScenario = hasDemoScenario;
  }

  delayTrip(tripId, delaySec) {
    this.#updateTrip(tripId, { delaySec });
  }

  cancelTrip(tripId) {
    this.#updateTrip(tripId, { isCancelled: true });
  }

  /**
   * @param {object} alert `{networkId, lineIds?, stopIds?, severity, header, description?, start?, end?}`, where
   *   `header` and `description` map a language to its text.
   * @returns {string} The id that the API gives the alert.
   */
  addAlert(alert) {
    const id = `alert-${this.#alerts.length + 1}`;
    this.#alerts.push({ ...alert, id });
    return `${alert.networkId}:${id}`;
  }

  /** Returns `{delaySec, isCancelled, skippedStopIds}` for a dated trip, or null when it sends no update. */
  getTripState(networkId, trip, nowMs) {
    const state =
      this.#tripStates.get(`${networkId}:${trip.id}`) ??
      (this.#hasDemoScenario ? getDemoTripState(networkId, trip, nowMs) : null);
    return state && { delaySec: 0, isCancelled: false, skippedStopIds: [], ...state };
  }

  listAlerts(networkId, nowMs) {
    const demoAlerts = this.#hasDemoScenario ? listDemoAlerts(nowMs) : [];
    return [...demoAlerts, ...this.#alerts].filter((alert) => alert.networkId === networkId);
  }

  #updateTrip(tripId, change) {
    const [networkId, gtfsId] = tripId.split(':');
    if (!getNetwork(networkId).trips.some(({ id }) => id === gtfsId)) {
      throw new Error(`The sample region has no trip "${tripId}"`);
    }
    this.#tripStates.set(tripId, { ...this.#tripStates.get(tripId), ...change });
  }
}

module.exports = { RealtimeState };
