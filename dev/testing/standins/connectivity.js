export function createConnectivity({ isOnline = true } = {}) {
  const listeners = new Set();
  let currentIsOnline = isOnline;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(currentIsOnline);
      return () => listeners.delete(listener);
    },
    setOnline(nextIsOnline) {
      currentIsOnline = nextIsOnline;
      listeners.forEach((listener) => listener(nextIsOnline));
    },
  };
}
