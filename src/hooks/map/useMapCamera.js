import { useCallback, useMemo, useRef, useState } from 'react';

import { STREET_ZOOM } from '../../config/map/camera';

const ZOOM_STEP = 2;

/**
 * Follows `defaultCamera` until the rider moves the map or `zoomTo` is called, and again after `resetCamera`.
 * `cameraProps` go to the map. `zoomTo(center, zoom)` zooms in by one step when `zoom` is omitted.
 */
export function useMapCamera(defaultCamera) {
  const [isFollowing, setIsFollowing] = useState(true);
  const [target, setTarget] = useState(null);
  const zoomRef = useRef(STREET_ZOOM);

  const { top, right, bottom, left } = defaultCamera.padding;
  const targetCamera = useMemo(
    () => target && { ...target, padding: { top, right, bottom, left } },
    [target, top, right, bottom, left],
  );

  const stopFollowing = useCallback((newTarget) => {
    setIsFollowing(false);
    setTarget(newTarget);
  }, []);

  return {
    cameraProps: {
      camera: isFollowing ? defaultCamera : targetCamera,
      onGestureStart: () => stopFollowing(null),
      onMoveEnd: ({ zoom }) => (zoomRef.current = zoom),
    },
    isFollowing,
    zoomTo: useCallback(
      (center, zoom = zoomRef.current + ZOOM_STEP) => stopFollowing({ center, zoom }),
      [stopFollowing],
    ),
    resetCamera: () => setIsFollowing(true),
  };
}
