const fs = require('node:fs');
const path = require('node:path');

const YAML = require('yaml');

const { SERVER_DIRECTORY } = require('../lib/paths');

const PRODUCTION_REGION_PATH = path.join(SERVER_DIRECTORY, 'config/riviera.yaml');

function readProductionRegion() {
  return YAML.parse(fs.readFileSync(PRODUCTION_REGION_PATH, 'utf8'));
}

/** Returns the region file of the sample. Names, colours and ticketing are those of the production region. */
function buildSampleRegionFile(baseUrl) {
  const { timezone, boundingBox, networks, dataSources } = readProductionRegion();
  return YAML.stringify({
    timezone,
    boundingBox,
    isSample: true,
    networks: networks.map(({ id, name, area, colour, ticketing, lineNamePrefix }) => ({
      id,
      name,
      area,
      colour,
      ticketing,
      lineNamePrefix,
      gtfsFeedUrl: `${baseUrl}/${id}/gtfs.zip`,
      rtFeedUrl: `${baseUrl}/${id}/trip-updates.pb`,
      alertsFeedUrl: `${baseUrl}/${id}/alerts.pb`,
      vehiclesFeedUrl: `${baseUrl}/${id}/vehicle-positions.pb`,
    })),
    bikeFeedUrls: [`${baseUrl}/gbfs/gbfs.json`],
    addressesUrl: `${baseUrl}/addresses.csv.gz`,
    dataSources,
  });
}

module.exports = { buildSampleRegionFile, readProductionRegion };
