// SQLite parses the bundle on its own thread, so the JavaScript thread never holds the trips.

const CREATE_STAGING_TABLES = `
  CREATE TEMP TABLE IF NOT EXISTS staged_bundle (body BLOB);
  CREATE TEMP TABLE IF NOT EXISTS staged_patterns (pattern_index INTEGER PRIMARY KEY, body BLOB);
  CREATE TEMP TABLE IF NOT EXISTS staged_services (
    service_index INTEGER, day_index INTEGER, PRIMARY KEY (service_index, day_index)
  ) WITHOUT ROWID;`;

// They are emptied, not dropped: DROP TABLE fails while a screen's query is running on the connection.
const CLEAR_STAGING_TABLES = 'DELETE FROM staged_bundle; DELETE FROM staged_patterns; DELETE FROM staged_services;';

const SPLIT_STAGED_BUNDLE = `
  INSERT INTO staged_patterns SELECT key, jsonb(value) FROM staged_bundle, json_each(body, '$.patterns');
  INSERT INTO staged_services
  SELECT service.key, day.value
  FROM staged_bundle, json_each(body, '$.services') AS service, json_each(service.value) AS day;`;

// The catalog is the bundle without its large arrays, and with three totals for each pattern.
const INSERT_COPY = `
  INSERT INTO copies (version, catalog)
  SELECT body ->> '$.version', json_set(jsonb_remove(body, '$.shapes', '$.services'), '$.patterns', (
    SELECT json_group_array(jsonb_set(
      jsonb_remove(pattern.body, '$.profiles', '$.trips'),
      '$.tripCount', json_array_length(pattern.body, '$.trips.ids'),
      '$.lastStartTime', pattern.body ->> '$.trips.startTimes[#-1]',
      '$.maxDuration', (SELECT max(value ->> '$.departures[#-1]') FROM json_each(pattern.body, '$.profiles'))
    ) ORDER BY pattern_index)
    FROM staged_patterns AS pattern
  ))
  FROM staged_bundle`;

const INSERT_COPY_ROWS = [
  // The GROUP BY turns the parallel arrays of `trips` into rows.
  `INSERT INTO trips (copy_id, pattern_index, service_index, start_time, trip_id, profile_index)
   SELECT ?1, pattern_index,
     max(item.value) FILTER (WHERE field.key = 'serviceIndexes'),
     max(item.value) FILTER (WHERE field.key = 'startTimes'),
     max(item.value) FILTER (WHERE field.key = 'ids'),
     max(item.value) FILTER (WHERE field.key = 'profileIndexes')
   FROM staged_patterns, json_each(body, '$.trips') AS field, json_each(field.value) AS item
   GROUP BY pattern_index, item.key`,
  `INSERT INTO pattern_services (copy_id, pattern_index, day_index, service_index)
   SELECT ?1, pattern_index, day_index, service_index
   FROM (SELECT DISTINCT pattern_index, service_index FROM trips WHERE copy_id = ?1)
   JOIN staged_services USING (service_index)`,
  `INSERT INTO profiles (copy_id, pattern_index, profile_index, departures, arrivals)
   SELECT ?1, pattern_index, key, value ->> '$.departures', value ->> '$.arrivals'
   FROM staged_patterns, json_each(body, '$.profiles')`,
  `INSERT INTO shapes (copy_id, shape_index, polyline)
   SELECT ?1, key, value FROM staged_bundle, json_each(body, '$.shapes')`,
];

/**
 * Stores a bundle as a new, inactive copy and returns its id. Rejects when `bundleJson` is truncated or is no bundle.
 *
 * @param {import('../../native/database').Database} database
 * @param {string} bundleJson The body of `GET /timetable/bundle`.
 */
export async function insertBundle(database, bundleJson) {
  await database.executeScript(CREATE_STAGING_TABLES + CLEAR_STAGING_TABLES);
  try {
    await database.execute('INSERT INTO staged_bundle VALUES (jsonb(?1))', [bundleJson]);
    await database.executeScript(SPLIT_STAGED_BUNDLE);
    await database.execute(INSERT_COPY);
    const [{ copyId }] = await database.query('SELECT max(copy_id) AS copyId FROM copies');
    for (const sql of INSERT_COPY_ROWS) await database.execute(sql, [copyId]);
    return copyId;
  } finally {
    await database.executeScript(CLEAR_STAGING_TABLES);
  }
}
