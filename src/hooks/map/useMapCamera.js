import { useCallback, useState } from 'react';

/** Follows `defaultCamera` until the rider moves the map or `moveCamera` is called, and again after `resetCamera`. */
export function useMapCamera(defaultCamera) {
  const [override, setOverride] = useState(null);
  return {
    camera: override ? override.camera : defaultCamera,
    isFollowing: !override,
    moveCamera: useCallback((camera) => setOverride({ camera }), []),
    releaseCamera: useCallback(() => setOverride({ camera: null }), []),
    resetCamera: useCallback(() => setOverride(null), []),
  };
}
