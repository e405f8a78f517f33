import { readFileSync } from 'node:fs';
import path from 'node:path';

import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { unzipSync } from 'fflate';

import tilemakerConfig from '../../../../dev/map/tilemaker.json';
import { composeStyle } from '../../../../dev/preview/standins/composeStyle';
import { FIRST_RIDE, TWO_RIDE_ITINERARY } from '../../../../dev/testing/tripFixtures';
import { createBasemapStyle, MAP_FONT } from '../../../config/map/basemapStyle';
import { MAP_PALETTES } from '../../../config/map/palettes';
import { createLineFeature } from '../../geo/geometry';
import { createRiderOverlay, createVehicleOverlay } from '../positionOverlays';
import { createNetworkOverlay } from '../networkOverlay';
import { createEndpointOverlay, createItineraryOverlay } from '../routeOverlays';
import { createBikeStationOverlay, createRadiusOverlay, createStopOverlay } from '../stopOverlays';

const ASSET_URLS = { archiveUrl: 'pmtiles://file:///map.pmtiles', glyphsUrl: 'file:///{fontstack}/{range}.pbf' };
const POINT = { lat: 43.6, lon: 7.05 };

function createFullStyle(palette) {
  return composeStyle(createBasemapStyle(palette, ASSET_URLS), [
    createNetworkOverlay([{ line: FIRST_RIDE.line, feature: createLineFeature(FIRST_RIDE.geometry) }], palette, true),
    createEndpointOverlay(POINT, POINT, palette),
    createRadiusOverlay(POINT, 500, palette),
    createItineraryOverlay(TWO_RIDE_ITINERARY.legs, palette),
    createBikeStationOverlay([{ id: 'station', ...POINT }], jest.fn()),
    createStopOverlay([{ id: 'stop', name: 'Inria', mode: 'bus', ...POINT }], palette),
    createRiderOverlay(POINT, palette),
    createVehicleOverlay([{ ...POINT, bearing: 90 }], 'bus', palette),
  ]);
}

test.each(['light', 'dark'])('the %s style with every overlay conforms to the style specification', (theme) => {
  expect(validateStyleMin(createFullStyle(MAP_PALETTES[theme]))).toEqual([]);
});

test('the style has no network address', () => {
  expect(JSON.stringify(createFullStyle(MAP_PALETTES.light))).not.toMatch(/https?:/);
});

test('every text layer names the bundled font', () => {
  const textLayers = createFullStyle(MAP_PALETTES.light).layers.filter(({ layout }) => layout?.['text-field']);
  expect(new Set(textLayers.map(({ layout }) => layout['text-font']))).toEqual(new Set([MAP_FONT]));
});

test('the glyph pack has all 256 ranges of that font', () => {
  const entries = unzipSync(readFileSync(path.join(__dirname, '../../../../assets/map/glyphs.zip')));
  const [, [fontStack]] = MAP_FONT;
  const expectedNames = Array.from(
    { length: 256 },
    (_, index) => `${fontStack}/${index * 256}-${index * 256 + 255}.pbf`,
  );
  expect(Object.keys(entries)).toEqual(expectedNames);
});

test('the style draws exactly the source layers of the full archive', () => {
  const { layers } = createBasemapStyle(MAP_PALETTES.light, ASSET_URLS);
  expect(new Set(layers.flatMap((layer) => layer['source-layer'] ?? []))).toEqual(
    new Set(['ground', 'sea', 'localities', ...Object.keys(tilemakerConfig.layers)]),
  );
});

test('the ground of the full archive covers the bus routes that stand for streets', () => {
  const layerIds = createFullStyle(MAP_PALETTES.light).layers.map(({ id }) => id);
  expect(layerIds.slice(0, 4)).toEqual(['land', 'network-street-casings', 'network-streets', 'ground']);
});
