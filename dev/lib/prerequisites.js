const which = require('which');

const CHROMIUM_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function findCommand(commands, missingMessage) {
  const commandPath = commands.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!commandPath) throw new Error(missingMessage);
  return commandPath;
}

function findGo() {
  return findCommand(['go'], 'Go was not found. Install it and add it to PATH.');
}

function findChromium() {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  return findCommand(commands, 'Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.');
}

module.exports = { findChromium, findGo };
