import { Asset } from 'expo-asset';
import { unzipSync } from 'fflate';
import { addProtocol } from 'maplibre-gl';
import { FileSource, PMTiles, Protocol } from 'pmtiles';

import { GLYPH_PACK, MAP_ARCHIVE } from '../../../src/config/map/assets';

const ARCHIVE_NAME = 'basemap';
const GLYPH_URL_PREFIX = 'glyphs://';

async function fetchAsset(assetModule) {
  const response = await fetch(Asset.fromModule(assetModule).uri);
  return response.arrayBuffer();
}

/** Serves the phone's tile archive and glyph pack to maplibre-gl from memory. */
export async function loadMapAssets() {
  const [archive, glyphPack] = await Promise.all([MAP_ARCHIVE, GLYPH_PACK].map(fetchAsset));

  const protocol = new Protocol();
  protocol.add(new PMTiles(new FileSource(new File([archive], ARCHIVE_NAME))));
  addProtocol('pmtiles', protocol.tile);

  const ranges = unzipSync(new Uint8Array(glyphPack));
  addProtocol('glyphs', async ({ url }) => ({ data: ranges[url.slice(GLYPH_URL_PREFIX.length)].slice().buffer }));

  return { archiveUrl: `pmtiles://${ARCHIVE_NAME}`, glyphsUrl: `${GLYPH_URL_PREFIX}{fontstack}/{range}.pbf` };
}
