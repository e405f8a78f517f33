/** Returns an `openSocket` that records its sockets. A test plays the server with `accept`, `push` and `drop`. */
export function createSocketStandIn() {
  const sockets = [];
  function openSocket(url) {
    const socket = {
      url,
      sentMessages: [],
      isClosed: false,
      send: (text) => socket.sentMessages.push(JSON.parse(text)),
      close() {
        socket.isClosed = true;
        socket.onclose?.();
      },
      accept: () => socket.onopen?.(),
      push: (message) => socket.onmessage?.({ data: JSON.stringify(message) }),
      drop: () => socket.close(),
    };
    sockets.push(socket);
    return socket;
  }
  return { openSocket, sockets };
}
