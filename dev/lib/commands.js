const { execFile } = require('node:child_process');
const { promisify } = require('node:util');

const { ROOT_DIRECTORY } = require('./paths');

const EXPO_CLI_PATH = require.resolve('expo/bin/cli');
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Runs a command to its end and returns its standard output. A failure's message holds all that it printed. */
async function runCommand(command, args, { cwd = ROOT_DIRECTORY, env } = {}) {
  try {
    const options = { cwd, env: { ...process.env, ...env }, maxBuffer: MAX_OUTPUT_BYTES };
    return (await promisify(execFile)(command, args, options)).stdout;
  } catch (error) {
    throw new Error(`${error.message}${error.stdout ?? ''}`.trim());
  }
}

/** Runs an Expo CLI command that needs no network. */
function runExpo(args, { cwd, env } = {}) {
  const offlineEnv = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env };
  return runCommand(process.execPath, [EXPO_CLI_PATH, ...args], { cwd, env: offlineEnv });
}

module.exports = { EXPO_CLI_PATH, runCommand, runExpo };
