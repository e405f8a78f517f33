/** @jest-environment node */
import axios from 'axios';
import { transit_realtime as gtfsRealtime } from 'gtfs-realtime-bindings';

import { startFeeds } from '..';

const NETWORK_IDS = ['envibus', 'palmbus', 'sillages', 'ter'];
const MORNING = '2026-12-01T08:00:00+01:00';
const NIGHT = '2026-12-06T03:10:00+01:00';

let feeds;

afterEach(() => feeds.close());

function request(path, options) {
  return axios.get(`${feeds.url}/${path}`, { adapter: 'http', validateStatus: null, ...options });
}

async function fetchEntities(networkId, feedName) {
  const { data } = await request(`${networkId}/${feedName}.pb`, { responseType: 'arraybuffer' });
  const { FeedMessage } = gtfsRealtime;
  return FeedMessage.toObject(FeedMessage.decode(data), { enums: String, longs: Number, arrays: true }).entity;
}

async function fetchRegionEntities(feedName) {
  return (await Promise.all(NETWORK_IDS.map((networkId) => fetchEntities(networkId, feedName)))).flat();
}

describe.each([MORNING, NIGHT])('the demo scenario at %s', (startTime) => {
  beforeEach(async () => {
    feeds = await startFeeds({ startTime });
  });

  test('has a delay, a cancellation and a skipped stop', async () => {
    const updates = (await fetchRegionEntities('trip-updates')).map(({ tripUpdate }) => tripUpdate);
    const calls = updates.flatMap(({ stopTimeUpdate }) => stopTimeUpdate);

    expect(calls.some(({ departure }) => departure?.delay >= 60)).toBe(true);
    expect(updates.map(({ trip }) => trip.scheduleRelationship)).toContain('CANCELED');
    expect(calls.map(({ scheduleRelationship }) => scheduleRelationship)).toContain('SKIPPED');
  });

  test('has an active and an upcoming alert of each severity', async () => {
    const kinds = (await fetchRegionEntities('alerts')).map(({ alert }) => {
      const state = alert.activePeriod[0].start * 1000 > feeds.getNow() ? 'upcoming' : 'active';
      return `${state} ${alert.severityLevel}`;
    });

    expect(new Set(kinds).size).toBe(6);
  });

  test('moves its vehicles', async () => {
    const [before] = await fetchEntities('envibus', 'vehicle-positions');
    feeds.setTime(feeds.getNow() + 20_000);
    const after = (await fetchEntities('envibus', 'vehicle-positions')).find(({ id }) => id === before.id);

    expect(after.vehicle.position).not.toEqual(before.vehicle.position);
  });
});

describe('without the demo scenario', () => {
  beforeEach(async () => {
    feeds = await startFeeds({ startTime: MORNING, hasDemoScenario: false });
  });

  test('publishes no trip update', async () => {
    expect(await fetchRegionEntities('trip-updates')).toEqual([]);
  });

  test('publishes a delay for the current service date only', async () => {
    feeds.delayTrip('palmbus:A-0-0806', 240);

    const entities = await fetchEntities('palmbus', 'trip-updates');

    expect(entities.map(({ tripUpdate }) => tripUpdate.trip)).toMatchObject([
      { tripId: 'A-0-0806', startDate: '20261201' },
    ]);
    expect(entities[0].tripUpdate.stopTimeUpdate[0].departure.time * 1000).toBe(
      Date.parse('2026-12-01T08:10:00+01:00'),
    );
  });

  test('refuses to change an unknown trip', () => {
    expect(() => feeds.cancelTrip('palmbus:A-0-0807')).toThrow('no trip "palmbus:A-0-0807"');
  });

  test('publishes an added alert on its line', async () => {
    feeds.addAlert({ networkId: 'ter', lineIds: ['ter:C4'], severity: 'severe', header: { fr: 'Grève' } });

    expect(await fetchEntities('ter', 'alerts')).toMatchObject([
      { alert: { informedEntity: [{ routeId: 'C4' }], severityLevel: 'SEVERE' } },
    ]);
  });

  test('answers 503 for live feeds, but not for timetables, while unreachable', async () => {
    feeds.setReachable(false);

    const responses = await Promise.all(
      ['ter/alerts.pb', 'gbfs/gbfs.json', 'ter/gtfs.zip'].map((path) => request(path)),
    );

    expect(responses.map(({ status }) => status)).toEqual([503, 503, 200]);
  });

  test('links gbfs.json to stations with docks and to parking zones', async () => {
    const { data: index } = await request('gbfs/gbfs.json');
    const { url } = index.data.fr.feeds.find(({ name }) => name === 'station_information');
    const { data: information } = await request(url.replace(`${feeds.url}/`, ''));

    expect(new Set(information.data.stations.map((station) => station.is_virtual_station))).toEqual(
      new Set([true, false]),
    );
  });
});
