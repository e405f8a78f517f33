/** A stand-in for the API that serves fixed JSON, and delays, errors and timeouts on request. */
const { text } = require('node:stream/consumers');
const { setTimeout: sleep } = require('node:timers/promises');

const { startHttpServer } = require('../lib/httpServer');

const DEFAULT_RESPONSES = {
  'GET /timetable/version': { body: require('./responses/version.json') },
  'GET /timetable/bundle': { body: require('./responses/bundle.json') },
  'POST /plan': { body: require('./responses/plan.json') },
  'GET /departures': { body: require('./responses/departures.json') },
  'GET /trip': { body: require('./responses/trip.json') },
  'GET /alerts': { body: require('./responses/alerts.json') },
  'GET /vehicles': { body: require('./responses/vehicles.json') },
  'GET /bikes': { body: require('./responses/bikes.json') },
  'GET /geocode': { body: require('./responses/geocode.json') },
  'POST /diagnostics': { status: 202 },
  'POST /deletion-requests': { status: 202 },
};

const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': '*',
  'Access-Control-Expose-Headers': '*',
};

function createProblem(status) {
  const code = { 404: 'notFound', 429: 'rateLimited', 503: 'unavailable' }[status];
  return {
    title: 'Simulated failure',
    status,
    code: code ?? (status < 500 ? 'invalidRequest' : 'internalError'),
    detail: `The fake API was set to answer ${status}.`,
  };
}

/**
 * @typedef {object} FakeResponse
 * @property {number} [status] 200 or 202 when absent. From 400, the default body is a problem document.
 * @property {unknown} [body]
 * @property {Record<string, string>} [headers]
 * @property {number} [delayMs]
 * @property {boolean} [hang] Never answer, so that the client times out.
 */

async function startFakeApi() {
  /** @type {Map<string, FakeResponse>} */
  const overrides = new Map();
  const requests = [];

  async function handleRequest(request, response) {
    if (request.method === 'OPTIONS') return response.writeHead(204, CORS_HEADERS).end();

    const url = new URL(request.url, server.url);
    const requestText = await text(request);
    requests.push({
      method: request.method,
      path: url.pathname,
      query: url.searchParams,
      headers: request.headers,
      body: requestText ? JSON.parse(requestText) : undefined,
    });

    const route = `${request.method} ${url.pathname}`;
    const defaults = DEFAULT_RESPONSES[route] ?? { status: 404 };
    const { status = defaults.status ?? 200, body, headers, delayMs, hang } = overrides.get(route) ?? {};
    if (hang) return;
    if (delayMs) await sleep(delayMs, undefined, { ref: false });

    const isProblem = status >= 400;
    const contentType = isProblem ? 'application/problem+json' : 'application/json';
    response.writeHead(status, { ...CORS_HEADERS, 'Content-Type': contentType, ...headers });
    response.end(JSON.stringify(body ?? (isProblem ? createProblem(status) : defaults.body)));
  }

  const server = await startHttpServer((request, response) =>
    handleRequest(request, response).catch((error) => response.destroy(error)),
  );

  return {
    ...server,
    requests,
    /**
     * @param {string} route Method and path, such as `POST /plan`.
     * @param {FakeResponse} fakeResponse
     */
    setResponse(route, fakeResponse) {
      if (!(route in DEFAULT_RESPONSES)) throw new Error(`The fake API has no route "${route}"`);
      overrides.set(route, fakeResponse);
    },
    reset() {
      overrides.clear();
      requests.length = 0;
    },
  };
}

module.exports = { DEFAULT_RESPONSES, startFakeApi };
