/** Merges `overlays` into `mapStyle`, so that maplibre-gl applies each change as a style diff. */
export function composeStyle(mapStyle, overlays) {
  const sources = { ...mapStyle.sources };
  const layers = [...mapStyle.layers];
  for (const overlay of overlays) {
    sources[overlay.id] = { type: 'geojson', data: overlay.data, ...overlay.clusterOptions };
    for (const { beforeId, ...layer } of overlay.layers) {
      const index = beforeId ? layers.findIndex(({ id }) => id === beforeId) : layers.length;
      layers.splice(index, 0, { ...layer, source: overlay.id });
    }
  }
  return { ...mapStyle, sources, layers };
}
