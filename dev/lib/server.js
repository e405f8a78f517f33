/** Builds and runs the server's development entry point. */
const { runCommand } = require('./commands');
const { SERVER_DIRECTORY } = require('./paths');
const { findGo } = require('./prerequisites');

/** Builds without cgo, as a production build does. */
async function buildServer(binaryPath) {
  await runCommand(findGo(), ['build', '-buildvcs=false', '-o', binaryPath, './dev'], {
    cwd: SERVER_DIRECTORY,
    env: { CGO_ENABLED: '0' },
  });
}

/** @param {'migrate' | 'import' | 'serve'} subcommand */
function getServerArgs(subcommand, { regionPath, startTime }) {
  return ['-region', regionPath, ...(startTime ? ['-start-time', startTime] : []), subcommand];
}

module.exports = { buildServer, getServerArgs };
