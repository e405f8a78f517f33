const path = require('node:path');
const { pathToFileURL } = require('node:url');

const YAML = require('yaml');

const { readProductionRegion } = require('../feeds/region');

const GTFS_FILES = {
  envibus: 'riviera/envibus.zip',
  palmbus: 'riviera/palmbus.zip',
  sillages: 'riviera/sillages-line-a-reconstructed.zip',
  ter: 'riviera/sncf-national.zip',
};

/** Returns the production region file with every address replaced by a file in `testdataDirectory`, and no live feed. */
function buildRealRegionFile(testdataDirectory) {
  const getFileUrl = (relativePath) => pathToFileURL(path.resolve(testdataDirectory, relativePath)).href;
  const region = readProductionRegion();
  return YAML.stringify({
    ...region,
    networks: region.networks.map(({ rtFeedUrl, alertsFeedUrl, vehiclesFeedUrl, ...network }) => ({
      ...network,
      gtfsFeedUrl: getFileUrl(GTFS_FILES[network.id]),
    })),
    bikeFeedUrls: [],
    addressesUrl: getFileUrl('map/adresses-06.csv.gz'),
    streetsUrl: getFileUrl('map/sophia-2019.osm.pbf'),
  });
}

module.exports = { buildRealRegionFile };
