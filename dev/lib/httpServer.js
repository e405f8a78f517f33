const { once } = require('node:events');
const http = require('node:http');

/** Serves `handleRequest` on the loopback interface. Port 0 picks a free port. */
async function startHttpServer(handleRequest, port = 0) {
  const server = http.createServer(handleRequest).listen(port, '127.0.0.1');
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
