import { getNow } from '../../src/services/clock';
import { installBundle } from '../../src/services/timetable/copies';
import { openTimetableDatabase } from '../../src/services/timetable/schema';

/** Installs `bundle` as an earlier launch would have, and returns its timetable. */
export async function seedTimetable(openDatabase, bundle, confirmedAt = getNow()) {
  const importedAt = new Date(confirmedAt).toISOString();
  const networkFreshness = bundle.networks.map(({ id }) => ({ id, importedAt }));
  const database = await openTimetableDatabase(openDatabase);
  return installBundle(database, JSON.stringify(bundle), { confirmedAt, networkFreshness });
}
