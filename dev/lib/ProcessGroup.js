const { spawn } = require('node:child_process');
const { once } = require('node:events');
const readline = require('node:readline');

const { ROOT_DIRECTORY } = require('./paths');

/** Child processes that print to this terminal, each line after the process's label, and that stop together. */
class ProcessGroup {
  #abortController = new AbortController();
  #exits = [];

  /** Aborted once `stop` has been called. */
  get signal() {
    return this.#abortController.signal;
  }

  /** Starts a process and resolves with its exit code, which is null when a signal ended it. */
  async run(label, command, args, { cwd = ROOT_DIRECTORY, env } = {}) {
    this.signal.throwIfAborted();
    const child = spawn(command, args, { cwd, env: { ...process.env, ...env }, stdio: ['ignore', 'pipe', 'pipe'] });
    for (const output of [child.stdout, child.stderr]) {
      readline.createInterface(output).on('line', (line) => line.trim() && console.log(`[${label}] ${line}`));
    }
    this.signal.addEventListener('abort', () => child.kill('SIGTERM'));
    const exit = once(child, 'close');
    this.#exits.push(exit);
    const [exitCode] = await exit;
    return exitCode;
  }

  async stop() {
    this.#abortController.abort();
    await Promise.allSettled(this.#exits);
  }
}

module.exports = { ProcessGroup };
