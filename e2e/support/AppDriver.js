/** Controls what surrounds the app in a test: its connectivity, its position, and the clock of every component. */
export class AppDriver {
  #page;
  #previewUrl;
  #feeds;
  #server;
  #apiGate;

  /** `server` is null when the page talks to the fake API. */
  constructor({ page, previewUrl, apiUrl, apiGate, feeds, server, pageGuard, translate }) {
    this.#page = page;
    this.#previewUrl = previewUrl;
    this.#feeds = feeds;
    this.#server = server;
    this.#apiGate = apiGate;
    this.apiUrl = apiUrl;
    this.t = translate;
    this.expectConsoleError = pageGuard.expectError;
  }

  async open(path = '/') {
    await this.#page.goto(`${this.#previewUrl}${path}`);
  }

  /** Simulates airplane mode. The preview's own files still load, as an installed app's do. */
  async setOffline(isOffline) {
    const context = this.#page.context();
    // The route stays once online: removing it would race with the requests that it is answering.
    if (isOffline) {
      await context.route(`${this.#previewUrl}/**`, async (route) => route.fulfill({ response: await route.fetch() }));
    }
    await context.setOffline(isOffline);
  }

  /** @param {{lat: number, lon: number} | null} position */
  async setPosition(position) {
    await this.#page.evaluate((value) => window.mimosaPreview.location.update({ position: value }), position);
  }

  /** Makes the server read the realtime and GBFS feeds now. */
  async pollFeeds() {
    await this.#server?.pollFeeds();
  }

  /** Moves the feeds, the server and the page to `time`. Moving forward fires the page's timers that fall due. */
  async setTime(time) {
    const timeMs = new Date(time).getTime();
    // The app corrects its clock from each response, so none may arrive while the clocks disagree.
    await this.#apiGate.runWhileClosed(async () => {
      const elapsedMs = timeMs - this.#feeds.getNow();
      this.#feeds.setTime(timeMs);
      await this.#server?.setTime(timeMs);
      await this.pollFeeds();
      if (elapsedMs > 0) await this.#page.clock.fastForward(elapsedMs);
      else await this.#page.clock.setSystemTime(timeMs);
    });
  }

  async advanceClock(durationMs) {
    await this.setTime(this.#feeds.getNow() + durationMs);
  }
}
