import { FIRST_LABEL_LAYER_ID, interpolateByZoom, ROUND_LINE_LAYOUT } from '../../config/map/basemapStyle';
import { getContrastRatio } from '../color';
import { measureDistanceToBoundsM } from '../geo/distance';
import {
  computeBounds,
  createFeatureCollection,
  createLineFeature,
  createPointFeature,
  toPoint,
} from '../geo/geometry';
import { chooseLabelAnchors } from './labelAnchors';
import { createClearanceLayer, createDotLayer, createMarkerLayer, createNameLayer, filterByKind } from './layers';

const ROUTE_WIDTH = 5;
const CASING_WIDTH = 8;
const MIN_ROUTE_CONTRAST = 2;

/** A stop stands beside the shape that a frame is fitted to. */
const FRAME_TOLERANCE_M = 50;

/** Returns the colours of a route. One that is close to the land's colour gets a contrasting casing. */
function getRouteColors(color, palette) {
  const isFaint = getContrastRatio(color, palette.land) < MIN_ROUTE_CONTRAST;
  return { color, casingColor: isFaint ? palette.contrastCasing : palette.routeCasing };
}

function createOriginLayer(id, palette) {
  return createDotLayer(id, filterByKind('origin'), {
    radius: 7,
    color: palette.origin,
    strokeColor: palette.markerRing,
    strokeWidth: 2.5,
  });
}

function createRouteLayers(palette) {
  const createLine = (id, kind, paint) => ({
    id,
    type: 'line',
    beforeId: FIRST_LABEL_LAYER_ID,
    filter: filterByKind(kind),
    layout: ROUND_LINE_LAYOUT,
    paint,
  });
  const createName = (id, kind, offsetEm, layout) =>
    createNameLayer(
      id,
      filterByKind(kind),
      { 'text-anchor': ['get', 'anchor'], 'text-radial-offset': offsetEm, ...layout },
      palette,
    );
  const stopColors = { color: palette.stopFill, strokeColor: palette.stopStroke };
  // These are too many to move a town's name aside, so they are drawn under it.
  const createMinorDots = (id, kind, minZoom) => ({
    ...createDotLayer(id, filterByKind(kind), {
      ...stopColors,
      radius: interpolateByZoom(minZoom, 1.6, 15, 4.5),
      strokeWidth: interpolateByZoom(minZoom, 0.6, 15, 2),
    }),
    beforeId: FIRST_LABEL_LAYER_ID,
    minzoom: minZoom,
  });

  return [
    // A dash of length 0 with round caps is a dot.
    createLine('route-walks', 'walk', { 'line-color': palette.walk, 'line-width': 4.5, 'line-dasharray': [0, 1.8] }),
    createLine('route-casings', 'ride', { 'line-color': ['get', 'casingColor'], 'line-width': CASING_WIDTH }),
    createLine('route-rides', 'ride', { 'line-color': ['get', 'color'], 'line-width': ROUTE_WIDTH }),
    createMinorDots('route-stops', 'stop', 10.5),
    createMinorDots('route-stations', 'station', 8),
    createDotLayer('route-key-stops', filterByKind('keyStop'), { ...stopColors, radius: 5, strokeWidth: 2.5 }),
    createOriginLayer('route-origin', palette),
    createClearanceLayer('route-key-stop-clearances', ['any', filterByKind('keyStop'), filterByKind('origin')], 18),
    { ...createName('route-stop-names', 'stop', 0.9), minzoom: 12.5 },
    { ...createName('route-station-names', 'station', 0.9), minzoom: 10.8 },
    createName('route-key-stop-names', 'keyStop', 1.5, { 'text-padding': 0 }),
    createName('route-destination', 'destination', 1.6, {
      'icon-image': 'destination',
      'icon-allow-overlap': true,
      'text-optional': true,
    }),
  ];
}

/**
 * Builds a point feature for each of `waypoints`, which are `{point, name, ...properties}` in travel order.
 * Those outside `frame` lose their name, which the edge of the map could cut.
 */
function createWaypointFeatures(waypoints, frame) {
  const points = waypoints.map(({ point }) => point);
  const anchors = chooseLabelAnchors(points, frame ?? computeBounds(points));
  return waypoints.map(({ point, name, ...properties }, index) => {
    const isInFrame = !frame || measureDistanceToBoundsM(point, frame) <= FRAME_TOLERANCE_M;
    return createPointFeature(point, { ...properties, name: isInFrame ? name : '', anchor: anchors[index] });
  });
}

function createLegFeature(leg, palette) {
  if (leg.mode === 'walk') return createLineFeature(leg.geometry, { kind: 'walk' });
  return createLineFeature(leg.geometry, {
    kind: 'ride',
    ...getRouteColors(leg.line?.colour ?? palette.bike, palette),
  });
}

function listWaypoints(legs) {
  const lastLeg = legs.at(-1);
  return [
    ...legs.flatMap((leg, legIndex) => [
      {
        point: toPoint(leg.fromCoord),
        kind: legIndex === 0 && leg.mode === 'walk' ? 'origin' : 'keyStop',
        name: leg.from.name,
      },
      ...leg.intermediateStops
        .filter(({ isSkipped }) => !isSkipped)
        .map(({ coord, name }) => ({ point: toPoint(coord), kind: leg.mode === 'train' ? 'station' : 'stop', name })),
    ]),
    { point: toPoint(lastLeg.toCoord), kind: 'destination', name: lastLeg.to.name },
  ];
}

/** Builds the overlay of an itinerary's legs, stops and endpoints. `frame` is the bounds that the camera fits, if any. */
export function createItineraryOverlay(legs, palette, frame) {
  return {
    id: 'route',
    data: createFeatureCollection([
      ...legs.map((leg) => createLegFeature(leg, palette)),
      ...createWaypointFeatures(listWaypoints(legs), frame),
    ]),
    layers: createRouteLayers(palette),
  };
}

/** Builds the overlay of a search's two ends. Each is a point, or null. */
export function createEndpointOverlay(origin, destination, palette) {
  return {
    id: 'endpoints',
    data: createFeatureCollection(
      Object.entries({ origin, destination }).flatMap(([kind, point]) =>
        point ? createPointFeature(point, { kind }) : [],
      ),
    ),
    layers: [
      createOriginLayer('endpoint-origin', palette),
      createClearanceLayer('endpoint-origin-clearance', filterByKind('origin'), 18),
      createMarkerLayer('endpoint-destination', filterByKind('destination'), { 'icon-image': 'destination' }),
    ],
  };
}

/** Builds the overlay of a line's shapes and stops. The termini and the highlighted stop are always named. */
export function createLineOverlay({ line, shapes, stops, highlightedStopId, onStopPress }, palette) {
  // A loop calls at some stops twice.
  const isFirstCall = ({ properties }, index) => stops.findIndex(({ id }) => id === properties.stopId) === index;
  const keyStopIds = [stops[0]?.id, stops.at(-1)?.id, highlightedStopId];
  return {
    id: 'route',
    data: createFeatureCollection([
      ...shapes.map((shape) => createLineFeature(shape, { kind: 'ride', ...getRouteColors(line.colour, palette) })),
      ...createWaypointFeatures(
        stops.map((stop) => ({
          point: stop,
          kind: keyStopIds.includes(stop.id) ? 'keyStop' : 'stop',
          name: stop.name,
          stopId: stop.id,
        })),
      ).filter(isFirstCall),
    ]),
    layers: createRouteLayers(palette),
    onFeaturePress: onStopPress && (({ properties }) => properties.stopId && onStopPress(properties.stopId)),
  };
}
