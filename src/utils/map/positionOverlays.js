import { createFeatureCollection, createPointFeature } from '../geo/geometry';
import { createClearanceLayer, createDotLayer, createHaloLayer, createMarkerLayer, filterByKind } from './layers';

/**
 * Builds the overlay of the rider at `point`, which may be null: a dot, or the marker of
 * `vehicleMode` ('bus', 'train' or 'bike') while riding.
 */
export function createRiderOverlay(point, palette, vehicleMode) {
  const properties = vehicleMode ? { kind: 'vehicle', mode: vehicleMode } : { kind: 'dot' };
  return {
    id: 'rider',
    data: createFeatureCollection(point ? [createPointFeature(point, properties)] : []),
    layers: [
      createHaloLayer('rider-halo', vehicleMode ? 26 : 20, palette.rider),
      createDotLayer('rider-dot', filterByKind('dot'), {
        radius: 6.5,
        color: palette.rider,
        strokeColor: palette.markerRing,
        strokeWidth: 3,
      }),
      createClearanceLayer('rider-clearance', filterByKind('dot'), 17),
      createMarkerLayer('rider-vehicle', filterByKind('vehicle'), { 'icon-image': ['get', 'mode'] }),
    ],
  };
}

/** Builds the overlay of live vehicles of one `mode`, each with an arrow when its bearing is known. */
export function createVehicleOverlay(vehicles, mode, palette) {
  return {
    id: 'vehicles',
    data: createFeatureCollection(
      vehicles.map((vehicle) =>
        createPointFeature(vehicle, { kind: 'vehicle', ...(vehicle.bearing !== null && { bearing: vehicle.bearing }) }),
      ),
    ),
    layers: [
      createHaloLayer('vehicle-halos', 24, palette.rider),
      createMarkerLayer('vehicle-headings', ['has', 'bearing'], {
        'icon-image': 'heading',
        'icon-rotate': ['get', 'bearing'],
      }),
      createMarkerLayer('vehicle-markers', filterByKind('vehicle'), { 'icon-image': mode }),
    ],
  };
}
