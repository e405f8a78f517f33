import { use, useEffect } from 'react';

import { useIsAppActive } from '../useIsAppActive';
import { usePlatform } from '../usePlatform';
import { LocationContext } from './LocationProvider';

/** Keeps the shared position current while `isEnabled`, with permission and in the foreground. */
export function usePositionWatch(isEnabled) {
  const { location } = usePlatform();
  const { status, setPosition } = use(LocationContext);
  const isWatching = useIsAppActive() && isEnabled && status === 'granted';

  useEffect(() => {
    if (!isWatching) return undefined;
    // A watch that fails to start leaves the position unchanged, which screens handle as no fix.
    const subscription = location.watchPosition(setPosition).catch(() => null);
    return () => {
      subscription.then((startedSubscription) => startedSubscription?.remove());
    };
  }, [isWatching, location, setPosition]);
}
