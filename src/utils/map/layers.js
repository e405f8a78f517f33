import { createLabelPaint, MAP_FONT } from '../../config/map/basemapStyle';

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
