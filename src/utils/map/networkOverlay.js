import {
  FIRST_LABEL_LAYER_ID,
  GROUND_LAYER_ID,
  interpolateByZoom,
  ROUND_LINE_LAYOUT,
} from '../../config/map/basemapStyle';
import { createFeatureCollection } from '../geo/geometry';
import { filterByKind } from './layers';

/** The share of a line's own colour in its tint. The rest is a mid-tone, which keeps any colour visible and soft. */
const TINT_STRENGTH = 0.5;

/** Railway feeds have no shapes, and a straight line between two stations is misleading at street level. */
const TRAIN_MAX_ZOOM = 13;

/** Mixes two `#RRGGBB` colours. The result is opaque, because translucent lines darken where they share a street. */
function mixColors(color, otherColor, colorShare) {
  const readChannel = (hexColor, index) => parseInt(hexColor.slice(index, index + 2), 16);
  const channels = [1, 3, 5].map((index) =>
    Math.round(readChannel(color, index) * colorShare + readChannel(otherColor, index) * (1 - colorShare)),
  );
  return `rgb(${channels.join()})`;
}

function createLineLayer(id, mode, beforeId, color, width) {
  return {
    id,
    type: 'line',
    beforeId,
    filter: filterByKind(mode),
    layout: ROUND_LINE_LAYOUT,
    paint: { 'line-color': color, 'line-width': width },
  };
}

function createStreetLayers(palette) {
  const createStreet = (id, color, extraWidth) => {
    const width = interpolateByZoom(9, 1.2 + extraWidth, 14, 4.5 + extraWidth, 18, 20 + extraWidth);
    return createLineLayer(id, 'bus', GROUND_LAYER_ID, color, width);
  };
  return [
    createStreet('network-street-casings', palette.streetCasing, 1.5),
    createStreet('network-streets', palette.street, 0),
  ];
}

function createTintedLayers() {
  const createTintedLine = (id, mode, width) => createLineLayer(id, mode, FIRST_LABEL_LAYER_ID, ['get', 'tint'], width);
  return [
    createTintedLine('network-bus-lines', 'bus', interpolateByZoom(9, 1, 14, 2, 18, 5)),
    { ...createTintedLine('network-train-lines', 'train', 2), maxzoom: TRAIN_MAX_ZOOM },
  ];
}

/**
 * Builds the overlay of the whole network. Bus routes are drawn as streets wherever the archive has none.
 * With `showsLines`, every line is also drawn in a tint of its colour.
 *
 * @param {{line: {mode: string, colour: string}, geometry: object}[]} routes
 */
export function createNetworkOverlay(routes, palette, showsLines) {
  return {
    id: 'network',
    data: createFeatureCollection(
      routes.map(({ line, geometry }) => ({
        type: 'Feature',
        properties: { kind: line.mode, tint: mixColors(line.colour, palette.lineTint, TINT_STRENGTH) },
        geometry,
      })),
    ),
    layers: [...createStreetLayers(palette), ...(showsLines ? createTintedLayers() : [])],
  };
}
