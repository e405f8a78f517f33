const os = require('node:os');

const { Client, DatabaseError, defaults, escapeIdentifier } = require('pg');

const CONNECTION_TIMEOUT_MS = 5000;

// An address without a user means the system user, as in psql and the server. pg reads USER, which can be unset.
defaults.user = os.userInfo().username;

/** What a default installation accepts without a password: Homebrew's, Debian's, and one that trusts `postgres`. */
const LOCAL_URLS = [
  'postgres://localhost:5432/postgres',
  'postgres://localhost/postgres?host=/var/run/postgresql',
  'postgres://postgres@localhost:5432/postgres',
];

async function runQuery(url, sql, values) {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await client.connect();
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

/** Returns DATABASE_URL, or else the first local address that accepts a connection. */
async function findPostgresUrl() {
  const errors = [];
  for (const url of process.env.DATABASE_URL ? [process.env.DATABASE_URL] : LOCAL_URLS) {
    try {
      await runQuery(url, 'SELECT 1');
      return url;
    } catch (error) {
      errors.push(error);
    }
  }
  // A refusal by the server, such as a missing role, says more than a closed port or a missing password.
  const { message, code } = errors.find((error) => error instanceof DatabaseError) ?? errors[0];
  throw new Error(
    `PostgreSQL is not available (${message || code}). Start it and create your role as in docs/development.md, or set DATABASE_URL.`,
  );
}

function getDatabaseUrl(postgresUrl, name) {
  const url = new URL(postgresUrl);
  url.pathname = name;
  return url.href;
}

/** Creates the database unless it exists, and returns its address. */
async function ensureDatabase(postgresUrl, name, templateName = 'template1') {
  const { rowCount } = await runQuery(postgresUrl, 'SELECT FROM pg_database WHERE datname = $1', [name]);
  if (rowCount === 0) {
    await runQuery(postgresUrl, `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE ${escapeIdentifier(templateName)}`);
  }
  return getDatabaseUrl(postgresUrl, name);
}

async function dropDatabase(postgresUrl, name) {
  await runQuery(postgresUrl, `DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`);
}

module.exports = { dropDatabase, ensureDatabase, findPostgresUrl };
