const fs = require('node:fs');
const path = require('node:path');

const { runExpo } = require('../lib/commands');
const { CACHE_DIRECTORY } = require('../lib/paths');

const OUTPUT_DIRECTORY = path.join(CACHE_DIRECTORY, 'release');
const MAX_BYTECODE_BYTES = 6_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|bench)\/|^\/src\/.*__tests__\//;

/** The Hermes compiler has no build for Linux on Arm. */
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

/**
 * @typedef {object} ReleaseBundle
 * @property {'ios' | 'android'} platform
 * @property {string} filePath
 * @property {number | null} bytecodeBytes Null where the bundle cannot be compiled.
 * @property {string[]} sources Paths from the project root, such as `/src/App.js`.
 */

/** @returns {Promise<ReleaseBundle[]>} The bundles that a release build embeds. */
async function exportReleaseBundles(env) {
  const bytecodeArgs = HAS_HERMES_COMPILER ? [] : ['--no-bytecode'];
  await runExpo(['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...bytecodeArgs], { env });

  const readJson = (relativePath) => JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
  return Object.entries(readJson('metadata.json').fileMetadata).map(([platform, { bundle }]) => {
    const filePath = path.join(OUTPUT_DIRECTORY, bundle);
    const bytecodeBytes = HAS_HERMES_COMPILER ? fs.statSync(filePath).size : null;
    return { platform, filePath, bytecodeBytes, sources: readJson(`${bundle}.map`).sources };
  });
}

/** @param {ReleaseBundle} bundle */
function listBundleProblems({ platform, bytecodeBytes, sources }) {
  const problems = sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `The ${platform} bundle contains the development file ${source}.`);
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    problems.push(`The ${platform} bundle has ${bytecodeBytes} bytes of bytecode; the limit is ${MAX_BYTECODE_BYTES}.`);
  }
  return problems;
}

module.exports = { exportReleaseBundles, listBundleProblems };
