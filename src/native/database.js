import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

/**
 * One SQLite connection. Statements run off the JavaScript thread, and numbers are bound as REAL.
 *
 * @typedef {object} Database
 * @property {(script: string) => Promise<void>} executeScript Runs one or more statements without parameters.
 * @property {(sql: string, parameters?: Array<string | number | null>) => Promise<object[]>} query
 * @property {(sql: string, parameters?: Array<string | number | null>) => Promise<void>} execute
 * @property {() => Promise<void>} erase Closes the connection and deletes its file.
 */

// Closing must fail while a statement is running, rather than free it under the thread that runs it.
const OPEN_OPTIONS = { finalizeUnusedStatementsBeforeClosing: false };

// Handles of one name share a native connection, which Android closes when any of them is garbage-collected.
// The app and the background task therefore share one handle.
const databasesByName = new Map();

async function connectDatabase(name) {
  const connection = await openDatabaseAsync(name, OPEN_OPTIONS);
  return {
    executeScript: (script) => connection.execAsync(script),
    query: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
    async execute(sql, parameters = []) {
      await connection.runAsync(sql, parameters);
    },
    async erase() {
      databasesByName.delete(name);
      // expo-sqlite forgets a connection that fails to close, so the file can still be deleted.
      await connection.closeAsync().catch(() => {});
      await deleteDatabaseAsync(name);
    },
  };
}

/** @returns {Promise<Database>} */
export async function openDatabase(name) {
  if (!databasesByName.has(name)) databasesByName.set(name, connectDatabase(name));
  try {
    return await databasesByName.get(name);
  } catch (error) {
    databasesByName.delete(name);
    throw error;
  }
}
