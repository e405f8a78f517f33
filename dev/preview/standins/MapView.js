import 'maplibre-gl/dist/maplibre-gl.css';

import { Asset } from 'expo-asset';
import { LngLatBounds, Map, setWorkerUrl } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { MARKER_IMAGES } from '../../../src/config/map/assets';
import { MAX_ZOOM, MIN_ZOOM } from '../../../src/config/map/camera';
import { composeStyle } from './composeStyle';

const MARKER_PIXEL_RATIO = 3;
const HIT_RADIUS = 22;

setWorkerUrl('/maplibre-gl-worker.mjs');

async function addMarkerImage(map, name) {
  // On the web, Metro gives the address of the 1x file whichever scales exist.
  const url = Asset.fromModule(MARKER_IMAGES[name]).uri.replace('.png', `@${MARKER_PIXEL_RATIO}x.png`);
  const image = await map.loadImage(url);
  if (!map.hasImage(name)) map.addImage(name, image.data, { pixelRatio: MARKER_PIXEL_RATIO });
}

function moveCamera(map, { bounds, center, zoom, padding }, duration) {
  if (bounds) {
    // Padding left by an earlier move would be added to this one's.
    map.setPadding({ top: 0, right: 0, bottom: 0, left: 0 });
    map.fitBounds(LngLatBounds.convert(bounds), { padding, duration, linear: true });
  } else {
    map.easeTo({ center, zoom, padding, duration });
  }
}

function pressFeature(map, overlays, { x, y }) {
  const hitBox = [
    [x - HIT_RADIUS, y - HIT_RADIUS],
    [x + HIT_RADIUS, y + HIT_RADIUS],
  ];
  for (const feature of map.queryRenderedFeatures(hitBox)) {
    const onFeaturePress = overlays.find(({ id }) => id === feature.source)?.onFeaturePress;
    if (onFeaturePress) return onFeaturePress(feature.toJSON());
  }
}

/** @param {import('../../../src/components/map/BaseMap').MapViewProps} props */
export function MapView({ mapStyle, overlays, camera, cameraDurationMs, onGestureStart, onMoveEnd }) {
  const containerRef = useRef(null);
  const [map, setMap] = useState(null);
  const [isIdle, setIsIdle] = useState(false);

  const handleClick = useEffectEvent(({ target, point }) => pressFeature(target, overlays, point));
  const handleMoveStart = useEffectEvent(({ originalEvent }) => originalEvent && onGestureStart?.());
  const handleMoveEnd = useEffectEvent(({ target }) =>
    onMoveEnd?.({ center: target.getCenter().toArray(), zoom: target.getZoom() }),
  );

  // A screen that is not on top has no size in the browser, so its camera could not be fitted.
  const handleResize = useEffectEvent(({ target }) => camera && moveCamera(target, camera, 0));

  const createMap = useEffectEvent(() => {
    const newMap = new Map({
      container: containerRef.current,
      style: mapStyle,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      attributionControl: false,
      dragRotate: false,
      fadeDuration: 0,
    });
    newMap.getCanvas().tabIndex = -1;
    newMap.setMissingStyleImageResolver((name) => addMarkerImage(newMap, name));
    moveCamera(newMap, camera, 0);
    return newMap;
  });

  useEffect(() => {
    const newMap = createMap();
    newMap.on('click', (event) => handleClick(event));
    newMap.on('movestart', (event) => handleMoveStart(event));
    newMap.on('moveend', (event) => handleMoveEnd(event));
    newMap.on('resize', (event) => handleResize(event));
    newMap.on('render', () => setIsIdle(false));
    newMap.on('idle', () => setIsIdle(true));
    newMap.once('style.load', () => setMap(newMap));
    return () => newMap.remove();
  }, []);

  useEffect(() => {
    map?.setStyle(composeStyle(mapStyle, overlays));
  }, [map, mapStyle, overlays]);

  useEffect(() => {
    if (map && camera) moveCamera(map, camera, cameraDurationMs);
  }, [map, camera, cameraDurationMs]);

  return <div ref={containerRef} data-map-idle={isIdle} style={{ position: 'absolute', inset: 0 }} />;
}
