/** @jest-environment node */
import { spawnSync } from 'node:child_process';

import { startHttpServer } from '../../lib/httpServer';

const SCRIPT_PATH = require.resolve('../startDevelopment');

function runScript(args, env) {
  const { status, stderr } = spawnSync(process.execPath, [SCRIPT_PATH, ...args], {
    env: { ...process.env, ...env },
    encoding: 'utf8',
  });
  return { status, lines: stderr.trim().split('\n') };
}

test('names Go in one line when it is not on PATH', () => {
  expect(runScript([], { PATH: __dirname })).toEqual({
    status: 1,
    lines: [expect.stringMatching(/^Go was not found/)],
  });
});

test('names PostgreSQL in one line when it refuses the connection', async () => {
  const closedServer = await startHttpServer(() => {});
  await closedServer.close();

  const result = runScript([], { DATABASE_URL: closedServer.url.replace('http://', 'postgres://user@') });

  expect(result).toEqual({ status: 1, lines: [expect.stringMatching(/^PostgreSQL is not available .*ECONNREFUSED/)] });
});

test.each([
  [['--start-time', '2026-12-01'], /^--start-time must have the form/],
  [['--region', 'missing.yaml'], /missing\.yaml does not exist/],
  [['--port', 'http'], /^--port must be a number/],
])('refuses the arguments %j', (args, expectedMessage) => {
  expect(runScript(args)).toEqual({ status: 1, lines: [expect.stringMatching(expectedMessage)] });
});
