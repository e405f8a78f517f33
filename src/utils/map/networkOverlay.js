import {
  FIRST_LABEL_LAYER_ID,
  GROUND_LAYER_ID,
  interpolateByZoom,
  ROUND_LINE_LAYOUT,
} from '../../config/map/basemapStyle';
import { mixColors } from '../color';
import { createFeatureCollection } from '../geo/geometry';
import { filterByKind } from './layers';

/**
 * The share of a line's own colour in its tint. The rest is a mid-tone, which keeps any colour visible and soft.
 * The tint is opaque, because translucent lines darken where they share a street.
 */
const TINT_STRENGTH = 0.5;

/** Railway feeds have no shapes, and a straight line between two stations is misleading at street level. */
const TRAIN_MAX_ZOOM = 13;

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
 * @param {{line: {mode: string, colour: string}, feature: object}[]} routes
 */
export function createNetworkOverlay(routes, palette, showsLines) {
  return {
    id: 'network',
    data: createFeatureCollection(
      routes.map(({ line, feature }) => ({
        ...feature,
        properties: { kind: line.mode, tint: mixColors(line.colour, palette.lineTint, TINT_STRENGTH) },
      })),
    ),
    layers: [...createStreetLayers(palette), ...(showsLines ? createTintedLayers() : [])],
  };
}
