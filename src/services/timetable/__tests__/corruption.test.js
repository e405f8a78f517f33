import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { buildBundle } from '../../../../dev/testing/buildBundle';
import { seedTimetable } from '../../../../dev/testing/seedTimetable';
import { createOpenDatabase } from '../../../../dev/testing/standins/database';
import { queryNextDepartures } from '../departureQueries';
import { createTimetableStore } from '../timetableStore';

const MORNING = Date.parse('2026-12-01T07:00:00+01:00');
const BUNDLE = buildBundle({
  dates: ['2026-12-01'],
  lines: [{ name: 'A', patterns: [{ stops: ['Inria', 'Trianon'], times: ['08:00'] }] }],
});
const API = {
  get: async (url) => ({
    data: url === '/timetable/version' ? { version: BUNDLE.version, networks: [] } : JSON.stringify(BUNDLE),
  }),
};

let directory;

beforeEach(() => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'mimosa-'));
});
afterEach(() => fs.rmSync(directory, { recursive: true }));

/** Installs the bundle in a file, overwrites the first page of `tableName` with garbage, and launches a store. */
async function launchWithCorruptTable(tableName) {
  const { database } = await seedTimetable(createOpenDatabase({ directory }), BUNDLE);
  const [{ page_size: pageSize }] = await database.query('PRAGMA page_size');
  // The schema table is not listed in itself. It is on page 1, with the file's header.
  const [{ rootpage: pageNumber = 1 } = {}] = await database.query('SELECT * FROM sqlite_schema WHERE name = ?1', [
    tableName,
  ]);
  const filePath = path.join(directory, 'timetable.db');
  fs.writeFileSync(filePath, fs.readFileSync(filePath).fill(0xff, (pageNumber - 1) * pageSize, pageNumber * pageSize));

  const store = createTimetableStore(createOpenDatabase({ directory }));
  await store.open();
  return store;
}

const queryDepartures = (store) =>
  queryNextDepartures(store.getState().timetable, 'envibus:Inria', { from: MORNING, limit: 10 });

test.each(['sqlite_schema', 'copies'])('installs again when %s is corrupt at launch', async (tableName) => {
  const store = await launchWithCorruptTable(tableName);
  await store.refresh(API);
  expect(await queryDepartures(store)).toHaveLength(1);
});

test('discards the copy when a query finds corruption, which makes a check due', async () => {
  const store = await launchWithCorruptTable('trips');
  await Promise.allSettled([queryDepartures(store), queryDepartures(store)]);
  expect(store.getState()).toMatchObject({ timetable: null, confirmedAt: null });
});

test('installs the same version again after a query found corruption', async () => {
  const store = await launchWithCorruptTable('trips');
  await expect(queryDepartures(store)).rejects.toMatchObject({ code: 'SQLITE_CORRUPT' });
  await store.refresh(API);
  expect(await queryDepartures(store)).toHaveLength(1);
});
