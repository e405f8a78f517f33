import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { unzipSync } from 'fflate';

import { GLYPH_PACK, MAP_ARCHIVE } from '../config/map/assets';

/** Unpacks the glyph ranges once per asset hash, and resolves with their directory. */
async function unpackGlyphs(glyphPack) {
  // Android evicts cache files one at a time, and one missing range blanks every tile that needs it.
  const directory = new Directory(Paths.document, `glyphs-${glyphPack.hash}`);
  // Written last, so that an interrupted run starts again.
  const completionMarker = new File(directory, 'complete');
  if (completionMarker.exists) return directory;

  const ranges = unzipSync(await new File(glyphPack.localUri).bytes());
  for (const [path, bytes] of Object.entries(ranges)) {
    const file = new File(directory, path);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
  }
  completionMarker.create();
  return directory;
}

/** Resolves with the local addresses of the bundled tiles and glyphs. */
export async function loadMapAssets() {
  const [archive, glyphPack] = await Asset.loadAsync([MAP_ARCHIVE, GLYPH_PACK]);
  const glyphDirectory = await unpackGlyphs(glyphPack);
  return {
    archiveUrl: `pmtiles://${archive.localUri}`,
    // Paths.join would percent-encode the braces.
    glyphsUrl: `${glyphDirectory.uri.replace(/\/$/, '')}/{fontstack}/{range}.pbf`,
  };
}
