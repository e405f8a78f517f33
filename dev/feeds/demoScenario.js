/** The disruptions that the sample region shows by default. They depend on the trip and the date, never on chance. */
const { getServiceDate, getServiceDayStartMs } = require('./calendar');

const HOUR_MS = 60 * 60 * 1000;
const TRACKING_HORIZON_MS = 1.5 * HOUR_MS;

/** Successive trips of a line cycle through these delays. A trip with `null` sends no update. */
const DELAY_CYCLE_SEC = [0, 120, 0, null, 30, 240, 0, 60, null];
const LINES_WITH_CANCELLATIONS = ['palmbus:2', 'palmbus:N1'];
const CANCELLATION_INTERVAL = 3;
const CLOSED_STOP_ID = 'envibus:super-antibes';

/** `startHour` and `endHour` count from the start of the current day. */
const ALERTS = [
  {
    id: 'closed-stop',
    networkId: 'envibus',
    lineIds: ['envibus:B', 'envibus:6', 'envibus:N'],
    stopIds: [CLOSED_STOP_ID],
    severity: 'warning',
    startHour: -41,
    endHour: 90,
    header: { fr: 'Arrêt Super Antibes non desservi', en: 'Super Antibes stop closed' },
    description: {
      fr: '<p>Des travaux de voirie empêchent la desserte de cet arrêt dans les deux sens.</p><p>Reportez-vous à l’arrêt Saint-Claude ou Route de Grasse.</p>',
      en: '<p>Roadworks have closed this stop in both directions.</p><p>Please use Saint-Claude or Route de Grasse instead.</p>',
    },
  },
  {
    id: 'cancelled-trips',
    networkId: 'palmbus',
    lineIds: LINES_WITH_CANCELLATIONS,
    severity: 'severe',
    startHour: -19,
    endHour: 45,
    header: { fr: 'Lignes 2 et N1 : un bus sur trois supprimé', en: 'Lines 2 and N1: one bus in three cancelled' },
    description: {
      fr: 'Plusieurs véhicules sont immobilisés au dépôt. Vérifiez votre départ avant de vous rendre à l’arrêt.',
      en: 'Several vehicles are out of service. Check your departure before you leave for the stop.',
    },
  },
  {
    id: 'town-centre-works',
    networkId: 'sillages',
    lineIds: ['sillages:A'],
    severity: 'warning',
    startHour: -65,
    endHour: 138,
    header: { fr: 'Travaux boulevard du Jeu de Ballon', en: 'Roadworks on Boulevard du Jeu de Ballon' },
    description: {
      fr: 'La circulation est alternée dans le centre de Grasse. Prévoyez jusqu’à 5 minutes de plus aux heures de pointe.',
      en: 'Traffic is down to one lane in the centre of Grasse. Allow up to 5 extra minutes at peak times.',
    },
  },
  {
    id: 'ticket-office',
    networkId: 'ter',
    stopIds: ['ter:biot'],
    severity: 'info',
    startHour: -112,
    header: { fr: 'Guichet fermé en gare de Biot', en: 'Ticket office closed at Biot station' },
    description: {
      fr: 'Les distributeurs de billets restent disponibles sur le quai 1.',
      en: 'The ticket machines on platform 1 remain available.',
    },
  },
  {
    id: 'track-works',
    networkId: 'ter',
    lineIds: ['ter:C4'],
    severity: 'severe',
    startHour: 94,
    endHour: 125,
    header: { fr: 'Aucun train entre Grasse et Cannes', en: 'No trains between Grasse and Cannes' },
    description: {
      fr: 'La ligne ferme pour le renouvellement des voies. Des cars de remplacement desservent toutes les gares.',
      en: 'The line closes for track renewal. Replacement coaches call at every station.',
    },
  },
  {
    id: 'croisette-event',
    networkId: 'palmbus',
    lineIds: ['palmbus:8'],
    severity: 'warning',
    startHour: 56,
    endHour: 68,
    header: { fr: 'Ligne 8 déviée : course sur la Croisette', en: 'Line 8 diverted for a race on the Croisette' },
    description: {
      fr: 'Les bus passeront par la rue d’Antibes entre le Palais des Festivals et le Port Canto.',
      en: 'Buses will use Rue d’Antibes between Palais des Festivals and Port Canto.',
    },
  },
  {
    id: 'free-travel-day',
    networkId: 'envibus',
    severity: 'info',
    startHour: 149,
    endHour: 167,
    header: { fr: 'Journée gratuite sur tout le réseau', en: 'A day of free travel on the whole network' },
    description: {
      fr: 'Montez sans titre de transport sur toutes les lignes.',
      en: 'No ticket is needed on any line.',
    },
  },
];

/** Returns `{delaySec, isCancelled, skippedStopIds}` for a dated trip, or null when it sends no update. */
function getDemoTripState(networkId, trip, nowMs) {
  const { line, direction } = trip.pattern;
  if (line.needsBooking || trip.startMs > nowMs + TRACKING_HORIZON_MS) return null;
  if (LINES_WITH_CANCELLATIONS.includes(`${networkId}:${line.id}`) && trip.runNumber % CANCELLATION_INTERVAL === 0) {
    return { isCancelled: true };
  }
  const delaySec = DELAY_CYCLE_SEC[(trip.runNumber + direction) % DELAY_CYCLE_SEC.length];
  if (trip.pattern.calls.some(({ stop }) => `${networkId}:${stop.id}` === CLOSED_STOP_ID)) {
    return { delaySec: delaySec ?? 0, skippedStopIds: [CLOSED_STOP_ID] };
  }
  return delaySec === null ? null : { delaySec };
}

function listDemoAlerts(nowMs) {
  const dayStartMs = getServiceDayStartMs(getServiceDate(nowMs));
  const getTime = (hour) => new Date(dayStartMs + hour * HOUR_MS);
  return ALERTS.map(({ startHour, endHour, ...alert }) => ({
    ...alert,
    start: getTime(startHour),
    end: endHour && getTime(endHour),
  }));
}

module.exports = { getDemoTripState, listDemoAlerts };
