/** `npm run dev`: imports a region, then runs the server, Metro for a phone and the browser preview until Ctrl-C. */
const fs = require('node:fs');
const path = require('node:path');
const { parseArgs } = require('node:util');

const { startFeeds } = require('../feeds');
const { EXPO_CLI_PATH } = require('../lib/commands');
const { findFreePorts, getLanAddress, waitForPort } = require('../lib/network');
const { CACHE_DIRECTORY, PREVIEW_DIRECTORY } = require('../lib/paths');
const { ensureDatabase, findPostgresUrl } = require('../lib/postgres');
const { findGo } = require('../lib/prerequisites');
const { copyStaticModules } = require('../lib/preview');
const { ProcessGroup } = require('../lib/ProcessGroup');
const { buildRealRegionFile } = require('../lib/realRegion');
const { REDIS_MISSING_MESSAGE, REDIS_URL, isRedisAvailable } = require('../lib/redis');
const { runScript } = require('../lib/runScript');
const { buildServer, getServerArgs } = require('../lib/server');

const WORK_DIRECTORY = path.join(CACHE_DIRECTORY, 'dev');
const SERVER_BINARY_PATH = path.join(WORK_DIRECTORY, 'server');
const RFC_3339_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(Z|[+-]\d\d:\d\d)$/;

function readOptions() {
  const { values } = parseArgs({
    options: {
      region: { type: 'string' },
      testdata: { type: 'string' },
      'start-time': { type: 'string' },
      port: { type: 'string', default: '8080' },
    },
  });
  const { region, testdata, 'start-time': startTime, port } = values;
  if (region && testdata) throw new Error('--region and --testdata cannot be combined.');
  for (const inputPath of [region, testdata]) {
    if (inputPath && !fs.existsSync(inputPath)) throw new Error(`${path.resolve(inputPath)} does not exist.`);
  }
  if (startTime && !(RFC_3339_PATTERN.test(startTime) && Date.parse(startTime))) {
    throw new Error(`--start-time must have the form 2026-12-01T07:21:00+01:00, but it is "${startTime}".`);
  }
  if (!/^\d+$/.test(port)) throw new Error(`--port must be a number, but it is "${port}".`);
  return { region, testdata, startTime, firstPort: Number(port) };
}

function writeRegionFile(name, text) {
  const regionPath = path.join(WORK_DIRECTORY, `${name}.yaml`);
  fs.writeFileSync(regionPath, text);
  return regionPath;
}

/** Returns the path of the region file, with the running feeds when the region is the sample. */
async function prepareRegion({ region, testdata, startTime }) {
  if (region) return { regionPath: path.resolve(region) };
  if (testdata) return { regionPath: writeRegionFile('testdata', buildRealRegionFile(testdata)) };
  const feeds = await startFeeds({ startTime });
  return { regionPath: writeRegionFile('sample', feeds.regionFileText), feeds };
}

async function runServices(processes, { postgresUrl, regionPath, feeds, startTime, firstPort }) {
  // One database per region file, so that sample and real timetables never mix.
  const databaseUrl = await ensureDatabase(postgresUrl, `mimosa_dev_${path.parse(regionPath).name}`);
  const runServer = (label, subcommand, env) =>
    processes.run(label, SERVER_BINARY_PATH, getServerArgs(subcommand, { regionPath, startTime }), {
      env: { DATABASE_URL: databaseUrl, ...env },
    });

  console.log('Building the server…');
  await buildServer(SERVER_BINARY_PATH);
  if ((await runServer('migrate', 'migrate')) !== 0) throw new Error('The database migration failed.');
  if ((await runServer('import', 'import')) !== 0) console.warn('A source failed to import. Continuing without it.');

  const hasRedis = await isRedisAvailable();
  if (!hasRedis) console.warn(`${REDIS_MISSING_MESSAGE} Until then, deletion requests wait in PostgreSQL.`);

  copyStaticModules(path.join(PREVIEW_DIRECTORY, 'public'));
  const ports = await findFreePorts(firstPort, 3);
  const [apiPort, metroPort, previewPort] = ports;
  const lanAddress = getLanAddress();
  const runMetro = (label, args, { cwd, apiHost }) =>
    processes.run(label, process.execPath, [EXPO_CLI_PATH, 'start', ...args], {
      cwd,
      env: {
        EXPO_PUBLIC_API_URL: `http://${apiHost}:${apiPort}`,
        REACT_NATIVE_PACKAGER_HOSTNAME: apiHost,
        BROWSER: 'none',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    });

  // The clock of the feeds restarts with the server's, which would otherwise reject them as being in the future.
  if (startTime) feeds?.setTime(Date.parse(startTime));
  const services = {
    server: runServer('server', 'serve', { HTTP_ADDR: `:${apiPort}`, REDIS_URL: hasRedis ? REDIS_URL : '' }),
    metro: runMetro('metro', ['--dev-client', '--port', metroPort], { apiHost: lanAddress }),
    preview: runMetro('preview', ['--web', '--localhost', '--port', previewPort], {
      cwd: PREVIEW_DIRECTORY,
      apiHost: 'localhost',
    }),
  };
  const failure = Promise.race(
    Object.entries(services).map(async ([label, exit]) => {
      throw new Error(`The ${label} process stopped with exit code ${await exit}.`);
    }),
  );

  await Promise.race([failure, Promise.all(ports.map((port) => waitForPort(port, processes.signal)))]);
  console.log(`
Mimosa is running. Press Ctrl-C to stop.

  Browser preview   http://localhost:${previewPort}
  Metro for phones  http://${lanAddress}:${metroPort}
  API               http://${lanAddress}:${apiPort}
  Region            ${path.relative('', regionPath)}${feeds ? ` (sample feeds at ${feeds.url})` : ''}
`);
  await failure;
}

async function startDevelopment() {
  const options = readOptions();
  findGo();
  const postgresUrl = await findPostgresUrl();
  fs.mkdirSync(WORK_DIRECTORY, { recursive: true });
  const { regionPath, feeds } = await prepareRegion(options);

  const processes = new ProcessGroup();
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => processes.stop());
  try {
    await runServices(processes, { ...options, postgresUrl, regionPath, feeds });
  } catch (error) {
    if (!processes.signal.aborted) throw error;
  } finally {
    await processes.stop();
    await feeds?.close();
  }
}

runScript(startDevelopment);
