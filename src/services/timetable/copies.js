import { createTimetable } from '../../utils/timetable/createTimetable';
import { insertBundle } from './insertBundle';

/**
 * The server's last confirmation that a copy is current.
 *
 * @typedef {object} Confirmation
 * @property {number} confirmedAt
 * @property {import('../api').components['schemas']['NetworkFreshness'][]} networkFreshness
 */

async function readTimetable(database, copyId) {
  const [{ catalog }] = await database.query('SELECT catalog FROM copies WHERE copy_id = ?1', [copyId]);
  return { ...createTimetable(JSON.parse(catalog)), database, copyId };
}

/** Returns the active copy's `timetable` with its `Confirmation`, or null when none is installed. */
export async function readActiveCopy(database) {
  const [row] = await database.query('SELECT copy_id, confirmed_at, network_freshness FROM active_copy');
  if (!row) return null;
  return {
    timetable: await readTimetable(database, row.copy_id),
    confirmedAt: row.confirmed_at,
    networkFreshness: JSON.parse(row.network_freshness),
  };
}

/**
 * Makes a copy the active one, in a single statement.
 *
 * @param {Confirmation} confirmation
 */
export function activateCopy(database, copyId, { confirmedAt, networkFreshness }) {
  return database.execute('INSERT OR REPLACE INTO active_copy VALUES (1, ?1, ?2, ?3)', [
    copyId,
    confirmedAt,
    JSON.stringify(networkFreshness),
  ]);
}

/**
 * Installs a bundle beside the active copy, activates it once it has been read back, and returns its timetable.
 * The replaced copy stays until the next install, because queries on it may still be running.
 *
 * @param {Confirmation} confirmation
 */
export async function installBundle(database, bundleJson, confirmation) {
  await database.execute('DELETE FROM copies WHERE copy_id NOT IN (SELECT copy_id FROM active_copy)');
  const timetable = await readTimetable(database, await insertBundle(database, bundleJson));
  await activateCopy(database, timetable.copyId, confirmation);
  return timetable;
}
