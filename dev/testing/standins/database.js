import fs from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';

// better-sqlite3 binds `?1` as a named parameter.
const toNamedParameters = (parameters) => Object.fromEntries(parameters.map((value, index) => [index + 1, value]));

/** Returns an `openDatabase` whose databases are files in `directory` or, without one, live in memory. */
export function createOpenDatabase({ directory } = {}) {
  const connections = new Map();
  return async function openDatabase(name) {
    if (!connections.has(name)) connections.set(name, new Sqlite(directory ? path.join(directory, name) : ':memory:'));
    const connection = connections.get(name);
    return {
      async executeScript(script) {
        connection.exec(script);
      },
      async query(sql, parameters = []) {
        return connection.prepare(sql).all(toNamedParameters(parameters));
      },
      async execute(sql, parameters = []) {
        connection.prepare(sql).run(toNamedParameters(parameters));
      },
      async erase() {
        connections.delete(name);
        connection.close();
        if (directory) fs.rmSync(connection.name);
      },
    };
  };
}
