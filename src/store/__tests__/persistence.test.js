import { randomUUID } from 'node:crypto';

import { createStopFavorite, toStorageItems } from '../../../dev/testing/riderData';
import { createStorage } from '../../../dev/testing/standins/storage';
import { seenAlertsRecord } from '../../services/alerts/seenAlerts';
import { createAppStore } from '../createAppStore';
import { insertFavorite, selectFavorites } from '../favoritesSlice';
import { selectInstallId } from '../installSlice';
import { selectStorageProblem } from '../persistence/persistenceSlice';
import { readRecord } from '../persistence/records';
import { DEFAULT_PREFERENCES, preferencesChanged, selectPreferences } from '../preferencesSlice';
import { erasePersonalState, synchronizeStoredState } from '../storedState';
// Never edit this fixture: it is what the first release wrote. Add one for each new version.
import VERSION_1_RECORDS from './fixtures/storageVersion1.json';

const INRIA = createStopFavorite('envibus:Inria', 'Inria');
const TEMPLIERS = createStopFavorite('envibus:Templiers', 'Templiers');

function createVersion1Storage(overrides) {
  const entries = Object.entries(VERSION_1_RECORDS).map(([key, record]) => [key, JSON.stringify(record)]);
  return createStorage({ ...Object.fromEntries(entries), ...overrides });
}

async function startStore(storage) {
  const store = createAppStore({ storage, createUuid: randomUUID });
  await store.dispatch(synchronizeStoredState());
  return store;
}

/** Waits for the writes that earlier actions have queued. */
const waitForWrites = () => new Promise(setImmediate);

async function listBackups(storage) {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith('mimosa/unreadable/'));
  return Promise.all(keys.map(storage.getItem));
}

/** Makes `method` reject for keys that start with `keyPrefix`, until the returned spy is restored. */
function failStorage(storage, method, keyPrefix) {
  const originalMethod = storage[method];
  return jest
    .spyOn(storage, method)
    .mockImplementation((key, value) =>
      key.startsWith(keyPrefix) ? Promise.reject(new Error('SQLITE_FULL')) : originalMethod(key, value),
    );
}

describe('version 1 storage', () => {
  test.each(['install', 'preferences', 'favorites', 'recents', 'savedPlaces', 'trips'])(
    'opens %s whole',
    async (name) => {
      const store = await startStore(createVersion1Storage());
      expect(store.getState()[name]).toMatchObject(VERSION_1_RECORDS[`mimosa/${name}`].state);
      expect(selectStorageProblem(store.getState())).toBeNull();
    },
  );

  test('opens the seen alerts', async () => {
    expect(await readRecord(createVersion1Storage(), seenAlertsRecord)).toEqual({ 'ter:track-works': 20788 });
  });

  test('applies migrations in version order', async () => {
    const migrations = { 1: (state) => `${state}b`, 2: (state) => `${state}c` };
    const schema = { name: 'text', version: 3, migrations, isValid: () => true };
    expect(await readRecord(createStorage(toStorageItems({ text: 'a' })), schema)).toBe('abc');
  });
});

describe('a restart', () => {
  test('keeps a change', async () => {
    const storage = createStorage();
    (await startStore(storage)).dispatch(insertFavorite(INRIA));
    await waitForWrites();
    expect(selectFavorites((await startStore(storage)).getState())).toEqual([INRIA]);
  });

  test('keeps the generated install id', async () => {
    const storage = createStorage();
    const installId = selectInstallId((await startStore(storage)).getState());
    expect(installId).toHaveLength(36);
    expect(selectInstallId((await startStore(storage)).getState())).toBe(installId);
  });
});

describe('an unreadable record', () => {
  test.each([
    ['truncated JSON', '{"version":1,"state":[{"id":'],
    ['an empty string', ''],
    ['null', 'null'],
    ['a state of another type', '{"version":1,"state":{"id":"a"}}'],
    ['a later version', '{"version":99,"state":[]}'],
  ])('with %s is backed up and survives a later save', async (_description, text) => {
    const storage = createStorage({ 'mimosa/favorites': text });
    (await startStore(storage)).dispatch(insertFavorite(INRIA));
    await waitForWrites();
    expect(await listBackups(storage)).toEqual([text]);
  });

  test('does not affect the other records', async () => {
    const store = await startStore(createVersion1Storage({ 'mimosa/favorites': '{' }));
    expect(selectPreferences(store.getState()).maxWalkM).toBe(400);
    expect(selectStorageProblem(store.getState())).toBe('damagedRecord');
  });

  test('keeps the valid items of a list', async () => {
    const store = await startStore(createStorage(toStorageItems({ favorites: [INRIA, null, { id: 1 }, TEMPLIERS] })));
    expect(selectFavorites(store.getState())).toEqual([INRIA, TEMPLIERS]);
  });

  test('keeps the valid fields of the preferences', async () => {
    const store = await startStore(createStorage(toStorageItems({ preferences: { maxWalkM: -5, theme: 'dark' } })));
    expect(selectPreferences(store.getState())).toEqual({ ...DEFAULT_PREFERENCES, theme: 'dark' });
  });

  test('is backed up once across restarts', async () => {
    const storage = createStorage({ 'mimosa/favorites': '{' });
    await startStore(storage);
    await startStore(storage);
    expect(await listBackups(storage)).toEqual(['{']);
  });

  test('does not replace an earlier backup', async () => {
    const storage = createStorage({ 'mimosa/favorites': '{' });
    await startStore(storage);
    await storage.setItem('mimosa/favorites', '[');
    await startStore(storage);
    expect(await listBackups(storage)).toEqual(['{', '[']);
  });

  test('is not overwritten when its backup fails', async () => {
    const storage = createStorage({ 'mimosa/favorites': '{' });
    failStorage(storage, 'setItem', 'mimosa/unreadable/');
    (await startStore(storage)).dispatch(insertFavorite(INRIA));
    await waitForWrites();
    expect(await storage.getItem('mimosa/favorites')).toBe('{');
  });
});

describe('a failed read', () => {
  test('is reported, and a retry restores the record despite changes in between', async () => {
    const storage = createStorage(toStorageItems({ favorites: [INRIA] }));
    const failure = failStorage(storage, 'getItem', 'mimosa/favorites');
    const store = await startStore(storage);
    store.dispatch(insertFavorite(TEMPLIERS));
    await waitForWrites();
    expect(selectStorageProblem(store.getState())).toBe('readFailure');

    failure.mockRestore();
    await store.dispatch(synchronizeStoredState());
    expect(selectFavorites(store.getState())).toEqual([INRIA]);
    expect(selectStorageProblem(store.getState())).toBeNull();
  });

  test('does not stop other records from being saved', async () => {
    const storage = createStorage();
    failStorage(storage, 'getItem', 'mimosa/favorites');
    (await startStore(storage)).dispatch(preferencesChanged({ maxWalkM: 300 }));
    await waitForWrites();
    expect(selectPreferences((await startStore(storage)).getState()).maxWalkM).toBe(300);
  });

  test('does not generate a second install id', async () => {
    const storage = createVersion1Storage();
    failStorage(storage, 'getItem', 'mimosa/install');
    expect(selectInstallId((await startStore(storage)).getState())).toBeNull();
  });
});

describe('a failed write', () => {
  test('is reported and keeps the change in memory', async () => {
    const storage = createStorage();
    const store = await startStore(storage);
    failStorage(storage, 'setItem', 'mimosa/');
    store.dispatch(insertFavorite(INRIA));
    await waitForWrites();
    expect(selectStorageProblem(store.getState())).toBe('writeFailure');
    expect(selectFavorites(store.getState())).toEqual([INRIA]);
  });

  test('is repeated with the next change of any record', async () => {
    const storage = createStorage();
    const store = await startStore(storage);
    const failure = failStorage(storage, 'setItem', 'mimosa/');
    store.dispatch(insertFavorite(INRIA));
    await waitForWrites();

    failure.mockRestore();
    store.dispatch(preferencesChanged({ maxWalkM: 300 }));
    await waitForWrites();
    expect(selectStorageProblem(store.getState())).toBeNull();
    expect(selectFavorites((await startStore(storage)).getState())).toEqual([INRIA]);
  });
});

describe('erasePersonalState', () => {
  test('leaves only the install record in storage', async () => {
    const storage = createVersion1Storage({ 'mimosa/recents': '{"version":1,"state":[{"origin":"12 Avenue' });
    await (await startStore(storage)).dispatch(erasePersonalState());
    await waitForWrites();
    expect(await storage.getAllKeys()).toEqual(['mimosa/install']);
  });

  test('resets every slice except the install', async () => {
    const store = await startStore(createVersion1Storage());
    await store.dispatch(erasePersonalState());
    const newState = (await startStore(createStorage())).getState();
    expect(store.getState()).toEqual({ ...newState, install: VERSION_1_RECORDS['mimosa/install'].state });
  });

  test('removes a record that could not be read', async () => {
    const storage = createVersion1Storage();
    failStorage(storage, 'getItem', 'mimosa/favorites');
    await (await startStore(storage)).dispatch(erasePersonalState());
    expect(await storage.getAllKeys()).toEqual(['mimosa/install']);
  });

  test('does not stop later changes from being saved', async () => {
    const storage = createVersion1Storage();
    const store = await startStore(storage);
    await store.dispatch(erasePersonalState());
    store.dispatch(insertFavorite(INRIA));
    await waitForWrites();
    expect(selectFavorites((await startStore(storage)).getState())).toEqual([INRIA]);
  });
});
