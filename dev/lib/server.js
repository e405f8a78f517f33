/** Builds and runs the server's development entry point. */
const { runCommand } = require('./commands');
const { SERVER_DIRECTORY } = require('./paths');
const { findGo } = require('./prerequisites');

/** With cgo, the OpenStreetMap reader would need pkg-config and the zlib headers. */
const GO_ENV = { CGO_ENABLED: '0' };

async function buildServer(binaryPath) {
  await runCommand(findGo(), ['build', '-buildvcs=false', '-o', binaryPath, './dev'], {
    cwd: SERVER_DIRECTORY,
    env: GO_ENV,
  });
}

/** @param {'migrate' | 'import' | 'serve'} subcommand */
function getServerArgs(subcommand, { regionPath, startTime }) {
  return ['-region', regionPath, ...(startTime ? ['-start-time', startTime] : []), subcommand];
}

module.exports = { GO_ENV, buildServer, getServerArgs };
