export function openSocket(url) {
  return new WebSocket(url);
}
