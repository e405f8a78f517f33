import { useEffect } from 'react';

import { subscribeToAppActivity } from '../services/appActivity';
import { loadClockOffset, saveClockOffset } from '../services/storedClock';
import { usePlatform } from './usePlatform';

// Without a stored offset, the phone's own clock serves until the first response.
const ignoreFailure = () => {};

/** Loads the offset from the server's clock at launch, and saves it on leaving the foreground. */
export function useStoredClockOffset() {
  const { storage } = usePlatform();

  useEffect(() => {
    loadClockOffset(storage).catch(ignoreFailure);
    return subscribeToAppActivity((isActive) => {
      if (!isActive) saveClockOffset(storage).catch(ignoreFailure);
    });
  }, [storage]);
}
