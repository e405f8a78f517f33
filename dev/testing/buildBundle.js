import polyline from '@mapbox/polyline';

import { HOUR_MS, SECOND_MS } from '../../src/config/constants';
import { getNow } from '../../src/services/clock';
import { addDays, getRegionDate, getRegionTime } from '../../src/utils/regionTime';

const NETWORKS = {
  envibus: { name: 'Envibus', area: 'Antibes, Sophia Antipolis' },
  palmbus: { name: 'Palm Bus', area: 'Cannes' },
  ter: { name: 'TER', area: 'Côte d’Azur' },
};
const BOOKING_RULE = { message: 'Book by 16:00 the day before.', phoneNumber: '04 00 00 00 00', url: '' };
const SECONDS_BETWEEN_STOPS = 300;

function parseClockTime(text) {
  const [hours, minutes] = text.split(':').map(Number);
  return hours * 3600 + minutes * 60;
}

function listDefaultDates() {
  const today = getRegionDate(getNow());
  return Array.from({ length: 15 }, (_, index) => addDays(today, index - 1));
}

/**
 * Builds a `TimetableBundle` from a short description. Trips take 5 minutes between stops.
 *
 * Ids: line `envibus:A`, parent stop `envibus:Inria`, platform `envibus:Inria:1`, trip `envibus:A@08:00` (with `/N`
 * appended for pattern N > 0). Stops lie about 110 m apart, northwards from 43.6, 7.05, in order of first use.
 *
 * @param {object} description
 * @param {{name: string, networkId?: string, mode?: string, patterns: {stops: string[], times: string[],
 *   direction?: number, dates?: string[], needsBooking?: boolean}[]}[]} description.lines
 * @param {string[]} [description.dates] The validity; by default from yesterday, for 15 days.
 * @param {Record<string, object>} [description.stops] Fields to override, by stop name.
 */
export function buildBundle({ lines, dates = listDefaultDates(), stops: stopOverrides = {}, version = 'v1' }) {
  const bundle = {
    version,
    region: { timezone: 'Europe/Paris', boundingBox: [6.6, 43.4, 7.45, 43.95], isSample: false, dataSources: [] },
    networks: [...new Set(lines.map((line) => line.networkId ?? 'envibus'))].map((id) => ({
      id,
      ...NETWORKS[id],
      colour: '#0277BD',
      validFrom: dates[0],
      validUntil: dates.at(-1),
      hasRealtime: true,
      ticketing: {},
    })),
    stops: [],
    lines: [],
    shapes: [],
    bookingRules: [BOOKING_RULE],
    serviceDays: dates.map((date) => ({ date, startsAt: (getRegionTime(date, 12) - 12 * HOUR_MS) / SECOND_MS })),
    services: [],
    patterns: [],
  };

  function getPlatformIndex(networkId, name) {
    const parentId = `${networkId}:${name}`;
    const index = bundle.stops.findIndex((stop) => stop.parentId === parentId);
    if (index !== -1) return index;
    const lat = 43.6 + bundle.stops.length * 0.0005;
    const fields = { networkId, code: '', name, lat, lon: 7.05, wheelchair: 'unknown', ...stopOverrides[name] };
    return (
      bundle.stops.push({ ...fields, id: parentId, parentId: null }, { ...fields, id: `${parentId}:1`, parentId }) - 1
    );
  }

  lines.forEach(({ name, networkId = 'envibus', mode = 'bus', patterns }, lineIndex) => {
    const id = `${networkId}:${name}`;
    bundle.lines.push({ id, networkId, shortName: name, longName: '', mode, colour: '#0277BD', textColour: '#FFFFFF' });
    patterns.forEach(({ stops, times, direction = 0, dates: serviceDates = dates, needsBooking }, patternIndex) => {
      const stopIndexes = stops.map((stopName) => getPlatformIndex(networkId, stopName));
      const points = stopIndexes.map((index) => [bundle.stops[index].lat, bundle.stops[index].lon]);
      const serviceIndex = bundle.services.push(serviceDates.map((date) => dates.indexOf(date))) - 1;
      bundle.patterns.push({
        id: `${id}/${patternIndex}`,
        lineIndex,
        mode,
        direction,
        headsign: stops.at(-1),
        callHeadsigns: [],
        stopIndexes,
        noBoardingCalls: [stops.length - 1],
        noAlightingCalls: [0],
        bookingCalls: needsBooking ? stops.map((_, callIndex) => ({ callIndex, bookingRuleIndex: 0 })) : [],
        shapeIndex: bundle.shapes.push(polyline.encode(points)) - 1,
        profiles: [{ departures: stops.map((_, callIndex) => callIndex * SECONDS_BETWEEN_STOPS) }],
        trips: {
          ids: times.map((time) => `${id}@${time}${patternIndex > 0 ? `/${patternIndex}` : ''}`),
          startTimes: times.map(parseClockTime),
          profileIndexes: times.map(() => 0),
          serviceIndexes: times.map(() => serviceIndex),
        },
      });
    });
  });
  return bundle;
}
