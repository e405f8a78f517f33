import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { createPersistor, recordsLoaded } from './persistence/createPersistor';
import { RECORDS, SLICES } from './slices';
import { personalStateReset } from './storedState';

/** By default these checks warn when they take 32 ms, which a busy machine exceeds with any state. */
const DEVELOPMENT_CHECK_OPTIONS = { warnAfter: Infinity };

const reduceSlices = combineSlices(...SLICES);

function reduceRoot(state, action) {
  if (recordsLoaded.match(action)) return { ...state, ...action.payload };
  if (personalStateReset.match(action)) {
    return reduceSlices({ install: state.install, persistence: state.persistence }, action);
  }
  return reduceSlices(state, action);
}

/** Creates the store. It neither reads nor writes storage until `synchronizeStoredState` is dispatched. */
export function createAppStore(platform) {
  const extraArgument = { platform };
  const store = configureStore({
    reducer: reduceRoot,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: DEVELOPMENT_CHECK_OPTIONS,
        serializableCheck: DEVELOPMENT_CHECK_OPTIONS,
      }),
  });
  extraArgument.persistor = createPersistor(store, platform, RECORDS);
  return store;
}
