import { createContext, useCallback, useEffect, useMemo, useState } from 'react';

import { MINUTE_MS } from '../../config/constants';
import { fetchPosition } from '../../services/positionService';
import { useIsAppActive } from '../useIsAppActive';
import { usePlatform } from '../usePlatform';

/** An older fix is dropped on a return to the foreground, and when a request finds no new one. */
const SHOWN_FIX_MAX_AGE_MS = 5 * MINUTE_MS;

const discardStaleFix = (fix) => (fix && Date.now() - fix.timestamp <= SHOWN_FIX_MAX_AGE_MS ? fix : null);

export const LocationContext = createContext(null);

/** Shares the location permission and the latest position, which stays in memory only. */
export function LocationProvider({ children }) {
  const { location } = usePlatform();
  const isAppActive = useIsAppActive();
  const [access, setAccess] = useState({ status: 'loading', isApproximate: false });
  const [position, setPosition] = useState(null);

  // The permission can change in the system settings while the app is in the background.
  useEffect(() => {
    if (!isAppActive) return undefined;
    let isCurrent = true;
    async function refreshAccess() {
      const newAccess = await location.getAccess();
      const cachedPosition =
        newAccess.status === 'granted'
          ? await location.getLastKnownPosition(SHOWN_FIX_MAX_AGE_MS).catch(() => null)
          : null;
      if (!isCurrent) return;
      setAccess(newAccess);
      // Android leaves the foreground for its permission prompt, so a requested fix can arrive before this point.
      setPosition((previous) => cachedPosition ?? discardStaleFix(previous));
    }
    refreshAccess();
    return () => {
      isCurrent = false;
    };
  }, [isAppActive, location]);

  const requestPosition = useCallback(async () => {
    const currentAccess = await location.getAccess();
    const newAccess = currentAccess.status === 'notAsked' ? await location.requestAccess() : currentAccess;
    setAccess(newAccess);
    if (newAccess.status !== 'granted') return { failure: newAccess.status === 'off' ? 'off' : 'denied' };

    const newPosition = await fetchPosition(location);
    setPosition((previous) => newPosition ?? discardStaleFix(previous));
    return newPosition ? { position: newPosition } : { failure: 'noFix' };
  }, [location]);

  const value = useMemo(
    () => ({
      ...access,
      position: access.status === 'granted' ? position : null,
      setPosition,
      requestPosition,
      openSettings: () => location.openSettings(access.status),
    }),
    [access, position, requestPosition, location],
  );

  return <LocationContext value={value}>{children}</LocationContext>;
}
