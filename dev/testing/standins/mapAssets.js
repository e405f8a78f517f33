export async function loadMapAssets() {
  return {
    archiveUrl: 'pmtiles://file:///cache/riviera.pmtiles',
    glyphsUrl: 'file:///cache/glyphs/{fontstack}/{range}.pbf',
  };
}
