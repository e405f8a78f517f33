/** Chromium logs these itself whenever a test makes a request fail. */
const NETWORK_FAILURE_PATTERNS = [/^Failed to load resource/, /^WebSocket connection to .* failed/];

function isRemoteUrl(url) {
  const { protocol, hostname } = new URL(url);
  return /^(http|ws)s?:$/.test(protocol) && !['127.0.0.1', 'localhost'].includes(hostname);
}

/** Records the page's console errors, uncaught exceptions and requests to other hosts. */
export function watchPage(page) {
  const expectedPatterns = [...NETWORK_FAILURE_PATTERNS];
  const problems = [];
  const checkUrl = (target) => isRemoteUrl(target.url()) && problems.push(`Request left loopback: ${target.url()}`);

  page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
  page.on('pageerror', (error) => problems.push(error.stack || error.message));
  page.on('websocket', checkUrl);
  page.context().on('request', checkUrl);

  return {
    expectError: (pattern) => expectedPatterns.push(pattern),
    listProblems: () => problems.filter((problem) => !expectedPatterns.some((pattern) => pattern.test(problem))),
  };
}
