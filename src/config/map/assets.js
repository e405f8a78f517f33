export const MAP_ARCHIVE = require('../../../assets/map/riviera.pmtiles');

/** A zip file with one `{fontstack}/{range}.pbf` entry for each of the 256 glyph ranges. */
export const GLYPH_PACK = require('../../../assets/map/glyphs.zip');

/** Keys are the `icon-image` values of the map layers. */
export const MARKER_IMAGES = {
  bus: require('../../../assets/map/markers/bus.png'),
  train: require('../../../assets/map/markers/train.png'),
  bike: require('../../../assets/map/markers/bike.png'),
  destination: require('../../../assets/map/markers/destination.png'),
  heading: require('../../../assets/map/markers/heading.png'),
};
