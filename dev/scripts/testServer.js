/** `npm run test:server`: runs `go test` with the addresses of PostgreSQL and Redis. Arguments replace `./...`. */
const { spawnSync } = require('node:child_process');

const { SERVER_DIRECTORY } = require('../lib/paths');
const { findPostgresUrl } = require('../lib/postgres');
const { findGo } = require('../lib/prerequisites');
const { REDIS_MISSING_MESSAGE, REDIS_URL, isRedisAvailable } = require('../lib/redis');
const { runScript } = require('../lib/runScript');
const { GO_ENV } = require('../lib/server');

async function testServer() {
  const goPath = findGo();
  const postgresUrl = await findPostgresUrl();
  if (!(await isRedisAvailable())) throw new Error(REDIS_MISSING_MESSAGE);

  const args = process.argv.length > 2 ? process.argv.slice(2) : ['./...'];
  const goEnv = args.includes('-race') ? { CGO_ENABLED: '1' } : GO_ENV;
  const { status } = spawnSync(goPath, ['test', ...args], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...goEnv, DATABASE_URL: postgresUrl, REDIS_URL },
    stdio: 'inherit',
  });
  process.exitCode = status ?? 1;
}

runScript(testServer);
