import polyline from '@mapbox/polyline';

import { translatePoint } from './distance';

const CIRCLE_SEGMENT_COUNT = 64;
const MIN_VIEW_RADIUS_M = 120;

/** Converts the API's `[lat, lon]` to a point. */
export function toPoint([lat, lon]) {
  return { lat, lon };
}

/** Converts a point to GeoJSON's `[lon, lat]`. */
export function toLonLat({ lat, lon }) {
  return [lon, lat];
}

export function decodePath(encodedPolyline) {
  return polyline.decode(encodedPolyline).map(toPoint);
}

/** Returns the [west, south, east, north] of `points`, reaching at least `minRadiusM` from its centre. */
export function computeBounds(points, minRadiusM = MIN_VIEW_RADIUS_M) {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lon } of points) {
    west = Math.min(west, lon);
    south = Math.min(south, lat);
    east = Math.max(east, lon);
    north = Math.max(north, lat);
  }
  const center = { lat: (south + north) / 2, lon: (west + east) / 2 };
  const southWest = translatePoint(center, -minRadiusM, -minRadiusM);
  const northEast = translatePoint(center, minRadiusM, minRadiusM);
  return [
    Math.min(west, southWest.lon),
    Math.min(south, southWest.lat),
    Math.max(east, northEast.lon),
    Math.max(north, northEast.lat),
  ];
}

export function extendBounds([west, south, east, north], { lat, lon }) {
  return [Math.min(west, lon), Math.min(south, lat), Math.max(east, lon), Math.max(north, lat)];
}

export function createFeatureCollection(features) {
  return { type: 'FeatureCollection', features };
}

export function createPointFeature(point, properties = {}) {
  return { type: 'Feature', properties, geometry: { type: 'Point', coordinates: toLonLat(point) } };
}

export function createLineFeature(encodedPolyline, properties = {}) {
  return { type: 'Feature', properties, geometry: polyline.toGeoJSON(encodedPolyline) };
}

export function createCircleFeature(center, radiusM) {
  const ring = Array.from({ length: CIRCLE_SEGMENT_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / CIRCLE_SEGMENT_COUNT;
    return toLonLat(translatePoint(center, radiusM * Math.cos(angle), radiusM * Math.sin(angle)));
  });
  return { type: 'Feature', properties: {}, geometry: { type: 'Polygon', coordinates: [[...ring, ring[0]]] } };
}

/** Returns the bounds of the geometry of `legs`. */
export function computeLegBounds(legs) {
  return computeBounds(legs.flatMap(({ geometry }) => decodePath(geometry)));
}
