// expo-sqlite reports SQLITE_CORRUPT and SQLITE_NOTADB only through SQLite's messages.
const CORRUPTION_PATTERN = /database disk image is malformed|malformed database schema|file is not a database/;

/**
 * Returns `database` with statements that, on finding the file corrupt, erase it and call `onErased` before they
 * reject. SQLite finds a corrupt page only when it reads it, which can be in any query.
 *
 * @param {import('../../native/database').Database} database
 */
export function eraseOnCorruption(database, onErased) {
  let erasure = null;

  async function handleError(error) {
    if (CORRUPTION_PATTERN.test(error.message)) {
      erasure ??= database.erase().finally(onErased);
      await erasure;
    }
    throw error;
  }

  return {
    executeScript: (script) => database.executeScript(script).catch(handleError),
    query: (sql, parameters) => database.query(sql, parameters).catch(handleError),
    execute: (sql, parameters) => database.execute(sql, parameters).catch(handleError),
  };
}
