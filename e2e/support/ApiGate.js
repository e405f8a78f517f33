import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;
/** A test may leave a request unanswered on purpose. */
const DRAIN_TIMEOUT_MS = 3000;

/** Pauses a page's API requests. */
export class ApiGate {
  #pendingRequests = new Set();
  #opened = Promise.resolve();

  async install(page, apiUrl) {
    page.on('requestfinished', (request) => this.#pendingRequests.delete(request));
    page.on('requestfailed', (request) => this.#pendingRequests.delete(request));
    await page.route(`${apiUrl}/**`, async (route) => {
      await this.#opened;
      this.#pendingRequests.add(route.request());
      await route.fallback();
    });
  }

  /** Runs `action` once the requests in flight have ended, and holds new ones until it returns. */
  async runWhileClosed(action) {
    let open;
    this.#opened = new Promise((resolve) => (open = resolve));
    try {
      const deadline = Date.now() + DRAIN_TIMEOUT_MS;
      while (this.#pendingRequests.size > 0 && Date.now() < deadline) await sleep(POLL_INTERVAL_MS);
      await action();
    } finally {
      open();
    }
  }
}
