const { once } = require('node:events');
const http = require('node:http');

/** Serves `handleRequest` on a free port of the loopback interface. */
async function startHttpServer(handleRequest) {
  const server = http.createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

module.exports = { startHttpServer };
