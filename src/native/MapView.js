import { Camera, GeoJSONSource, Images, Layer, Map } from '@maplibre/maplibre-react-native';
import { Fragment, memo, useEffect, useRef, useState } from 'react';

import { MARKER_IMAGES } from '../config/map/assets';
import { MAX_ZOOM, MIN_ZOOM } from '../config/map/camera';

/** The style specification allows a number for `icon-padding`, but Android reads an array and crashes on a number. */
function toNativeLayer(layer) {
  const padding = layer.layout?.['icon-padding'];
  return typeof padding === 'number' ? { ...layer, layout: { ...layer.layout, 'icon-padding': [padding] } } : layer;
}

// Memoised because GeoJSONSource serialises its data on every render.
const Overlay = memo(function Overlay({ overlay }) {
  const { id, data, clusterOptions, layers, onFeaturePress } = overlay;
  const handlePress = ({ nativeEvent }) => onFeaturePress(nativeEvent.features[0]);

  return (
    <GeoJSONSource id={id} data={data} {...clusterOptions} onPress={onFeaturePress && handlePress}>
      {layers.map((layer) => (
        <Layer key={layer.id} {...toNativeLayer(layer)} />
      ))}
    </GeoJSONSource>
  );
});

/** @param {import('../components/map/BaseMap').MapViewProps} props */
export function MapView({ mapStyle, overlays, camera, cameraDurationMs, onGestureStart, onMoveEnd }) {
  const cameraRef = useRef(null);
  const [initialCamera] = useState(camera);
  const appliedCameraRef = useRef(initialCamera);
  const [styleLoadCount, setStyleLoadCount] = useState(0);
  const isLoaded = styleLoadCount > 0;

  // Camera's own props would ignore a return to the same target after the rider has panned away.
  useEffect(() => {
    if (!isLoaded || camera === appliedCameraRef.current) return;
    appliedCameraRef.current = camera;
    if (!camera) return;
    cameraRef.current.setStop({
      ...camera,
      ...(cameraDurationMs > 0 && { duration: cameraDurationMs, easing: 'ease' }),
    });
  }, [isLoaded, camera, cameraDurationMs]);

  return (
    <Map
      mapStyle={mapStyle}
      // A SurfaceView ignores rounded corners and flashes black during screen transitions.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingStyle={() => setStyleLoadCount((count) => count + 1)}
      onRegionWillChange={({ nativeEvent }) => nativeEvent.userInteraction && onGestureStart?.()}
      onRegionDidChange={({ nativeEvent: { center, zoom } }) => onMoveEnd?.({ center, zoom })}
    >
      <Camera ref={cameraRef} initialViewState={initialCamera} minZoom={MIN_ZOOM} maxZoom={MAX_ZOOM} />
      <Images images={MARKER_IMAGES} />
      {/* After a change of style, Android restores the sources in hash order. A new mount restores their own order. */}
      <Fragment key={Math.max(styleLoadCount, 1)}>
        {overlays.map((overlay) => (
          <Overlay key={overlay.id} overlay={overlay} />
        ))}
      </Fragment>
    </Map>
  );
}
