/** `npm run test:server`: runs `go test` with the addresses of PostgreSQL and Redis. Arguments go to `go test`. */
const { spawnSync } = require('node:child_process');

const { SERVER_DIRECTORY } = require('../lib/paths');
const { findPostgresUrl } = require('../lib/postgres');
const { findGo } = require('../lib/prerequisites');
const { REDIS_MISSING_MESSAGE, REDIS_URL, isRedisAvailable } = require('../lib/redis');
const { runScript } = require('../lib/runScript');

async function testServer() {
  const goPath = findGo();
  const postgresUrl = await findPostgresUrl();
  if (!(await isRedisAvailable())) throw new Error(REDIS_MISSING_MESSAGE);

  function runGoTest(args, env) {
    const { status } = spawnSync(goPath, ['test', ...args], {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, DATABASE_URL: postgresUrl, REDIS_URL, ...env },
      stdio: 'inherit',
    });
    if (status !== 0) throw new Error(`go test ${args.join(' ')} failed.`);
  }

  if (process.argv.length > 2) return runGoTest(process.argv.slice(2));
  // The race detector is several times slower, so the tests on real feeds run without it.
  runGoTest(['-race', './...'], { MIMOSA_TESTDATA_DIR: '' });
  if (process.env.MIMOSA_TESTDATA_DIR) runGoTest(['./...']);
}

runScript(testServer);
