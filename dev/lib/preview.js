const fs = require('node:fs');
const path = require('node:path');

const { runExpo } = require('./commands');
const { PREVIEW_DIRECTORY, ROOT_DIRECTORY } = require('./paths');

/** Files under node_modules that the preview loads by address, because Metro cannot bundle them. */
const STATIC_MODULES = [
  'maplibre-gl/dist/maplibre-gl-worker.mjs',
  'maplibre-gl/dist/maplibre-gl-shared.mjs',
  '@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.mjs',
  '@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.wasm',
];

function copyStaticModules(outputDirectory) {
  fs.mkdirSync(outputDirectory, { recursive: true });
  for (const modulePath of STATIC_MODULES) {
    const sourcePath = path.join(ROOT_DIRECTORY, 'node_modules', modulePath);
    fs.copyFileSync(sourcePath, path.join(outputDirectory, path.basename(modulePath)));
  }
}

/** Expo exports only to a directory inside the project, so the result is moved to `outputDirectory` afterwards. */
async function exportPreview(outputDirectory) {
  const exportDirectory = path.join(PREVIEW_DIRECTORY, 'dist', String(process.pid));
  await runExpo(['export', '--platform', 'web', '--no-minify', '--output-dir', exportDirectory], {
    cwd: PREVIEW_DIRECTORY,
  });
  copyStaticModules(exportDirectory);
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  fs.renameSync(exportDirectory, outputDirectory);
}

module.exports = { copyStaticModules, exportPreview };
