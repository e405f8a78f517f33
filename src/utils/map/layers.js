import { createLabelPaint, MAP_FONT } from '../../config/map/basemapStyle';

const MARKER_SIZE_DP = 34;

export function filterByKind(kind) {
  return ['==', ['get', 'kind'], kind];
}

/** Builds a layer of marker images, which are drawn even where they overlap. */
export function createMarkerLayer(id, filter, layout) {
  return { id, type: 'symbol', filter, layout: { 'icon-allow-overlap': true, ...layout } };
}

/** Builds a layer with each feature's `name`. `layout` places it. */
export function createNameLayer(id, filter, layout, palette) {
  return {
    id,
    type: 'symbol',
    filter,
    layout: {
      'text-field': ['get', 'name'],
      'text-font': MAP_FONT,
      'text-size': 12,
      'text-max-width': 9,
      'text-justify': 'auto',
      ...layout,
    },
    paint: createLabelPaint(palette.strongLabel, palette),
  };
}

export function createDotLayer(id, filter, { radius, color, strokeColor, strokeWidth }) {
  return {
    id,
    type: 'circle',
    filter,
    paint: {
      'circle-radius': radius,
      'circle-color': color,
      'circle-stroke-color': strokeColor,
      'circle-stroke-width': strokeWidth,
    },
  };
}

export function createHaloLayer(id, radius, color) {
  return { id, type: 'circle', paint: { 'circle-radius': radius, 'circle-color': color, 'circle-opacity': 0.22 } };
}

/** Labels avoid symbols but not circles. This layer's invisible symbols, `sizeDp` wide, keep the labels below it off a dot. */
export function createClearanceLayer(id, filter, sizeDp) {
  return {
    ...createMarkerLayer(id, filter, { 'icon-image': 'bus', 'icon-size': sizeDp / MARKER_SIZE_DP }),
    paint: { 'icon-opacity': 0 },
  };
}
