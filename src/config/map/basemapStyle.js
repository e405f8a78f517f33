const SOURCE_ID = 'basemap';

/**
 * The only font stack in the glyph pack: a text layer without it would request a missing one.
 * It is a `literal` because the native Layer reads any array that starts with a string as an expression.
 */
export const MAP_FONT = ['literal', ['Outfit']];

/** Overlay layers with this `beforeId` are drawn above the streets and below every name. */
export const FIRST_LABEL_LAYER_ID = 'street-labels';

/** Overlay layers with this `beforeId` are hidden wherever the archive has streets. */
export const GROUND_LAYER_ID = 'ground';

export const ROUND_LINE_LAYOUT = { 'line-cap': 'round', 'line-join': 'round' };

/** Builds an expression that interpolates between alternating zoom and value arguments. */
export function interpolateByZoom(...stops) {
  return ['interpolate', ['exponential', 1.5], ['zoom'], ...stops];
}

export function createLabelPaint(color, palette) {
  return { 'text-color': color, 'text-halo-color': palette.labelHalo, 'text-halo-width': 2 };
}

function matchStreetClass(major, secondary, minor, service) {
  return ['match', ['get', 'class'], 'major', major, 'secondary', secondary, 'minor', minor, service];
}

function createStreetWidth(extraWidth) {
  const createWidths = (...widths) => matchStreetClass(...widths.map((width) => width + extraWidth));
  return interpolateByZoom(
    9,
    createWidths(1, 0.4, 0, 0),
    14,
    createWidths(5, 3.5, 2, 0.8),
    18,
    createWidths(26, 20, 14, 7),
  );
}

function createGroundLayers(palette) {
  const isPath = ['==', ['get', 'class'], 'path'];
  const createFill = (id, color) => ({ id, type: 'fill', 'source-layer': id, paint: { 'fill-color': color } });
  const createStreetLine = (id, color, extraWidth) => ({
    id,
    type: 'line',
    'source-layer': 'streets',
    filter: ['!', isPath],
    layout: ROUND_LINE_LAYOUT,
    paint: { 'line-color': color, 'line-width': createStreetWidth(extraWidth) },
  });

  return [
    createFill(GROUND_LAYER_ID, palette.land),
    createFill('green', palette.green),
    createFill('sea', palette.water),
    {
      id: 'shore',
      type: 'line',
      'source-layer': 'sea',
      paint: { 'line-color': palette.shore, 'line-width': interpolateByZoom(9, 0.8, 16, 2) },
    },
    createFill('water', palette.water),
    createFill('buildings', palette.building),
    {
      id: 'paths',
      type: 'line',
      'source-layer': 'streets',
      filter: isPath,
      paint: {
        'line-color': palette.path,
        'line-width': interpolateByZoom(14, 0.7, 18, 2),
        'line-dasharray': [3, 2],
      },
    },
    { ...createStreetLine('street-casings', palette.streetCasing, 1.5), minzoom: 12 },
    createStreetLine('streets', palette.street, 0),
    {
      id: 'rail',
      type: 'line',
      'source-layer': 'rail',
      paint: { 'line-color': palette.rail, 'line-width': interpolateByZoom(9, 0.8, 18, 3) },
    },
  ];
}

function createLabelLayers(palette) {
  const createLabel = (id, sourceLayer, layout) => ({
    id,
    type: 'symbol',
    'source-layer': sourceLayer,
    layout: { 'text-field': ['get', 'name'], 'text-font': MAP_FONT, 'text-size': 12, ...layout },
    paint: createLabelPaint(palette.label, palette),
  });
  const isTown = ['get', 'isTown'];
  // A town's name moves above or below a marker that covers its centre.
  const townLayout = {
    'text-size': 14,
    'text-variable-anchor': ['center', 'bottom', 'top'],
    'text-radial-offset': 1.9,
  };

  return [
    { ...createLabel(FIRST_LABEL_LAYER_ID, 'streets', { 'symbol-placement': 'line' }), minzoom: 14 },
    { ...createLabel('district-labels', 'districts', { 'text-padding': 16 }), minzoom: 13, maxzoom: 16 },
    {
      ...createLabel('village-labels', 'localities', { 'text-padding': 10 }),
      filter: ['!', isTown],
      minzoom: 10.5,
      maxzoom: 16,
    },
    { ...createLabel('town-labels', 'localities', townLayout), filter: isTown, minzoom: 8, maxzoom: 15 },
  ];
}

/**
 * Builds the MapLibre style of the bundled archive. The default archive has only the `sea` and
 * `localities` source layers, and the other layers then draw nothing.
 *
 * @param {import('./palettes').MapPalette} palette
 * @param {{archiveUrl: string, glyphsUrl: string}} assetUrls
 */
export function createBasemapStyle(palette, { archiveUrl, glyphsUrl }) {
  const tileLayers = [...createGroundLayers(palette), ...createLabelLayers(palette)];
  return {
    version: 8,
    glyphs: glyphsUrl,
    sources: { [SOURCE_ID]: { type: 'vector', url: archiveUrl } },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': palette.land } },
      ...tileLayers.map((layer) => ({ ...layer, source: SOURCE_ID })),
    ],
  };
}
