import { spawn } from 'node:child_process';
import { once } from 'node:events';
import readline from 'node:readline';

import { expect } from '@playwright/test';

import { getServerArgs } from '../../dev/lib/server';
import { SERVER_BINARY_PATH } from './runDirectory';

const READY_TIMEOUT_MS = 60_000;

/** Returns `get` and `post` functions that parse the JSON of a successful response and throw on any other. */
export function createApiClient(baseUrl) {
  async function sendRequest(path, init) {
    const response = await fetch(`${baseUrl}${path}`, init);
    const text = await response.text();
    if (!response.ok) throw new Error(`${path} answered ${response.status}: ${text}`);
    return text ? JSON.parse(text) : null;
  }
  return {
    get: (path, query = {}) => sendRequest(`${path}?${new URLSearchParams(query)}`),
    post: (path, body) =>
      sendRequest(path, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
      }),
  };
}

function waitForAddress(child, logLines) {
  return new Promise((resolve, reject) => {
    readline.createInterface(child.stderr).on('line', (line) => {
      logLines.push(line);
      if (line.includes('"msg":"listening"')) resolve(JSON.parse(line).address);
    });
    child.on('error', reject);
    child.on('close', (code) => reject(new Error(`The server exited with code ${code}:\n${logLines.join('\n')}`)));
  });
}

/** Starts the server on a free port, and resolves once it listens. */
export async function startTestServer({ databaseUrl, regionPath, startTime }) {
  const child = spawn(SERVER_BINARY_PATH, getServerArgs('serve', { regionPath, startTime }), {
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      HTTP_ADDR: '127.0.0.1:0',
      RATE_LIMIT_PER_MINUTE: '0',
      REDIS_URL: '',
    },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const logLines = [];
  const url = `http://${await waitForAddress(child, logLines)}`;
  const closed = once(child, 'close');
  const api = createApiClient(url);

  return {
    url,
    logLines,
    waitUntilReady: () => expect(() => api.get('/readyz')).toPass({ intervals: [50], timeout: READY_TIMEOUT_MS }),
    pollFeeds: () => api.post('/dev/poll'),
    setTime: (timeMs) => api.post('/dev/clock', { time: new Date(timeMs).toISOString() }),
    async stop() {
      child.kill('SIGKILL');
      await closed;
    },
  };
}
