import { FIRST_LABEL_LAYER_ID, interpolateByZoom, MAP_FONT } from '../../config/map/basemapStyle';
import { createCircleFeature, createFeatureCollection, createPointFeature } from '../geo/geometry';
import { createClearanceLayer, createDotLayer, createMarkerLayer, createNameLayer, filterByKind } from './layers';

const IS_CLUSTER = ['has', 'point_count'];
const IS_SINGLE = ['!', IS_CLUSTER];
const CLUSTER_OPTIONS = { cluster: true, clusterRadius: 52, clusterMaxZoom: 13 };
const NAME_LAYOUT = {
  'text-variable-anchor': ['literal', ['top', 'bottom', 'left', 'right']],
  'text-radial-offset': 1.55,
  'text-padding': 0,
};
const LANDMARK_MIN_ZOOM = 13;
/** Markers reach their full size only at the zoom where the stops of a town centre no longer overlap. */
const MARKER_LAYOUT = { 'icon-size': interpolateByZoom(14, 0.72, 16.5, 1), 'icon-padding': 0 };

function createStopMarkerLayer(mode) {
  return createMarkerLayer(`${mode}-stop-markers`, filterByKind(mode), { 'icon-image': mode, ...MARKER_LAYOUT });
}

/** Builds the overlay of every stop, clustered when zoomed out. */
export function createStopOverlay(stops, palette, onFeaturePress) {
  return {
    id: 'stops',
    data: createFeatureCollection(
      stops.map((stop) => createPointFeature(stop, { stopId: stop.id, name: stop.name, kind: stop.mode })),
    ),
    clusterOptions: CLUSTER_OPTIONS,
    layers: [
      // Names are under the markers, in a layer of their own, so that a name is hidden rather than a marker.
      { ...createNameLayer('stop-names', IS_SINGLE, NAME_LAYOUT, palette), minzoom: 12 },
      createStopMarkerLayer('bus'),
      createStopMarkerLayer('train'),
      createClearanceLayer('stop-cluster-clearances', IS_CLUSTER, 34),
      createDotLayer('stop-clusters', IS_CLUSTER, {
        radius: ['step', ['get', 'point_count'], 13, 10, 16, 100, 19],
        color: palette.cluster,
        strokeColor: palette.markerRing,
        strokeWidth: 2,
      }),
      {
        id: 'stop-cluster-counts',
        type: 'symbol',
        filter: IS_CLUSTER,
        layout: {
          'text-field': ['to-string', ['get', 'point_count']],
          'text-font': MAP_FONT,
          'text-size': 13,
          'text-allow-overlap': true,
        },
        paint: { 'text-color': palette.markerRing },
      },
    ],
    onFeaturePress,
  };
}

/** Builds the overlay of stops as landmarks: it ignores taps, and is hidden at the zooms that would cluster it. */
export function createStopLandmarkOverlay(stops, palette) {
  const { layers, clusterOptions, ...overlay } = createStopOverlay(stops, palette);
  return { ...overlay, layers: layers.map((layer) => ({ ...layer, minzoom: LANDMARK_MIN_ZOOM })) };
}

export function createBikeStationOverlay(stations, onStationPress) {
  return {
    id: 'bike-stations',
    data: createFeatureCollection(stations.map((station) => createPointFeature(station, { stationId: station.id }))),
    layers: [
      {
        id: 'bike-station-markers',
        type: 'symbol',
        minzoom: LANDMARK_MIN_ZOOM,
        // Unlike stops, these are hidden where they would overlap: parking zones can be 50 m apart.
        layout: { 'icon-image': 'bike', ...MARKER_LAYOUT },
      },
    ],
    onFeaturePress: ({ properties }) => onStationPress(stations.find(({ id }) => id === properties.stationId)),
  };
}

/** Builds the overlay of the circle of `radiusM` around `center`, which may be null. */
export function createRadiusOverlay(center, radiusM, palette) {
  const beforeId = FIRST_LABEL_LAYER_ID;
  return {
    id: 'radius',
    data: createFeatureCollection(center ? [createCircleFeature(center, radiusM)] : []),
    layers: [
      { id: 'radius-fill', type: 'fill', beforeId, paint: { 'fill-color': palette.rider, 'fill-opacity': 0.05 } },
      {
        id: 'radius-outline',
        type: 'line',
        beforeId,
        paint: { 'line-color': palette.rider, 'line-opacity': 0.55, 'line-width': 1.2, 'line-dasharray': [4, 3] },
      },
    ],
  };
}
