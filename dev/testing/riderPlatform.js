import { startFakeApi } from '../fake-api';
import { buildBundle } from './buildBundle';
import { toStorageItems } from './riderData';
import { seedTimetable } from './seedTimetable';
import { createOpenDatabase } from './standins/database';
import { createStorage } from './standins/storage';

const TIMES = ['06:00', '12:00', '18:00'];
const DEFAULT_LINES = [
  { name: 'A', patterns: [{ stops: ['Inria', 'Templiers', 'Tulipes', 'Antibes'], times: TIMES }] },
  { name: '1', networkId: 'palmbus', patterns: [{ stops: ['Croisette', 'Ranguin'], times: TIMES }] },
];

/**
 * Runs the fake API for the calling test file, and returns an object with its `fakeApi` and `createPlatform`.
 * `createPlatform({records, alerts, bundle, ...overrides})` gives the platform overrides of a phone that has a
 * timetable and the rider's `records`.
 */
export function setUpRiderPlatform() {
  const context = {
    setAlerts: (alerts) => context.fakeApi.setResponse('GET /alerts', { body: { alerts } }),
    listRequests: (path) => context.fakeApi.requests.filter((request) => request.path === path),

    async createPlatform({
      records = {},
      alerts = [],
      bundle = buildBundle({ lines: DEFAULT_LINES }),
      ...overrides
    } = {}) {
      const openDatabase = createOpenDatabase();
      await seedTimetable(openDatabase, bundle);
      context.setAlerts(alerts);
      context.fakeApi.setResponse('GET /timetable/version', { body: { version: bundle.version, networks: [] } });
      context.fakeApi.setResponse('GET /departures', { status: 404 });
      return {
        apiUrl: context.fakeApi.url,
        openDatabase,
        storage: createStorage(toStorageItems(records)),
        ...overrides,
      };
    },
  };

  beforeAll(async () => {
    context.fakeApi = await startFakeApi();
  });
  beforeEach(() => context.fakeApi.reset());
  afterAll(() => context.fakeApi.close());
  return context;
}
