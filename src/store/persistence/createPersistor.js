import { createAction } from '@reduxjs/toolkit';

import { createSerialQueue } from '../../utils/createSerialQueue';
import { persistenceStatusChanged } from './persistenceSlice';
import { openRecord, removeRecords, writeRecord } from './records';

/** The payload maps slice names to their stored state. */
export const recordsLoaded = createAction('persistence/recordsLoaded');

/**
 * Keeps each slice named by `schemas` in its own record. A record is written only after it has been read, so a
 * failed read cannot overwrite it. Operations run one at a time, in call order.
 *
 * @param {import('@reduxjs/toolkit').Store} store
 * @param {{ storage: object, createUuid: () => string }} platform
 * @param {import('./records').RecordSchema[]} schemas
 */
export function createPersistor(store, platform, schemas) {
  /** For each record that has been read, the slice state that storage holds. */
  const savedStates = new Map();
  const enqueue = createSerialQueue();
  const initialState = store.getState();

  function getChangedSchemas() {
    const state = store.getState();
    return schemas.filter(({ name }) => savedStates.has(name) && savedStates.get(name) !== state[name]);
  }

  async function loadUnreadRecords() {
    const unreadSchemas = schemas.filter(({ name }) => !savedStates.has(name));
    const results = await Promise.allSettled(unreadSchemas.map((schema) => openRecord(platform, schema)));
    const loadedStates = {};
    results.forEach(({ status, value }, index) => {
      if (status === 'rejected') return;
      const { name } = unreadSchemas[index];
      if (value.state !== undefined) loadedStates[name] = value.state;
      savedStates.set(name, value.state === undefined ? initialState[name] : value.state);
    });
    store.dispatch(recordsLoaded(loadedStates));
    store.dispatch(
      persistenceStatusChanged({
        hasReadFailure: savedStates.size < schemas.length,
        hasDamagedRecord: results.some(({ value }) => value?.isIntact === false),
      }),
    );
  }

  async function saveChangedRecords() {
    const state = store.getState();
    const results = await Promise.allSettled(
      getChangedSchemas().map(async (schema) => {
        await writeRecord(platform.storage, schema, state[schema.name]);
        savedStates.set(schema.name, state[schema.name]);
      }),
    );
    const hasWriteFailure = results.some(({ status }) => status === 'rejected');
    store.dispatch(persistenceStatusChanged({ hasWriteFailure }));
  }

  async function eraseRecords(retainedSchemas) {
    await removeRecords(platform.storage, retainedSchemas);
    for (const schema of schemas) {
      if (!retainedSchemas.includes(schema)) savedStates.set(schema.name, initialState[schema.name]);
    }
    store.dispatch(
      persistenceStatusChanged({ hasReadFailure: savedStates.size < schemas.length, hasDamagedRecord: false }),
    );
  }

  let previousState = initialState;
  store.subscribe(() => {
    const state = store.getState();
    const hasNewChange = getChangedSchemas().some(({ name }) => state[name] !== previousState[name]);
    previousState = state;
    if (hasNewChange) enqueue(saveChangedRecords);
  });

  return {
    /** Reads the records that have not been read yet. Never rejects: the status holds any failure. */
    load: () => enqueue(loadUnreadRecords),
    isLoaded: (schema) => savedStates.has(schema.name),
    isSaved: (schema) => savedStates.get(schema.name) === store.getState()[schema.name],
    /** Writes the unsaved changes. Never rejects. */
    flush: () => enqueue(saveChangedRecords),
    /** Removes every record and backup except `retainedSchemas`. Rejects when storage fails. */
    erase: (retainedSchemas) => enqueue(() => eraseRecords(retainedSchemas)),
  };
}
