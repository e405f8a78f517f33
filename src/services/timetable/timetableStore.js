import { isAxiosError } from 'axios';

import { MINUTE_MS } from '../../config/constants';
import { setRegionTimeZone } from '../../utils/regionTime';
import { getNow } from '../clock';
import { activateCopy, installBundle, readActiveCopy } from './copies';
import { eraseOnCorruption } from './corruption';
import { openTimetableDatabase } from './schema';

const BUNDLE_TIMEOUT_MS = 3 * MINUTE_MS;

/**
 * @typedef {object} TimetableState
 * @property {import('../../utils/timetable/createTimetable').Timetable | null} timetable
 * @property {'opening' | 'idle' | 'checking' | 'downloading' | 'installing'} phase
 * @property {'network' | 'storageFull' | 'install' | null} failure Why the last operation failed.
 * @property {number | null} confirmedAt When the server last confirmed the installed version.
 * @property {import('../api').components['schemas']['NetworkFreshness'][]} networkFreshness
 */

const NO_COPY = { timetable: null, confirmedAt: null, networkFreshness: [] };

/** @type {TimetableState} */
const INITIAL_STATE = { ...NO_COPY, phase: 'opening', failure: null };

function classifyFailure(error) {
  if (isAxiosError(error)) return 'network';
  // expo-sqlite reports SQLITE_FULL only through SQLite's message.
  return error.message?.includes('disk is full') ? 'storageFull' : 'install';
}

/** Creates the external store that owns the phone's timetable. `open` and `refresh` never reject. */
export function createTimetableStore(openDatabase) {
  const listeners = new Set();
  let state = INITIAL_STATE;
  let database = null;
  let runningOperation = null;

  function updateState(changes) {
    if (changes.timetable) setRegionTimeZone(changes.timetable.region.timezone);
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  /** Without `confirmedAt` a check is due, and it installs into a new file. */
  function resetDatabase() {
    database = null;
    updateState(NO_COPY);
  }

  async function loadInstalledCopy() {
    if (database) return;
    database = await openTimetableDatabase(async (name) => eraseOnCorruption(await openDatabase(name), resetDatabase));
    updateState((await readActiveCopy(database)) ?? NO_COPY);
  }

  async function synchronizeCopy(api) {
    updateState({ phase: 'checking' });
    await loadInstalledCopy();
    const { data: latest } = await api.get('/timetable/version');
    if (typeof latest?.version !== 'string') throw new Error('GET /timetable/version returned no version');
    const confirmation = { confirmedAt: getNow(), networkFreshness: latest.networks };

    if (latest.version === state.timetable?.version) {
      await activateCopy(database, state.timetable.copyId, confirmation);
      updateState(confirmation);
      return;
    }
    updateState({ phase: 'downloading' });
    const { data: bundleJson } = await api.get('/timetable/bundle', {
      responseType: 'text',
      timeout: BUNDLE_TIMEOUT_MS,
    });
    updateState({ phase: 'installing' });
    updateState({ timetable: await installBundle(database, bundleJson, confirmation), ...confirmation });
  }

  /** Runs `operation`, or joins the one that is running. */
  function runOperation(operation) {
    runningOperation ??= operation()
      .then(() => null, classifyFailure)
      .then((failure) => {
        runningOperation = null;
        updateState({ phase: 'idle', failure });
      });
    return runningOperation;
  }

  return {
    /** @returns {TimetableState} */
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** Loads the installed copy, if there is one. */
    open: () => runOperation(loadInstalledCopy),
    /** Checks the server's version, and installs its bundle when the version differs. */
    refresh: (api) => runOperation(() => synchronizeCopy(api)),
  };
}
