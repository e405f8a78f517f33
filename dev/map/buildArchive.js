// Usage: npm run map:build -- [EXTRACT.osm.pbf] [--output ARCHIVE.pmtiles]. See docs/map.md.
const { execFileSync } = require('node:child_process');
const { copyFileSync, mkdtempSync, readFileSync, rmSync, statSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { parseArgs } = require('node:util');

const { ARCHIVE_BOUNDS, createBaseLayers, createGroundLayer, DETAIL_BOUNDS } = require('./baseLayers');
const { addLayers } = require('./mbtiles');
const tilemakerConfig = require('./tilemaker.json');

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const BUNDLED_ARCHIVE_PATH = path.join(ROOT_DIRECTORY, 'assets/map/riviera.pmtiles');
const DEFAULT_ARCHIVE_MAX_ZOOM = 11;

function runTool(command, ...commandArguments) {
  try {
    execFileSync(command, commandArguments, { stdio: ['ignore', 'ignore', 'inherit'] });
  } catch (error) {
    throw error.code === 'ENOENT' ? new Error(`${command} is not on PATH. See docs/map.md.`) : error;
  }
}

function readCoastlineWays(extractPath, workDirectory) {
  const coastlinePath = path.join(workDirectory, 'coastline.osm.pbf');
  const geoJsonPath = path.join(workDirectory, 'coastline.geojson');
  runTool('osmium', 'tags-filter', extractPath, 'w/natural=coastline', `--output=${coastlinePath}`);
  runTool('osmium', 'export', coastlinePath, '--geometry-types=linestring', `--output=${geoJsonPath}`);
  return JSON.parse(readFileSync(geoJsonPath, 'utf8')).features.map(({ geometry }) => geometry.coordinates);
}

function runTilemaker(extractPath, mbtilesPath) {
  runTool(
    'tilemaker',
    `--input=${extractPath}`,
    `--output=${mbtilesPath}`,
    `--bbox=${DETAIL_BOUNDS.join()}`,
    `--config=${path.join(__dirname, 'tilemaker.json')}`,
    `--process=${path.join(__dirname, 'tilemaker.lua')}`,
    // An extract cuts the ways that cross its border.
    '--skip-integrity',
  );
}

function buildArchive(extractPath, workDirectory) {
  const mbtilesPath = path.join(workDirectory, 'tiles.mbtiles');
  const baseLayers = extractPath
    ? { ...createBaseLayers(readCoastlineWays(extractPath, workDirectory)), ground: createGroundLayer() }
    : createBaseLayers([]);
  if (extractPath) runTilemaker(extractPath, mbtilesPath);

  addLayers(mbtilesPath, baseLayers, {
    bounds: ARCHIVE_BOUNDS,
    minZoom: tilemakerConfig.settings.minzoom,
    maxZoom: extractPath ? tilemakerConfig.settings.maxzoom : DEFAULT_ARCHIVE_MAX_ZOOM,
    layerIds: Object.keys({ ...baseLayers, ...(extractPath && tilemakerConfig.layers) }),
    attribution: '© OpenStreetMap contributors, GeoNames',
  });

  const archivePath = path.join(workDirectory, 'tiles.pmtiles');
  const toolsDirectory = path.join(ROOT_DIRECTORY, 'server/tools');
  runTool('go', '-C', toolsDirectory, 'tool', 'go-pmtiles', 'convert', '--quiet', mbtilesPath, archivePath);
  return archivePath;
}

function main() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { output: { type: 'string', default: BUNDLED_ARCHIVE_PATH } },
  });
  const workDirectory = mkdtempSync(path.join(tmpdir(), 'mimosa-map-'));
  try {
    copyFileSync(buildArchive(positionals[0], workDirectory), values.output);
    console.log(`Wrote ${values.output} (${Math.round(statSync(values.output).size / 1024)} KB)`);
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  } finally {
    rmSync(workDirectory, { recursive: true });
  }
}

main();
