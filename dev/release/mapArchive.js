const { openAsBlob } = require('node:fs');

const { FileSource, PMTiles } = require('pmtiles');

/** The default archive has the sea and localities only; one built from OpenStreetMap adds a `streets` layer. */
async function hasStreetLayer(archivePath) {
  const archive = new PMTiles(new FileSource(await openAsBlob(archivePath)));
  const { vector_layers: layers } = await archive.getMetadata();
  return layers.some(({ id }) => id === 'streets');
}

module.exports = { hasStreetLayer };
