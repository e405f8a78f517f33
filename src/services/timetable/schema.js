const DATABASE_NAME = 'timetable.db';

/**
 * Migration N takes the database from `user_version` N to N + 1. Append only.
 *
 * Each installed bundle is a "copy", and every row belongs to one. A copy is invisible until `active_copy` names it.
 */
const MIGRATIONS = [
  `CREATE TABLE copies (
     copy_id INTEGER PRIMARY KEY AUTOINCREMENT,
     version TEXT NOT NULL,
     catalog TEXT NOT NULL
   );
   CREATE TABLE active_copy (
     singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
     copy_id INTEGER NOT NULL REFERENCES copies,
     confirmed_at INTEGER NOT NULL,
     network_freshness TEXT NOT NULL
   );
   CREATE TABLE trips (
     copy_id INTEGER REFERENCES copies ON DELETE CASCADE,
     pattern_index INTEGER,
     service_index INTEGER,
     start_time INTEGER,
     trip_id TEXT,
     profile_index INTEGER NOT NULL,
     PRIMARY KEY (copy_id, pattern_index, service_index, start_time, trip_id)
   ) WITHOUT ROWID;
   CREATE TABLE pattern_services (
     copy_id INTEGER REFERENCES copies ON DELETE CASCADE,
     pattern_index INTEGER,
     day_index INTEGER,
     service_index INTEGER,
     PRIMARY KEY (copy_id, pattern_index, day_index, service_index)
   ) WITHOUT ROWID;
   CREATE TABLE profiles (
     copy_id INTEGER REFERENCES copies ON DELETE CASCADE,
     pattern_index INTEGER,
     profile_index INTEGER,
     departures TEXT NOT NULL,
     arrivals TEXT,
     PRIMARY KEY (copy_id, pattern_index, profile_index)
   ) WITHOUT ROWID;
   CREATE TABLE shapes (
     copy_id INTEGER REFERENCES copies ON DELETE CASCADE,
     shape_index INTEGER,
     polyline TEXT NOT NULL,
     PRIMARY KEY (copy_id, shape_index)
   );`,
];

/** Opens the timetable database and applies the migrations that it lacks, each in one transaction. */
export async function openTimetableDatabase(openDatabase) {
  const database = await openDatabase(DATABASE_NAME);
  await database.executeScript('PRAGMA foreign_keys = ON; PRAGMA temp_store = MEMORY;');
  const [{ user_version: schemaVersion }] = await database.query('PRAGMA user_version');
  for (let index = schemaVersion; index < MIGRATIONS.length; index += 1) {
    try {
      await database.executeScript(`BEGIN; ${MIGRATIONS[index]} PRAGMA user_version = ${index + 1}; COMMIT;`);
    } catch (error) {
      // ROLLBACK fails when SQLite has already rolled back, as it may on a full disk.
      await database.executeScript('ROLLBACK').catch(() => {});
      throw error;
    }
  }
  return database;
}
