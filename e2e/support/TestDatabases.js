import { randomBytes } from 'node:crypto';

import { runCommand } from '../../dev/lib/commands';
import { dropDatabase, ensureDatabase } from '../../dev/lib/postgres';
import { getServerArgs } from '../../dev/lib/server';
import { SERVER_BINARY_PATH } from './runDirectory';

/** Gives each test its own database, copied from a template that is imported once per region and date. */
export class TestDatabases {
  #postgresUrl;
  #templateNames = new Map();
  #names = [];

  constructor(postgresUrl) {
    this.#postgresUrl = postgresUrl;
  }

  /** Returns the address of a new database that holds the imported region. */
  async createImported({ region, regionPath, startTime }) {
    const templateKey = `${region} ${startTime.slice(0, 10)}`;
    if (!this.#templateNames.has(templateKey)) {
      const template = await this.#create();
      for (const subcommand of ['migrate', 'import']) {
        const args = getServerArgs(subcommand, { regionPath, startTime });
        await runCommand(SERVER_BINARY_PATH, args, { env: { DATABASE_URL: template.url } });
      }
      this.#templateNames.set(templateKey, template.name);
    }
    return (await this.#create(this.#templateNames.get(templateKey))).url;
  }

  /** Each DROP DATABASE waits for a checkpoint, so dropping them in small groups is faster than after each test. */
  async dropAll() {
    while (this.#names.length > 0) {
      await Promise.all(this.#names.splice(0, 8).map((name) => dropDatabase(this.#postgresUrl, name)));
    }
  }

  async #create(templateName) {
    const name = `mimosa_e2e_${randomBytes(6).toString('hex')}`;
    this.#names.push(name);
    return { name, url: await ensureDatabase(this.#postgresUrl, name, templateName) };
  }
}
