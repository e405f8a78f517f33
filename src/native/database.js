import { openDatabaseAsync } from 'expo-sqlite';

/**
 * One SQLite connection. Statements run off the JavaScript thread, and numbers are bound as REAL.
 *
 * @typedef {object} Database
 * @property {(script: string) => Promise<void>} executeScript Runs one or more statements without parameters.
 * @property {(sql: string, parameters?: Array<string | number | null>) => Promise<object[]>} query
 * @property {(sql: string, parameters?: Array<string | number | null>) => Promise<void>} execute
 */

/** @returns {Promise<Database>} */
export async function openDatabase(name) {
  const connection = await openDatabaseAsync(name);
  return {
    executeScript: (script) => connection.execAsync(script),
    query: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
    async execute(sql, parameters = []) {
      await connection.runAsync(sql, parameters);
    },
  };
}
