const { isPortOpen } = require('./network');

const DEFAULT_PORT = 6379;
const REDIS_URL = process.env.REDIS_URL || `redis://localhost:${DEFAULT_PORT}`;
const REDIS_MISSING_MESSAGE = 'Redis is not available. Start it, or set REDIS_URL.';

function isRedisAvailable() {
  const { hostname, port } = new URL(REDIS_URL);
  return isPortOpen(hostname, port || DEFAULT_PORT);
}

module.exports = { REDIS_MISSING_MESSAGE, REDIS_URL, isRedisAvailable };
