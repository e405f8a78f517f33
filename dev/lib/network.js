const { once } = require('node:events');
const net = require('node:net');
const os = require('node:os');
const { setTimeout: sleep } = require('node:timers/promises');

const RETRY_INTERVAL_MS = 200;
const CONNECTION_TIMEOUT_MS = 2000;

/** Returns the address at which a phone on the same network reaches this computer. */
function getLanAddress() {
  const addresses = Object.values(os.networkInterfaces()).flat();
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? lanAddress ?? '127.0.0.1';
}

async function isPortOpen(host, port) {
  const socket = net.connect(port, host);
  try {
    await once(socket, 'connect', { signal: AbortSignal.timeout(CONNECTION_TIMEOUT_MS) });
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

async function isPortFree(port) {
  const server = net.createServer().listen(port);
  try {
    await once(server, 'listening');
  } catch (error) {
    if (error.code === 'EADDRINUSE') return false;
    throw error;
  }
  await once(server.close(), 'close');
  return true;
}

/** Returns the lowest `count` free ports from `firstPort` upwards. */
async function findFreePorts(firstPort, count) {
  const ports = [];
  for (let port = firstPort; ports.length < count; port += 1) {
    if (await isPortFree(port)) ports.push(port);
  }
  return ports;
}

async function waitForPort(port, signal) {
  while (!(await isPortOpen('localhost', port))) await sleep(RETRY_INTERVAL_MS, undefined, { signal });
}

module.exports = { findFreePorts, getLanAddress, isPortOpen, waitForPort };
