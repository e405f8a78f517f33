import { useSyncExternalStore } from 'react';

import { getIsAppActive, subscribeToAppActivity } from '../services/appActivity';

export function useIsAppActive() {
  return useSyncExternalStore(subscribeToAppActivity, getIsAppActive);
}
