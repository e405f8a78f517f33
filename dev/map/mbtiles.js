const { gunzipSync, gzipSync } = require('node:zlib');

const Database = require('better-sqlite3');
const { default: GeoJSONVT } = require('geojson-vt');
const { fromGeojsonVt } = require('vt-pbf');

const SCHEMA = `
  CREATE TABLE IF NOT EXISTS metadata (name TEXT UNIQUE, value TEXT);
  CREATE TABLE IF NOT EXISTS tiles (
    zoom_level INTEGER, tile_column INTEGER, tile_row INTEGER, tile_data BLOB,
    UNIQUE (zoom_level, tile_column, tile_row)
  );`;

function toTileXY(lon, lat, zoom) {
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return [(lon + 180) / 360, (1 - mercatorY / Math.PI) / 2].map((fraction) => Math.floor(fraction * 2 ** zoom));
}

function* listTiles([west, south, east, north], minZoom, maxZoom) {
  for (let zoom = minZoom; zoom <= maxZoom; zoom += 1) {
    const [minX, minY] = toTileXY(west, north, zoom);
    const [maxX, maxY] = toTileXY(east, south, zoom);
    for (let x = minX; x <= maxX; x += 1) {
      for (let y = minY; y <= maxY; y += 1) yield [zoom, x, y];
    }
  }
}

function writeTiles(database, geoJsonByLayer, { bounds, minZoom, maxZoom }) {
  const indexes = Object.entries(geoJsonByLayer).map(([id, data]) => [id, new GeoJSONVT(data, { maxZoom })]);
  const select = database
    .prepare('SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?')
    .pluck();
  const replace = database.prepare('REPLACE INTO tiles VALUES (?, ?, ?, ?)');

  for (const [zoom, x, y] of listTiles(bounds, minZoom, maxZoom)) {
    const layers = indexes.map(([id, index]) => [id, index.getTile(zoom, x, y)]).filter(([, tile]) => tile);
    const addedLayers = fromGeojsonVt(Object.fromEntries(layers), { version: 2 });
    // MBTiles counts rows from the south.
    const address = [zoom, x, 2 ** zoom - 1 - y];
    const existingTile = select.get(address);
    // A vector tile is a sequence of layers, so two tiles merge by concatenation.
    const tile = existingTile ? Buffer.concat([gunzipSync(existingTile), addedLayers]) : addedLayers;
    replace.run(address, gzipSync(tile));
  }
}

function writeMetadata(database, { bounds, minZoom, maxZoom, layerIds, attribution }) {
  const metadata = {
    name: 'Mimosa',
    format: 'pbf',
    bounds: bounds.join(),
    minzoom: String(minZoom),
    maxzoom: String(maxZoom),
    attribution,
    json: JSON.stringify({ vector_layers: layerIds.map((id) => ({ id, fields: {} })) }),
  };
  database.exec('DELETE FROM metadata');
  const insert = database.prepare('INSERT INTO metadata VALUES (?, ?)');
  Object.entries(metadata).forEach((entry) => insert.run(entry));
}

/** Adds GeoJSON source layers to the MBTiles file at `filePath`, which is created when it does not exist. */
function addLayers(filePath, geoJsonByLayer, tileset) {
  const database = new Database(filePath);
  database.exec(SCHEMA);
  database.transaction(() => {
    writeTiles(database, geoJsonByLayer, tileset);
    writeMetadata(database, tileset);
  })();
  database.close();
}

module.exports = { addLayers };
