import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';

import { usePlatform } from '../hooks/usePlatform';
import { createAppStore } from './createAppStore';
import { synchronizeStoredState } from './storedState';

/** Provides the store, and renders `children` once the stored state has been read. */
export function StoreProvider({ children }) {
  const platform = usePlatform();
  const [store] = useState(() => createAppStore(platform));
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    store.dispatch(synchronizeStoredState()).then(() => setIsLoaded(true));
  }, [store]);

  return <Provider store={store}>{isLoaded && children}</Provider>;
}
