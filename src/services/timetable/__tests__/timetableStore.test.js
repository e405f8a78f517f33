import fs from 'node:fs';
import path from 'node:path';

import { AxiosError } from 'axios';

import { buildBundle } from '../../../../dev/testing/buildBundle';
import { seedTimetable } from '../../../../dev/testing/seedTimetable';
import { createOpenDatabase } from '../../../../dev/testing/standins/database';
import { getRegionClock, getRegionTimeZone, setRegionTimeZone } from '../../../utils/regionTime';
import { queryNextDepartures } from '../departureQueries';
import { createTimetableStore } from '../timetableStore';

const MORNING = Date.parse('2026-12-01T07:00:00+01:00');
const OLD_CONFIRMATION_TIME = Date.parse('2026-11-30T07:00:00+01:00');

function createBundle(version, times) {
  const lines = [{ name: 'A', patterns: [{ stops: ['Inria', 'Trianon'], times }] }];
  return buildBundle({ version, dates: ['2026-12-01'], lines });
}
const OLD_BUNDLE = createBundle('old', ['08:00']);
const NEW_BUNDLE = createBundle('new', ['09:00']);

function createApi(bundle, getBundleBody = () => JSON.stringify(bundle)) {
  const version = { version: bundle.version, networks: [{ id: 'envibus', importedAt: '2026-12-01T03:30:00+01:00' }] };
  return { get: jest.fn(async (url) => ({ data: url === '/timetable/version' ? version : await getBundleBody() })) };
}

async function launchStore(openDatabase) {
  const store = createTimetableStore(openDatabase);
  await store.open();
  return store;
}

async function launchWithOldCopy() {
  const openDatabase = createOpenDatabase();
  const { database } = await seedTimetable(openDatabase, OLD_BUNDLE, OLD_CONFIRMATION_TIME);
  return { openDatabase, database, store: await launchStore(openDatabase) };
}

async function listTripIds(timetable) {
  const departures = await queryNextDepartures(timetable, 'envibus:Inria', { from: MORNING, limit: 10 });
  return departures.map((departure) => departure.tripId);
}

async function expectOldCopyAfterRestart(openDatabase) {
  const { timetable, confirmedAt } = (await launchStore(openDatabase)).getState();
  expect(await listTripIds(timetable)).toEqual(['envibus:A@08:00']);
  expect(confirmedAt).toBe(OLD_CONFIRMATION_TIME);
}

/** Returns an `openDatabase` whose write number `writeLimit` + 1 never ends, as when the process is killed. */
function killAfterWrites(openDatabase, writeLimit, onKill) {
  let writeCount = 0;
  const guardWrite =
    (write) =>
    (...args) => {
      if (writeCount++ < writeLimit) return write(...args);
      onKill();
      return new Promise(() => {});
    };
  return async (name) => {
    const database = await openDatabase(name);
    return { ...database, execute: guardWrite(database.execute) };
  };
}

test('reports each phase of the first install', async () => {
  const store = await launchStore(createOpenDatabase());
  const phases = new Set();
  store.subscribe(() => phases.add(store.getState().phase));
  await store.refresh(createApi(NEW_BUNDLE));
  expect([...phases]).toEqual(['checking', 'downloading', 'installing', 'idle']);
});

test('replaces the copy when the version differs, and opens it after a restart', async () => {
  const { openDatabase, store } = await launchWithOldCopy();
  await store.refresh(createApi(NEW_BUNDLE));
  expect(await listTripIds(store.getState().timetable)).toEqual(['envibus:A@09:00']);
  expect((await launchStore(openDatabase)).getState().timetable.version).toBe('new');
});

test('stores only the confirmation when the version is unchanged', async () => {
  const { openDatabase, store } = await launchWithOldCopy();
  const api = createApi(OLD_BUNDLE);
  await store.refresh(api);
  const { confirmedAt, networkFreshness } = (await launchStore(openDatabase)).getState();
  expect(api.get.mock.calls).toEqual([['/timetable/version']]);
  expect(confirmedAt).not.toBe(OLD_CONFIRMATION_TIME);
  expect(networkFreshness[0].importedAt).toBe('2026-12-01T03:30:00+01:00');
});

test('shares one download between concurrent refreshes', async () => {
  const { store } = await launchWithOldCopy();
  const api = createApi(NEW_BUNDLE);
  await Promise.all([store.refresh(api), store.refresh(api)]);
  expect(api.get).toHaveBeenCalledTimes(2);
});

test('answers a query on the replaced copy after the swap', async () => {
  const { store } = await launchWithOldCopy();
  const oldTimetable = store.getState().timetable;
  await store.refresh(createApi(NEW_BUNDLE));
  expect(await listTripIds(oldTimetable)).toEqual(['envibus:A@08:00']);
});

test('holds at most two copies', async () => {
  const { database, store } = await launchWithOldCopy();
  for (const version of ['2', '3', '4']) await store.refresh(createApi(createBundle(version, ['10:00'])));
  expect(await database.query('SELECT count(*) AS tripCount FROM trips')).toEqual([{ tripCount: 2 }]);
});

test.each([
  ['a failed download', 'network', () => Promise.reject(new AxiosError('Network Error'))],
  ['a truncated bundle', 'install', () => JSON.stringify(NEW_BUNDLE).slice(0, -40)],
  ['an HTML page', 'install', () => '<html>Sign in to the Wi-Fi</html>'],
  ['JSON that is no bundle', 'install', () => '{"version":"new"}'],
  ['a pattern with an unknown stop', 'install', () => JSON.stringify({ ...NEW_BUNDLE, stops: [] })],
])('keeps the old copy after %s', async (_, failure, getBundleBody) => {
  const { openDatabase, store } = await launchWithOldCopy();
  await store.refresh(createApi(NEW_BUNDLE, getBundleBody));
  expect(store.getState()).toMatchObject({ failure, timetable: { version: 'old' } });
  await expectOldCopyAfterRestart(openDatabase);
});

test('keeps the old copy when storage is full, and installs once space is freed', async () => {
  const { openDatabase, database, store } = await launchWithOldCopy();
  const times = Array.from({ length: 1200 }, (_, minute) => `${Math.floor(minute / 60)}:${minute % 60}`);
  const api = createApi(createBundle('large', times));
  const [{ page_count: pageCount }] = await database.query('PRAGMA page_count');

  await database.query(`PRAGMA max_page_count = ${pageCount + 1}`);
  await store.refresh(api);
  expect(store.getState().failure).toBe('storageFull');
  await expectOldCopyAfterRestart(openDatabase);

  await database.query('PRAGMA max_page_count = 10000');
  await store.refresh(api);
  expect(store.getState()).toMatchObject({ failure: null, timetable: { version: 'large' } });
});

test.each([0, 1, 2, 3, 4, 5, 6, 7])(
  'recovers when the app is killed after write %i of an install',
  async (writeLimit) => {
    const { openDatabase } = await launchWithOldCopy();
    await new Promise((resolve) => {
      createTimetableStore(killAfterWrites(openDatabase, writeLimit, resolve)).refresh(createApi(NEW_BUNDLE));
    });
    await expectOldCopyAfterRestart(openDatabase);

    const store = await launchStore(openDatabase);
    await store.refresh(createApi(NEW_BUNDLE));
    expect(await listTripIds(store.getState().timetable)).toEqual(['envibus:A@09:00']);
  },
);

test('reinstalls a copy that cannot be read', async () => {
  const { openDatabase, database } = await launchWithOldCopy();
  await database.execute("UPDATE copies SET catalog = '{'");
  const store = await launchStore(openDatabase);
  await store.refresh(createApi(OLD_BUNDLE));
  expect(await listTripIds(store.getState().timetable)).toEqual(['envibus:A@08:00']);
});

test('opens the database on the next refresh after it failed to open', async () => {
  const openDatabase = jest.fn(createOpenDatabase()).mockRejectedValueOnce(new Error('database or disk is full'));
  const store = await launchStore(openDatabase);
  expect(store.getState().failure).toBe('storageFull');
  await store.refresh(createApi(NEW_BUNDLE));
  expect(store.getState().timetable.version).toBe('new');
});

describe('with a region file in another time zone', () => {
  const initialTimeZone = getRegionTimeZone();
  const bundle = { ...NEW_BUNDLE, region: { ...NEW_BUNDLE.region, timezone: 'Indian/Reunion' } };

  afterEach(() => setRegionTimeZone(initialTimeZone));

  test('applies the time zone of a new bundle', async () => {
    const { store } = await launchWithOldCopy();
    expect(getRegionClock(MORNING).hour).toBe(7);
    await store.refresh(createApi(bundle));
    expect(getRegionClock(MORNING).hour).toBe(10);
  });

  test('applies the time zone of the stored copy at launch', async () => {
    const openDatabase = createOpenDatabase();
    await seedTimetable(openDatabase, bundle);
    await launchStore(openDatabase);
    expect(getRegionClock(MORNING).hour).toBe(10);
  });
});

test('opens a database that schema version 1 wrote', async () => {
  const openDatabase = createOpenDatabase();
  const database = await openDatabase('timetable.db');
  await database.executeScript(fs.readFileSync(path.join(__dirname, 'schemaVersion1.sql'), 'utf8'));
  await expectOldCopyAfterRestart(openDatabase);
});
