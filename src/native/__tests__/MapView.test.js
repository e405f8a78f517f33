import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import { TWO_RIDE_ITINERARY } from '../../../dev/testing/tripFixtures';
import { MAP_PALETTES } from '../../config/map/palettes';
import { createRiderOverlay } from '../../utils/map/positionOverlays';
import { createItineraryOverlay } from '../../utils/map/routeOverlays';
import { createStopOverlay } from '../../utils/map/stopOverlays';
import { MapView } from '../MapView';

// The library's JavaScript runs unchanged, down to its native modules and views.
const mockSetStop = jest.fn();
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const mapLibreModule = { setStop: (...args) => mockSetStop(...args), onLog: () => ({ remove() {} }) };
  return {
    ...registry,
    getEnforcing: (name) => (name.startsWith('MLRN') ? mapLibreModule : registry.getEnforcing(name)),
  };
});
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererProxy'),
  findNodeHandle: () => 1,
}));

const PALETTE = MAP_PALETTES.light;
const PADDING = { top: 0, right: 0, bottom: 300, left: 0 };
const FIRST_CAMERA = { bounds: [7, 43.5, 7.1, 43.6], padding: PADDING };
const SECOND_CAMERA = { center: [7.05, 43.6], zoom: 15, padding: PADDING };
const STOPS = [{ id: 'envibus:inria', name: 'Inria', mode: 'bus', lat: 43.6, lon: 7.05 }];

const findNativeViews = (pattern) => screen.root.findAll(({ type }) => typeof type === 'string' && pattern.test(type));
const getNativeMap = () => findNativeViews(/^MLRN.*MapView$/)[0];
const emitEvent = (view, propName, nativeEvent) => act(() => view.props[propName]({ nativeEvent }));

function renderMap(props) {
  const baseProps = { mapStyle: { version: 8 }, overlays: [], camera: FIRST_CAMERA, cameraDurationMs: 500, ...props };
  render(<MapView {...baseProps} />);
  fireEvent(screen.root, 'layout');
  return (changes) => screen.rerender(<MapView {...baseProps} {...changes} />);
}

beforeEach(() => {
  mockSetStop.mockClear();
  jest.spyOn(Image, 'resolveAssetSource').mockReturnValue({ uri: 'marker', scale: 3 });
});

test('passes the style as JSON and the first camera as the initial view state', () => {
  renderMap();
  expect(getNativeMap().props.mapStyle).toBe('{"version":8}');
  expect(findNativeViews(/^MLRNCamera$/)[0].props.initialViewState).toEqual(FIRST_CAMERA);
});

test('converts every layer of an overlay and attaches it to its source', () => {
  const overlay = createItineraryOverlay(TWO_RIDE_ITINERARY.legs, PALETTE);
  renderMap({ overlays: [overlay] });
  expect(findNativeViews(/^MLRNLayer$/).map(({ props }) => [props.id, props.layerType, props.source])).toEqual(
    overlay.layers.map(({ id, type }) => [id, type, 'route']),
  );
});

test('passes a numeric icon-padding as the array that Android reads', () => {
  const layers = [{ id: 'markers', type: 'symbol', layout: { 'icon-padding': 3 } }];
  renderMap({ overlays: [{ ...createRiderOverlay(null, PALETTE), layers }] });
  expect(findNativeViews(/^MLRNLayer$/)[0].props.reactStyle.iconPadding.stylevalue).toEqual({
    type: 'array',
    value: [{ type: 'number', value: 3 }],
  });
});

test('mounts the overlays again once a second style has loaded', () => {
  const getSource = () => findNativeViews(/^MLRNGeoJSONSource$/)[0];
  const updateMap = renderMap({ overlays: [createRiderOverlay(null, PALETTE)] });
  const firstSource = getSource();
  emitEvent(getNativeMap(), 'onDidFinishLoadingStyle');
  expect(getSource() === firstSource).toBe(true);

  updateMap({ mapStyle: { version: 8, name: 'dark' } });
  emitEvent(getNativeMap(), 'onDidFinishLoadingStyle');

  expect(getSource() === firstSource).toBe(false);
});

test('enables clustering, and presses only on an overlay that handles them', () => {
  renderMap({ overlays: [createStopOverlay(STOPS, PALETTE, jest.fn()), createRiderOverlay(null, PALETTE)] });
  const [stops, rider] = findNativeViews(/^MLRNGeoJSONSource$/);
  expect(stops.props).toMatchObject({ cluster: true, clusterMaxZoom: 13, hasOnPress: true });
  expect(rider.props.hasOnPress).toBe(false);
});

test('reports the pressed feature', () => {
  const overlay = createStopOverlay(STOPS, PALETTE, jest.fn());
  renderMap({ overlays: [overlay] });
  emitEvent(findNativeViews(/^MLRNGeoJSONSource$/)[0], 'onPress', { features: overlay.data.features });
  expect(overlay.onFeaturePress).toHaveBeenCalledWith(overlay.data.features[0]);
});

test('holds a new camera until the style has loaded', () => {
  renderMap()({ camera: SECOND_CAMERA });
  expect(mockSetStop).not.toHaveBeenCalled();
  emitEvent(getNativeMap(), 'onDidFinishLoadingStyle');
  expect(mockSetStop.mock.calls).toEqual([[1, { ...SECOND_CAMERA, duration: 500, easing: 'ease' }]]);
});

test('returns to the same camera after the rider has moved the map', () => {
  const updateMap = renderMap({ cameraDurationMs: 0 });
  emitEvent(getNativeMap(), 'onDidFinishLoadingStyle');
  updateMap({ camera: null });
  updateMap({ camera: FIRST_CAMERA });
  expect(mockSetStop.mock.calls).toEqual([[1, FIRST_CAMERA]]);
});

test('reports a gesture, and not a camera animation', () => {
  const onGestureStart = jest.fn();
  renderMap({ onGestureStart });
  emitEvent(getNativeMap(), 'onRegionWillChange', { userInteraction: false });
  emitEvent(getNativeMap(), 'onRegionWillChange', { userInteraction: true });
  expect(onGestureStart).toHaveBeenCalledTimes(1);
});

test('reports the centre and zoom where a move ends', () => {
  const onMoveEnd = jest.fn();
  renderMap({ onMoveEnd });
  emitEvent(getNativeMap(), 'onRegionDidChange', { center: [7, 43.6], zoom: 12, bearing: 0, userInteraction: true });
  expect(onMoveEnd).toHaveBeenCalledWith({ center: [7, 43.6], zoom: 12 });
});
