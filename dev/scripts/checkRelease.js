/** `npm run check:release`: fails unless the checkout is fit for a store build. */
const path = require('node:path');

const { ROOT_DIRECTORY } = require('../lib/paths');
const { runScript } = require('../lib/runScript');
const { exportReleaseBundles, listBundleProblems } = require('../release/bundles');
const { hasStreetLayer } = require('../release/mapArchive');

const MAP_ARCHIVE_PATH = 'assets/map/riviera.pmtiles';

async function checkRelease() {
  if (!(await hasStreetLayer(path.join(ROOT_DIRECTORY, MAP_ARCHIVE_PATH)))) {
    throw new Error(
      `${MAP_ARCHIVE_PATH} is the default map, which has no streets. Build the full one: see docs/map.md.`,
    );
  }

  console.log('Bundling for iOS and Android…');
  // The export fails unless EXPO_PUBLIC_API_URL is an HTTPS address: see app.config.js.
  const bundles = await exportReleaseBundles();
  const problems = bundles.flatMap(listBundleProblems);
  if (problems.length > 0) throw new Error(problems.join('\n'));
  console.log('The map archive, the API address and both bundles are ready for a release.');
}

runScript(checkRelease);
